import { builtInFor } from '../../fleet/fleet';
import type { AircraftProfile } from '../../records/aircraftProfile';
import type { PlannedFlight } from '../../records/flight';
import { sum } from '../numbers';

const MAX_FREIGHTER_SEATS = 12;

function isFreighterConversion(flight: PlannedFlight, type: AircraftProfile): boolean {
  if (!type.balance || type.seatCount <= MAX_FREIGHTER_SEATS) return false;
  const holdsKg = sum(type.balance.holds.map((hold) => hold.maxKg));
  return flight.paxCount <= MAX_FREIGHTER_SEATS && flight.cargoKg > holdsKg;
}

/**
 * The pilot's copy of the type for this airframe, made if there is none, with the plan's weights, limits
 * and seats in every field that the pilot has not edited.
 */
export function matchProfileToPlan(
  flight: PlannedFlight,
  copies: readonly AircraftProfile[],
  newId: string,
): AircraftProfile {
  const { icaoType, airframeKey, registration, seatCount, name } = flight.aircraft;
  const type: AircraftProfile = builtInFor(flight.aircraft) ?? {
    id: newId,
    icaoType,
    name: name ?? icaoType,
    builtIn: false,
    oewKg: 0,
    mzfwKg: 0,
    mtowKg: 0,
    mlwKg: 0,
    maxFuelKg: 0,
    seatCount: 0,
    flapOptions: [],
    landingFlapOptions: [],
  };
  const existing = copies.find((copy) => copy.airframeKey === airframeKey && copy.icaoType === icaoType);
  const edits = Object.entries(existing ?? {}).filter(([field]) => existing?.editedFields?.includes(field));
  return {
    ...type,
    id: existing?.id ?? newId,
    name: [type.name.slice(0, 150), registration].filter(Boolean).join(' '),
    builtIn: false,
    airframeKey,
    editedFields: existing?.editedFields,
    oewKg: flight.weights?.oewKg ?? type.oewKg,
    ...flight.limits,
    seatCount: Math.max(seatCount ?? type.seatCount, flight.paxCount),
    cabinCarriesFreight: isFreighterConversion(flight, type) || undefined,
    ...Object.fromEntries(edits),
  };
}
