import { z } from 'zod';
import { code, recordId, title } from './fields';

export const bridgeLinkSchema = z.object({
  id: recordId,
  address: title,
  pairingCode: code,
});

export type BridgeLink = z.infer<typeof bridgeLinkSchema>;
