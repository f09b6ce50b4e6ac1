import type { PlannedFlight } from '../../records/flight';
import type { LoadDraft } from '../../records/loadDraft';
import type { LoadFigures, Loadsheet } from '../../records/loadsheet';
import { ascendingBy } from '../order';
import { formatUtcTime } from '../time';

/** A loadsheet, whether or not it has been stored. */
export type Edition = Omit<Loadsheet, 'id' | 'flightId'>;

export function editionName({ state, edition, issuedAt }: Edition): string {
  return state === 'final'
    ? `Final, edition ${edition}, ${formatUtcTime(issuedAt)}`
    : `Preliminary, edition ${edition}`;
}

export function oldestFirst(editions: readonly Loadsheet[]): Loadsheet[] {
  return [...editions]
    .sort(ascendingBy(({ issuedAt, id }) => issuedAt + id))
    .sort((a, b) => a.edition - b.edition);
}

export function editionNumberAfter(previous: Edition | undefined): number {
  return (previous?.edition ?? 0) + 1;
}

/** The final sheet in force, unless a last-minute change has opened the next edition. */
export function lockedEdition(
  latest: Loadsheet | undefined,
  draft: LoadDraft | undefined,
): Loadsheet | undefined {
  return latest?.id === draft?.amendsLoadsheetId ? undefined : latest;
}

export function preliminarySheet(
  flight: PlannedFlight,
  figures: LoadFigures,
  previous: Edition | undefined,
  issuedAt: string,
): Edition {
  return {
    ...figures,
    state: 'draft',
    edition: editionNumberAfter(previous),
    issuedAt,
    heading: {
      callsign: flight.callsign || 'NIL',
      from: flight.originIata,
      to: flight.destIata,
      registration: flight.aircraft.registration,
    },
  };
}
