import type { FixStamp } from '../../records/fixStamp';
import type { Flight } from '../../records/flight';
import type { NavFix } from '../../records/plan';
import { clamp } from '../numbers';

const GREEN_WITHIN_KG = 200;
const AMBER_WITHIN_KG = 500;

export interface FuelCheck {
  differenceKg: number;
  band: 'green' | 'amber' | 'red';
  word: string;
}

export interface NavLogRow extends NavFix, Pick<FixStamp, 'actualTime' | 'actualFuelKg'> {
  check?: FuelCheck;
}

export interface NavLog {
  rows: NavLogRow[];
  furthest?: NavLogRow;
  next?: NavLogRow;
  /** Planned fuel at destination, moved by the latest difference. */
  expectedAtDestinationKg?: number;
  latestCheck?: FuelCheck;
}

export function checkFuel(plannedKg: number, actualKg: number): FuelCheck {
  const sizeKg = Math.round(Math.abs(actualKg - plannedKg));
  const differenceKg = actualKg < plannedKg ? -sizeKg : sizeKg;
  const side = actualKg < plannedKg ? 'low' : 'high';
  if (sizeKg <= GREEN_WITHIN_KG) return { differenceKg, band: 'green', word: 'on plan' };
  return sizeKg <= AMBER_WITHIN_KG
    ? { differenceKg, band: 'amber', word: side }
    : { differenceKg, band: 'red', word: `very ${side}` };
}

export function navLogOf(fixes: readonly NavFix[], stamps: readonly FixStamp[]): NavLog {
  const stampBySeq = new Map(stamps.map((stamp) => [stamp.seq, stamp]));
  const rows = fixes.map((fix): NavLogRow => {
    const { actualTime, actualFuelKg } = stampBySeq.get(fix.seq) ?? {};
    if (actualTime === undefined) return fix;
    const check =
      actualFuelKg === undefined || fix.plannedFuelKg === undefined
        ? undefined
        : checkFuel(fix.plannedFuelKg, actualFuelKg);
    return { ...fix, actualTime, actualFuelKg, check };
  });
  const furthest = rows.findLast((row) => row.actualTime);
  const latestCheck = rows.findLast((row) => row.check)?.check;
  const plannedKg = rows.at(-1)?.plannedFuelKg;
  return {
    rows,
    furthest,
    latestCheck,
    next: rows[(furthest?.seq ?? -1) + 1],
    expectedAtDestinationKg:
      plannedKg === undefined ? undefined : plannedKg + (latestCheck?.differenceKg ?? 0),
  };
}

export function startedFlight(flight: Flight, now: string): Flight {
  return flight.status === 'planned' ? { ...flight, status: 'active', blockOff: now } : flight;
}

export function progressPct(flight: Flight, log: NavLog): number {
  const flownNm = log.furthest?.distanceFromOriginNm ?? 0;
  return flight.plannedDistanceNm ? clamp(Math.round((100 * flownNm) / flight.plannedDistanceNm), 0, 100) : 0;
}
