import type { Network } from '../../records/fields';
import type { FlightAirport } from '../../records/flight';
import type { Aircraft, Controller, Traffic } from '../../records/traffic';
import type { NetworkChoice } from '../../records/user';
import { ascendingBy } from '../order';
import { formatFacts, formatQuantity } from '../units';
import { SOURCE_NAMES } from '../weather/reports';
import { stationPrefix } from './feeds';

export const TRAFFIC_REFRESH_MS = 15_000;
const HIDE_AFTER_MS = 120_000;

export type ReceivedTraffic = Traffic & { receivedAtMs: number };
export type ShownAircraft = Aircraft & { network: Network };
export type ShownController = Controller & { network: Network; airportIcao?: string };

export function networksOf(choice: NetworkChoice): Network[] {
  return choice === 'both' ? ['vatsim', 'ivao'] : [choice];
}

/** The same callsign can be flying on both networks. */
export function trafficKey({ network, callsign }: ShownAircraft): string {
  return `${network} ${callsign}`;
}

export function describeAircraft({ type, altitudeFt, speedKt, network }: ShownAircraft): string {
  return formatFacts(
    type ?? 'Type unknown',
    formatQuantity(altitudeFt, 'ft'),
    formatQuantity(speedKt, 'kt'),
    SOURCE_NAMES[network],
  );
}

export function formatFrequency({ frequencyMhz }: Controller): string {
  return formatQuantity(frequencyMhz, 'MHz', 3);
}

export function freshAircraft(replies: readonly ReceivedTraffic[], nowMs: number): ShownAircraft[] {
  return replies.flatMap(({ aircraft, network, servedAtMs, receivedAtMs }) => {
    const oldestMs = servedAtMs + (nowMs - receivedAtMs) - HIDE_AFTER_MS;
    return aircraft.filter(({ seenAtMs }) => seenAtMs >= oldestMs).map((plane) => ({ ...plane, network }));
  });
}

/** This flight's airports come first. US positions go by three letters: JFK_TWR at KJFK. */
export function freshControllers(
  replies: readonly ReceivedTraffic[],
  airports: readonly FlightAirport[],
  nowMs: number,
): ShownController[] {
  const rank = ({ airportIcao }: ShownController): number =>
    airportIcao ? airports.findIndex(({ icao }) => icao === airportIcao) : airports.length;
  return replies
    .filter(({ receivedAtMs }) => nowMs - receivedAtMs <= HIDE_AFTER_MS)
    .flatMap(({ controllers, network }) =>
      controllers.map((controller) => {
        const prefix = stationPrefix(controller.callsign);
        const airport = airports.find(({ icao, iata }) =>
          [icao, iata, icao.replace(/^K/, '')].includes(prefix),
        );
        return { lat: airport?.lat, lon: airport?.lon, ...controller, network, airportIcao: airport?.icao };
      }),
    )
    .sort(ascendingBy(({ callsign }) => callsign))
    .sort((a, b) => rank(a) - rank(b));
}
