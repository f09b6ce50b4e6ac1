import type { RecordChange } from '../../recordKinds';
import type { AircraftProfile } from '../../records/aircraftProfile';
import type { FixStamp } from '../../records/fixStamp';
import type { Flight, PlannedFlight } from '../../records/flight';
import type { Loadsheet } from '../../records/loadsheet';
import type { Plan } from '../../records/plan';
import type { Scratchpad } from '../../records/scratchpad';
import type { User } from '../../records/user';
import { oldestFirst } from '../loadsheet/editions';
import { loadFromPlan } from '../loadsheet/load';
import { packPlan } from './planParts';

/** A flight and what the pilot has added to it. */
export interface FlightWork {
  flight: Flight;
  editions: readonly Loadsheet[];
  stamps: readonly FixStamp[];
  notes?: Scratchpad;
}

/** Why replacing this flight needs a question first. Empty when it does not. */
export function reasonsToAskFirst({ flight, editions, stamps, notes }: FlightWork): string[] {
  if (flight.status === 'completed') return [];
  const reasons = [
    flight.status === 'active' && 'is active',
    editions.length > 0 && 'has a final loadsheet',
    stamps.some((stamp) => stamp.actualTime) && 'has nav log stamps',
    Boolean(notes?.text.trim()) && 'has notes',
  ];
  return reasons.filter((reason) => reason !== false);
}

function isSameTrip(a: PlannedFlight, b: PlannedFlight): boolean {
  return a.callsign === b.callsign && a.originIcao === b.originIcao && a.destIcao === b.destIcao;
}

interface NewFlight {
  plan: Plan;
  profile: AircraftProfile;
  user: User;
  previous?: FlightWork;
  flightId: string;
  importedAt: string;
}

/** Everything that a new flight writes. Saved together, so that it lands whole or not at all. */
export function newFlightChanges({
  plan,
  profile,
  user,
  previous,
  flightId,
  importedAt,
}: NewFlight): RecordChange[] {
  const { ofpText, ...planned } = plan.flight;
  const parts = packPlan(flightId, { ...plan, ofpText });
  const replaced = previous?.flight.status === 'completed' ? undefined : previous;
  const carried = replaced && isSameTrip(replaced.flight, planned) ? replaced : undefined;
  const editions = oldestFirst(carried?.editions ?? []).map((edition, index) => ({
    ...edition,
    id: `${flightId}-${index}`,
    flightId,
  }));

  const changes: RecordChange[] = [
    {
      kind: 'flights',
      put: {
        ...planned,
        id: flightId,
        aircraftProfileId: profile.id,
        status: 'planned',
        distanceFlownNm: 0,
        importedAt,
        partCount: parts.length,
      },
    },
    { kind: 'users', put: { ...user, currentFlightId: flightId } },
    ...parts.map((put): RecordChange => ({ kind: 'planParts', put })),
    ...editions.map((put): RecordChange => ({ kind: 'loadsheets', put })),
  ];
  if (!profile.builtIn) changes.push({ kind: 'aircraftProfiles', put: profile });
  if (user.matchPlanTaxi || editions.length > 0) {
    const load = loadFromPlan(planned, user.matchPlanTaxi ?? false);
    changes.push({
      kind: 'loadDrafts',
      put: { id: flightId, flightId, load, amendsLoadsheetId: editions.at(-1)?.id },
    });
  }
  if (carried?.notes)
    changes.push({ kind: 'scratchpads', put: { ...carried.notes, id: flightId, flightId } });
  if (replaced) changes.push({ kind: 'flights', remove: replaced.flight.id });
  return changes;
}
