import {
  freshAircraft,
  freshControllers,
  networksOf,
  TRAFFIC_REFRESH_MS,
  type ShownAircraft,
  type ShownController,
} from '@efb/shared/domain/traffic/picture';
import type { FlightAirport } from '@efb/shared/records/flight';
import { useCallback, useMemo } from 'react';
import { useUser } from '../stores/records';
import { refreshTraffic, useTrafficFeeds } from '../stores/traffic';
import { useNowMs } from './useNowMs';
import { usePolling } from './usePolling';

const AGEING_STEP_MS = 5_000;

export interface TrafficPicture {
  aircraft: ShownAircraft[];
  controllers: ShownController[];
  failure?: string;
  loading: boolean;
}

export function useTrafficPolling(enabled = true): void {
  const { network } = useUser();
  const refresh = useCallback(() => refreshTraffic(network), [network]);
  usePolling(enabled ? refresh : undefined, TRAFFIC_REFRESH_MS);
}

export function useTrafficPicture(airports: FlightAirport[] | undefined): TrafficPicture {
  const { network } = useUser();
  const feeds = useTrafficFeeds();
  const nowMs = useNowMs(AGEING_STEP_MS);
  return useMemo(() => {
    const chosen = networksOf(network).map((name) => feeds[name]);
    const replies = chosen.flatMap(({ latest }) => latest ?? []);
    return {
      aircraft: freshAircraft(replies, nowMs),
      controllers: freshControllers(replies, airports ?? [], nowMs),
      failure: chosen.find(({ failure }) => failure)?.failure,
      loading: chosen.some(({ latest, failure }) => !latest && !failure),
    };
  }, [network, feeds, airports, nowMs]);
}
