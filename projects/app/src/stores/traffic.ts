import { networksOf, type ReceivedTraffic } from '@efb/shared/domain/traffic/picture';
import type { Network } from '@efb/shared/records/fields';
import type { NetworkChoice } from '@efb/shared/records/user';
import { createPilotStore } from './pilotStore';
import { askServer } from './serverCalls';

export const useTrafficFeeds = createPilotStore<
  Record<Network, { latest?: ReceivedTraffic; failure?: string }>
>({
  vatsim: {},
  ivao: {},
});

/** A failed call leaves the last traffic to age out. Offline, only the route shows. */
async function refreshFeed(network: Network): Promise<void> {
  const reply = await askServer('traffic', { network });
  useTrafficFeeds.setState((feeds) => ({
    [network]: reply.ok
      ? { latest: { ...reply.value, receivedAtMs: Date.now() } }
      : { failure: reply.message, latest: reply.status === 'offline' ? undefined : feeds[network].latest },
  }));
}

export function refreshTraffic(choice: NetworkChoice): Promise<unknown> {
  return Promise.all(networksOf(choice).map(refreshFeed));
}
