import type { AircraftProfile, WeightPoint } from '../../records/aircraftProfile';

type Limits = Pick<AircraftProfile, 'mzfwKg' | 'mtowKg' | 'mlwKg'>;
export interface Weights {
  zfwKg: number;
  towKg: number;
  lwKg?: number;
}

export const WEIGHT_POINTS = {
  zfw: { label: 'ZFW', phase: 'Zero-fuel', mass: 'zfwKg', limit: 'mzfwKg', cg: 'zfwCgPctMac' },
  tow: { label: 'TOW', phase: 'Take-off', mass: 'towKg', limit: 'mtowKg', cg: 'cgPctMac' },
  lw: { label: 'LW', phase: 'Landing', mass: 'lwKg', limit: 'mlwKg', cg: 'lwCgPctMac' },
} as const;

export const POINT_ORDER: WeightPoint[] = ['zfw', 'tow', 'lw'];

export function limitKgOf(limits: Limits, point: WeightPoint): number {
  return limits[WEIGHT_POINTS[point].limit];
}

/** Masses are compared in whole kg, so that a limit converted from lb still equals itself. */
export function marginKg(massKg: number, limitKg: number): number {
  return Math.round(limitKg) - Math.round(massKg);
}

/** Landing is left out when trip fuel is unknown. */
export function knownPoints(weights: Weights): { point: WeightPoint; massKg: number }[] {
  return POINT_ORDER.flatMap((point) => {
    const massKg = weights[WEIGHT_POINTS[point].mass];
    return massKg === undefined ? [] : [{ point, massKg }];
  });
}

export function weightMargins(weights: Weights, limits: Limits): { point: WeightPoint; marginKg: number }[] {
  return knownPoints(weights).map(({ point, massKg }) => ({
    point,
    marginKg: marginKg(massKg, limitKgOf(limits, point)),
  }));
}

/** The three weights, and the least of their margins. */
export function weighUp(
  zfwKg: number,
  takeoffFuelKg: number,
  tripKg: number | undefined,
  limits: Limits,
): Weights & { underloadKg: number; limitedBy: WeightPoint } {
  const towKg = zfwKg + takeoffFuelKg;
  const weights = { zfwKg, towKg, lwKg: tripKg === undefined ? undefined : towKg - tripKg };
  const least = weightMargins(weights, limits).reduce((a, b) => (b.marginKg < a.marginKg ? b : a));
  return { ...weights, underloadKg: least.marginKg, limitedBy: least.point };
}
