import type { BridgeLink } from '@efb/shared/records/bridgeLink';
import { putRecord, useTable } from './records';

const LINK_ID = 'bridge';

export function useBridgeLink(): BridgeLink | undefined {
  return useTable('bridgeLinks').get(LINK_ID);
}

export function saveBridgeLink(link: Omit<BridgeLink, 'id'>): void {
  putRecord('bridgeLinks', { ...link, id: LINK_ID });
}
