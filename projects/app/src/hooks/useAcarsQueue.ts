import { waitBeforeSendingMs } from '@efb/shared/domain/acars/messages';
import { leastBy } from '@efb/shared/domain/numbers';
import { ascendingBy } from '@efb/shared/domain/order';
import { useEffect } from 'react';
import { attemptSending, useDatalink } from '../stores/acars';
import { openBag } from '../stores/bag';
import { useTable } from '../stores/records';

/** Sends the queued messages that this device composed, one at a time and oldest first. */
export function useAcarsQueue(): void {
  const messages = useTable('acarsMessages');
  const sending = useDatalink((datalink) => datalink.sending);
  useEffect(() => {
    const queued = [...messages.values()]
      .filter(({ status, deviceId }) => status === 'queued' && deviceId === openBag().deviceId)
      .sort(ascendingBy(({ sentAt }) => sentAt));
    const next = leastBy(queued, (message) => waitBeforeSendingMs(message, Date.now()));
    if (!next || sending) return undefined;
    const timer = setTimeout(() => void attemptSending(next), waitBeforeSendingMs(next, Date.now()));
    return () => clearTimeout(timer);
  }, [messages, sending]);
}
