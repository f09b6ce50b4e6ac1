import type { PlannedFlight } from '../../records/flight';
import type { LoadFigures } from '../../records/loadsheet';
import type { WeightUnit } from '../../records/user';
import { marginKg } from '../balance/weightPoints';
import { formatCg, formatMass } from '../units';
import { minimumBlockKgOf } from './fuelDecision';

/** Trip fuel moves about in step with weight, so 2% takes a large bite out of a 3 to 5% contingency. */
const REPLAN_SHARE_OF_ZFW = 0.02;
const TARGET_MET_WITHIN_PCT = 0.1;

export function replanCaution(
  flight: PlannedFlight,
  figures: LoadFigures,
  unit: WeightUnit,
): string | undefined {
  const changeKg = figures.zfwKg - flight.plannedZfwKg;
  if (flight.source === 'manual' || Math.abs(changeKg) <= flight.plannedZfwKg * REPLAN_SHARE_OF_ZFW)
    return undefined;
  return `ZFW is ${formatMass(Math.abs(changeKg), unit)} ${changeKg > 0 ? 'above' : 'below'} plan: the plan’s fuel no longer holds`;
}

export function missedTargetCaution({ load, zfwCgPctMac }: LoadFigures): string | undefined {
  const targetPct = load.targetZfwCgPctMac;
  if (
    targetPct === undefined ||
    zfwCgPctMac === undefined ||
    Math.abs(zfwCgPctMac - targetPct) <= TARGET_MET_WITHIN_PCT
  )
    return undefined;
  return `This load cannot reach ${formatCg(targetPct)}: the nearest is ${formatCg(zfwCgPctMac)}`;
}

function lowFuelCaution(flight: PlannedFlight, figures: LoadFigures, unit: WeightUnit): string | undefined {
  const shortKg = marginKg(figures.fuelKg, minimumBlockKgOf(flight));
  if (flight.fuel.tripKg === undefined) return 'Trip fuel is unknown, so landing weight is not checked';
  if (flight.fuel.minTakeoffKg === undefined)
    return shortKg === 0 ? 'Fuel covers taxi and trip only: add your reserves' : undefined;
  return shortKg > 0 ? `Fuel is ${formatMass(shortKg, unit)} below the plan’s minimum` : undefined;
}

/** Amber warnings. None of them blocks Finalise. */
export function findCautions(flight: PlannedFlight, figures: LoadFigures, unit: WeightUnit): string[] {
  return [
    lowFuelCaution(flight, figures, unit),
    replanCaution(flight, figures, unit),
    missedTargetCaution(figures),
  ].filter((caution) => caution !== undefined);
}
