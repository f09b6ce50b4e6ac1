import type { Flight } from '@efb/shared/records/flight';
import type { Runway } from '@efb/shared/records/plan';
import { useCallback, useState } from 'react';
import { planSectionOf } from '../stores/currentFlight';
import { putRecord, useTable } from '../stores/records';
import { askServer } from '../stores/serverCalls';
import { usePolling } from './usePolling';

const RETRY_LOOKUP_MS = 15_000;

export interface Runways {
  list: Runway[];
  /** Why the list is empty. */
  absence?: string;
  saveTyped: (runway: Runway) => void;
}

/** The plan's runways, else the server's table. One that the pilot typed replaces its namesake. */
export function useRunways(flight: Flight, icao: string | undefined): Runways {
  const stored = useTable('airportRunways');
  const [failure, setFailure] = useState<string>();
  const planned = planSectionOf(flight, 'runways').filter(({ airportIcao }) => airportIcao === icao);
  const known = planned.length > 0 ? planned : stored.get(icao ?? '')?.runways;
  const typedId = `${icao}-typed`;
  const typed = stored.get(typedId)?.runways ?? [];

  const lookUp = useCallback(async () => {
    if (!icao) return;
    const reply = await askServer('runways', { icao });
    setFailure(reply.ok ? undefined : `Runways could not be looked up. ${reply.message}`);
    if (reply.ok) putRecord('airportRunways', { id: icao, airportIcao: icao, runways: reply.value.runways });
  }, [icao]);
  usePolling(known ? undefined : lookUp, RETRY_LOOKUP_MS);

  const lastOfEachIdent = (runways: Runway[]): Runway[] => [
    ...new Map(runways.map((runway) => [runway.ident, runway])).values(),
  ];
  const list = lastOfEachIdent([...(known ?? []), ...typed]);
  const absence = known ? `No runway data for ${icao}.` : (failure ?? 'Looking up runways…');
  return {
    list,
    absence: icao && list.length === 0 ? absence : undefined,
    saveTyped: (runway) =>
      putRecord('airportRunways', {
        id: typedId,
        airportIcao: runway.airportIcao,
        runways: lastOfEachIdent([...typed, runway]),
      }),
  };
}
