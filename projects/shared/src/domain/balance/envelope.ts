import type { Envelope } from '../../records/aircraftProfile';
import { interpolate } from '../numbers';

export interface CgRange {
  fwdPct: number;
  aftPct: number;
}
type EnvelopeRow = Envelope[number];

/** Absorbs floating-point error, so that a point on an edge is inside. */
const EDGE_TOLERANCE_PCT = 1e-7;

export function cgRangeAt(envelope: Envelope, massKg: number): CgRange {
  const edge = (side: keyof CgRange): number =>
    interpolate(
      envelope,
      massKg,
      (row) => row.massKg,
      (row) => row[side],
    );
  return { fwdPct: edge('fwdPct'), aftPct: edge('aftPct') };
}

export function isWithin(range: CgRange, cgPctMac: number): boolean {
  return cgPctMac >= range.fwdPct - EDGE_TOLERANCE_PCT && cgPctMac <= range.aftPct + EDGE_TOLERANCE_PCT;
}

export function isOpen(range: CgRange): boolean {
  return isWithin(range, range.fwdPct);
}

export function outerBounds(ranges: readonly CgRange[]): CgRange {
  return {
    fwdPct: Math.min(...ranges.map((range) => range.fwdPct)),
    aftPct: Math.max(...ranges.map((range) => range.aftPct)),
  };
}

/** Keeps the %MAC figures and stretches in weight, from the empty aircraft or below up to the limit. */
export function stretchEnvelope(envelope: Envelope, oewKg: number, limitKg: number): Envelope {
  const masses = envelope.map((row) => row.massKg);
  const oldBottomKg = Math.min(...masses);
  const bottomKg = Math.min(oldBottomKg, oewKg);
  const stretch = (limitKg - bottomKg) / (Math.max(...masses) - oldBottomKg);
  return envelope.map((row) => ({ ...row, massKg: bottomKg + (row.massKg - oldBottomKg) * stretch }));
}

/** Adds a row wherever `gap` passes through zero, so that a cut leaves the other edges where they were. */
function withCrossings(envelope: Envelope, gap: (row: EnvelopeRow) => number): Envelope {
  return envelope.flatMap((row, index) => {
    const below = envelope[index - 1];
    if (!below || gap(below) * gap(row) >= 0) return [row];
    const massKg = below.massKg + ((row.massKg - below.massKg) * gap(below)) / (gap(below) - gap(row));
    return [{ massKg, ...cgRangeAt(envelope, massKg) }, row];
  });
}

/** A bound inside the type's own cuts the envelope there; one outside it moves that whole edge out. */
export function boundEnvelope(envelope: Envelope, typeBounds: CgRange, bounds: CgRange): Envelope {
  const widened = envelope.map((row) => ({
    massKg: row.massKg,
    fwdPct: row.fwdPct + Math.min(0, bounds.fwdPct - typeBounds.fwdPct),
    aftPct: row.aftPct + Math.max(0, bounds.aftPct - typeBounds.aftPct),
  }));
  const split = withCrossings(
    withCrossings(widened, (row) => row.fwdPct - bounds.fwdPct),
    (row) => row.aftPct - bounds.aftPct,
  );
  const cut = split.map((row) => ({
    massKg: row.massKg,
    fwdPct: Math.max(row.fwdPct, bounds.fwdPct),
    aftPct: Math.min(row.aftPct, bounds.aftPct),
  }));
  return withCrossings(cut, (row) => row.aftPct - row.fwdPct);
}
