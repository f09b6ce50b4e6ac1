import { newFlightChanges, reasonsToAskFirst, type FlightWork } from '@efb/shared/domain/flight/newFlight';
import { accept, type Outcome } from '@efb/shared/domain/outcome';
import { matchProfileToPlan } from '@efb/shared/domain/profiles/planMatch';
import { formatList } from '@efb/shared/domain/units';
import type { AircraftProfile } from '@efb/shared/records/aircraftProfile';
import type { Plan } from '@efb/shared/records/plan';
import { nowInstant } from '../lib/clock';
import type { Confirm } from '../lib/confirm';
import { newId } from '../lib/newId';
import { currentFlightOf } from './currentFlight';
import { currentTables, ofFlight, saveChanges, userOf } from './records';

function currentWork(): FlightWork | undefined {
  const tables = currentTables();
  const flight = currentFlightOf(tables);
  return (
    flight && {
      flight,
      editions: ofFlight(tables.loadsheets, flight.id),
      stamps: ofFlight(tables.fixStamps, flight.id),
      notes: tables.scratchpads.get(flight.id),
    }
  );
}

function workAtStake(): string {
  const work = currentWork();
  return work ? formatList(reasonsToAskFirst(work)) : '';
}

/** Resolves to whether the plan became the current flight. Without `profile`, one is matched to the plan. */
export async function loadNewFlight(
  obtainPlan: () => Outcome<Plan> | Promise<Outcome<Plan>>,
  confirm: Confirm,
  profile?: AircraftProfile,
): Promise<Outcome<boolean>> {
  const mayReplace = (reasons: string): boolean | Promise<boolean> =>
    reasons === '' ||
    confirm({
      title: 'Replace the current flight?',
      message: `It ${reasons}. Notes and final loadsheets carry over only if the callsign and airports are the same.`,
      action: 'Replace flight',
    });

  const agreedReasons = workAtStake();
  if (!(await mayReplace(agreedReasons))) return accept(false);
  const plan = await obtainPlan();
  if (!plan.ok) return plan;
  // The pilot may have worked on the flight while the plan was on its way.
  if (workAtStake() !== agreedReasons && !(await mayReplace(workAtStake()))) return accept(false);

  const tables = currentTables();
  saveChanges(
    newFlightChanges({
      plan: plan.value,
      profile:
        profile ?? matchProfileToPlan(plan.value.flight, [...tables.aircraftProfiles.values()], newId()),
      user: userOf(tables),
      previous: currentWork(),
      flightId: newId(),
      importedAt: nowInstant(),
    }),
  );
  return accept(true);
}
