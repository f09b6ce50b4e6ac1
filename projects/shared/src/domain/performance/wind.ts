import { toRadians } from '../numbers';
import { formatQuantity } from '../units';

export interface WindComponents {
  /** Negative for a tailwind. */
  headwindKt: number;
  /** Positive from the right. */
  crosswindKt: number;
}

/** Both directions are true. A variable wind has none, and counts as all tailwind. */
export function windComponents(
  windDirDeg: number | undefined,
  windKt: number,
  runwayHeadingDeg: number,
): WindComponents {
  if (windDirDeg === undefined) return { headwindKt: -windKt, crosswindKt: 0 };
  const offRad = toRadians(windDirDeg - runwayHeadingDeg);
  return { headwindKt: windKt * Math.cos(offRad), crosswindKt: windKt * Math.sin(offRad) };
}

export function toTenthKt(speedKt: number): number {
  return Number(speedKt.toFixed(1));
}

/** "Headwind", "15 kt"; "Crosswind", "3.4 kt from the left". */
export function describeWind({ headwindKt, crosswindKt }: WindComponents): {
  alongLabel: string;
  along: string;
  across: string;
} {
  const size = (speedKt: number): string =>
    formatQuantity(Math.abs(speedKt), 'kt', Number.isInteger(toTenthKt(speedKt)) ? 0 : 1);
  const side = toTenthKt(crosswindKt) === 0 ? '' : ` from the ${crosswindKt > 0 ? 'right' : 'left'}`;
  return {
    alongLabel: toTenthKt(headwindKt) < 0 ? 'Tailwind' : 'Headwind',
    along: size(headwindKt),
    across: size(crosswindKt) + side,
  };
}
