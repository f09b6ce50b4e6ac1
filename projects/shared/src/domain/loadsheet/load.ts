import type { PlannedFlight } from '../../records/flight';
import type { Load } from '../../records/loadDraft';

const DEFAULT_PAX_MASS_KG = 84;
const DEFAULT_BAG_MASS_KG = 15;

export function bagCountOf(load: Load): number {
  return load.pinnedBagCount ?? Math.round(load.paxCount * load.bagsPerPax);
}

export function bagsKgOf(load: Load): number {
  return bagCountOf(load) * load.bagMassKg;
}

export function trafficLoadKgOf(load: Load): number {
  return load.paxCount * load.paxMassKg + bagsKgOf(load) + load.freightKg;
}

/** The plan's cargo total rules: SimBrief leaves bags, and parts of bags, behind to meet a limit. */
function splitCargo({
  source,
  paxCount,
  cargoKg,
  weights,
}: PlannedFlight): Pick<Load, 'bagsPerPax' | 'bagMassKg' | 'freightKg'> {
  const bagCount = weights?.bagCount ?? 0;
  const freightKg = weights?.freightKg ?? 0;
  if (paxCount > 0 && bagCount > 0 && cargoKg > freightKg) {
    return { bagsPerPax: bagCount / paxCount, bagMassKg: (cargoKg - freightKg) / bagCount, freightKg };
  }
  return {
    bagsPerPax: source === 'manual' ? 1 : 0,
    bagMassKg: weights?.bagMassKg || DEFAULT_BAG_MASS_KG,
    freightKg: cargoKg,
  };
}

export function loadFromPlan(flight: PlannedFlight, matchPlanTaxi: boolean): Load {
  return {
    paxCount: flight.paxCount,
    paxMassKg: flight.weights?.paxMassKg ?? DEFAULT_PAX_MASS_KG,
    ...splitCargo(flight),
    fuelKg: flight.blockFuelKg,
    matchPlanTaxi,
    pinnedZones: {},
    pinnedHolds: {},
  };
}

/** Hands the placing of the load back to the app. */
export function releasePlacement(load: Load): Load {
  return { ...load, pinnedZones: {}, pinnedHolds: {}, targetZfwCgPctMac: undefined };
}

export function isPlacedByHand(load: Load): boolean {
  return (
    load.targetZfwCgPctMac !== undefined ||
    Object.keys({ ...load.pinnedZones, ...load.pinnedHolds }).length > 0
  );
}
