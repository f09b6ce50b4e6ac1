import { ACARS_POLL_MS } from '@efb/shared/domain/acars/messages';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect } from 'react';
import { useAcarsQueue } from '../../hooks/useAcarsQueue';
import { usePolling } from '../../hooks/usePolling';
import { useTrafficPolling } from '../../hooks/useTraffic';
import { pollMessages } from '../../stores/acars';
import { openBag } from '../../stores/bag';
import { currentFlightOf, useIsFlying } from '../../stores/currentFlight';
import { useRecords, userOf, useTable } from '../../stores/records';
import { loadPdfPage } from '../documents/loadPdfPage';

function InFlightWork(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useTrafficPolling();
  usePolling(pollMessages, ACARS_POLL_MS);
  return null;
}

/** What goes on whichever screen is showing. */
export function BackgroundWork(): ReactNode {
  const unreadFlightId = useRecords(
    ({ tables }) => !currentFlightOf(tables) && userOf(tables).currentFlightId,
  );
  // Only the current flight's plan is held in memory, and either device may switch to an earlier one.
  useEffect(() => {
    if (unreadFlightId) void openBag().records.loadFlight(unreadFlightId);
  }, [unreadFlightId]);
  const hasPdf = [...useTable('documents').values()].some(({ kind }) => kind === 'pdf');
  // A browser fetches the viewer ahead, so that a PDF also opens offline.
  useEffect(() => {
    if (hasPdf) loadPdfPage().catch(() => undefined);
  }, [hasPdf]);
  useAcarsQueue();
  return useIsFlying() && <InFlightWork />;
}
