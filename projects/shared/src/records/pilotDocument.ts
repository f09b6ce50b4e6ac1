import { z } from 'zod';
import { instant, recordId, title } from './fields';

export const BYTES_PER_MB = 1024 * 1024;
export const MAX_DOCUMENT_MB = 50;

export const pilotDocumentSchema = z.object({
  id: recordId,
  title,
  kind: z.enum(['pdf', 'image']),
  /** Relative to the app's folder, which moves between iOS updates. */
  localUri: title,
  sizeBytes: z.number().int().min(0),
  addedAt: instant,
});

export type PilotDocument = z.infer<typeof pilotDocumentSchema>;
