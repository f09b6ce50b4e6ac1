import type { AircraftProfile } from '../../records/aircraftProfile';
import type { PlannedFlight } from '../../records/flight';
import type { Load } from '../../records/loadDraft';
import type { LoadFigures } from '../../records/loadsheet';
import type { WeightUnit } from '../../records/user';
import { marginKg, WEIGHT_POINTS, weightMargins } from '../balance/weightPoints';
import { type NumberRule, massRule } from '../typedNumber';
import { taxiAndTripKgOf } from './breaches';
import { planTaxiKgOf } from './figures';

export interface FuelDecision {
  planParts: { label: string; massKg: number }[];
  /** Block fuel above the plan's; negative when below it. */
  extraKg: number;
  mostExtraKg: number;
  mostExtraMin?: number;
  mostExtraLimitedBy: string;
  /** At the plan's average fuel flow. */
  kgPerMin?: number;
  landingFuelKg?: number;
  reservesKg?: number;
  aboveReservesKg?: number;
}

export function minimumBlockKgOf(flight: PlannedFlight): number {
  const { minTakeoffKg } = flight.fuel;
  return minTakeoffKg === undefined ? taxiAndTripKgOf(flight) : minTakeoffKg + planTaxiKgOf(flight);
}

/** Alternate plus final reserve. */
export function reservesKgOf({ fuel }: PlannedFlight): number | undefined {
  return fuel.reserveKg === undefined ? undefined : fuel.reserveKg + (fuel.alternateKg ?? 0);
}

function planPartsOf({ fuel }: PlannedFlight): FuelDecision['planParts'] {
  const parts = {
    Taxi: fuel.taxiKg,
    Trip: fuel.tripKg,
    Contingency: fuel.contingencyKg,
    Alternate: fuel.alternateKg,
    'Final reserve': fuel.reserveKg,
    ETOPS: fuel.etopsKg,
    'Planned extra': fuel.extraKg,
  };
  return Object.entries(parts).flatMap(([label, massKg]) => (massKg ? [{ label, massKg }] : []));
}

/** Extra fuel, typed as a mass or as minutes, may empty or fill the tanks. Both are stored in kg. */
export function extraFuelRules(
  { blockFuelKg }: PlannedFlight,
  { maxFuelKg }: AircraftProfile,
  unit: WeightUnit,
  kgPerMin = 1,
): Record<'mass' | 'time', NumberRule> {
  const mass = massRule(unit, {
    min: -blockFuelKg,
    max: maxFuelKg - blockFuelKg,
    maxName: 'room in the tanks',
  });
  return { mass, time: { ...mass, unit: 'min', storedPerUnit: { min: kgPerMin } } };
}

export function withExtraFuel(flight: PlannedFlight, load: Load, extraKg: number): Load {
  return { ...load, fuelKg: flight.blockFuelKg + extraKg };
}

export function decideFuel(flight: PlannedFlight, figures: LoadFigures): FuelDecision {
  const tightest = weightMargins(figures, figures.profile)
    .filter(({ point }) => point !== 'zfw')
    .reduce(
      (least, { point, marginKg }) =>
        marginKg < least.roomKg ? { name: `M${WEIGHT_POINTS[point].label}`, roomKg: marginKg } : least,
      { name: 'tank capacity', roomKg: figures.profile.maxFuelKg - figures.fuelKg },
    );
  const kgPerMin = flight.fuel.averageFlowKgPerHour ? flight.fuel.averageFlowKgPerHour / 60 : undefined;
  const extraKg = figures.fuelKg - flight.blockFuelKg;
  const mostExtraKg = extraKg + tightest.roomKg;
  const landingFuelKg = figures.lwKg === undefined ? undefined : figures.lwKg - figures.zfwKg;
  const reservesKg = reservesKgOf(flight);
  return {
    planParts: planPartsOf(flight),
    extraKg,

    mostExtraKg,
    mostExtraMin: kgPerMin && mostExtraKg / kgPerMin,
    mostExtraLimitedBy: tightest.name,
    kgPerMin,
    landingFuelKg,
    reservesKg,
    aboveReservesKg:
      landingFuelKg === undefined || reservesKg === undefined
        ? undefined
        : marginKg(reservesKg, landingFuelKg),
  };
}
