import { clamp, leastBy } from '../numbers';
import { cgRangeAt, isOpen, type CgRange } from './envelope';
import type { BalanceModel } from './model';
import { fuelledCgPctMac } from './moments';
import { knownPoints, type Weights } from './weightPoints';

/** The part of `span` in which every point is inside its envelope. Each CG must be linear over the span. */
function legalPartOf(span: CgRange, model: BalanceModel, weights: Weights): CgRange | undefined {
  const legal = { ...span };
  for (const { point, massKg } of knownPoints(weights)) {
    const limits = cgRangeAt(model.envelopes[point], massKg);
    if (!isOpen(limits)) return undefined;
    const cgFrom = (zfwCgPctMac: number): number =>
      fuelledCgPctMac(model, weights.zfwKg, zfwCgPctMac, massKg - weights.zfwKg);
    const startPct = cgFrom(span.fwdPct);
    const slope = (cgFrom(span.aftPct) - startPct) / (span.aftPct - span.fwdPct);
    // A trim tank can turn the slope negative, which swaps the two ends.
    const ends = [limits.fwdPct, limits.aftPct].map(
      (limitPct) => span.fwdPct + (limitPct - startPct) / slope,
    );
    legal.fwdPct = Math.max(legal.fwdPct, Math.min(...ends));
    legal.aftPct = Math.min(legal.aftPct, Math.max(...ends));
  }
  return isOpen(legal) ? legal : undefined;
}

/** The zero-fuel CGs that keep zero fuel, take-off and landing all inside their envelopes. */
export function legalZfwCgRanges(model: BalanceModel, weights: Weights): CgRange[] {
  const { fwdPct, aftPct } = model.bounds;
  const bends = model.fuelCurves
    .flatMap((curve) => curve.zfwCgPctMac ?? [])
    .filter((pct) => pct > fwdPct && pct < aftPct);
  const ranges: CgRange[] = [];
  [fwdPct, ...bends].forEach((startPct, index) => {
    const part = legalPartOf({ fwdPct: startPct, aftPct: bends[index] ?? aftPct }, model, weights);
    if (!part) return;
    const previous = ranges.at(-1);
    if (previous?.aftPct === part.fwdPct) previous.aftPct = part.aftPct;
    else ranges.push(part);
  });
  return ranges;
}

/** The nearest CG that is `clearancePct` inside a range, or in the middle half of a narrow one. */
export function nearestClearCg(
  ranges: readonly CgRange[],
  cgPctMac: number,
  clearancePct: number,
): number | undefined {
  const options = ranges.map(({ fwdPct, aftPct }) => {
    const insetPct = Math.min(clearancePct, (aftPct - fwdPct) / 4);
    return clamp(cgPctMac, fwdPct + insetPct, aftPct - insetPct);
  });
  return leastBy(options, (option) => Math.abs(option - cgPctMac));
}
