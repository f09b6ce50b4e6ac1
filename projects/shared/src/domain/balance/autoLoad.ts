import { clamp } from '../numbers';
import type { CgRange } from './envelope';
import { legalZfwCgRanges, nearestClearCg } from './legalCg';
import type { BalanceModel, Station } from './model';
import { cgPctMacOf, momentKgMOf } from './moments';
import { fineTuneSeating, leverageOf, shiftLoad, type Stowage } from './stowage';
import type { Weights } from './weightPoints';

export interface Placement {
  paxByZone: Stowage;
  kgByHold: Stowage;
}

/** An aircraft whose weights are settled, and the stations between which load may still move. */
export interface TrimProblem {
  model: BalanceModel;
  weights: Weights;
  emptyMomentKgM: number;
  paxMassKg: number;
  freeZones: readonly Station[];
  freeHolds: readonly Station[];
}

/** The holds alone try for this much room to the nearest limit. */
const COMFORTABLE_CLEARANCE_PCT = 6;
/** Passengers are reseated only to get this much. */
const LEAST_CLEARANCE_PCT = 0.5;
const AIM_TOLERANCE_PCT = 0.04;
/** More than one passenger moved end to end. */
const MOST_OVERSHOOT_PCT = 1.5;

export function zfwCgOf(problem: TrimProblem, { paxByZone, kgByHold }: Placement): number {
  const { model, weights, emptyMomentKgM, paxMassKg } = problem;
  const loadKgM = paxMassKg * leverageOf(paxByZone, model.zones) + leverageOf(kgByHold, model.holds);
  return cgPctMacOf(model, weights.zfwKg, emptyMomentKgM + loadKgM);
}

function missingKgM(problem: TrimProblem, placement: Placement, aimPct: number): number {
  return momentKgMOf(problem.model, problem.weights.zfwKg, aimPct - zfwCgOf(problem, placement));
}

function trimHolds(problem: TrimProblem, placement: Placement, aimPct: number): Placement {
  return {
    ...placement,
    kgByHold: shiftLoad(placement.kgByHold, problem.freeHolds, missingKgM(problem, placement, aimPct)),
  };
}

function reseat(problem: TrimProblem, placement: Placement, aimPct: number): Placement {
  const changePaxM = missingKgM(problem, placement, aimPct) / problem.paxMassKg;
  return { ...placement, paxByZone: shiftLoad(placement.paxByZone, problem.freeZones, changePaxM) };
}

function reachOf(problem: TrimProblem, placement: Placement): CgRange {
  const furthest = (aimPct: number): number =>
    zfwCgOf(problem, reseat(problem, trimHolds(problem, placement, aimPct), aimPct));
  return { fwdPct: furthest(-Infinity), aftPct: furthest(Infinity) };
}

/** Moves hold load, then passengers, to the target zero-fuel CG or as near as the load reaches. */
export function placeAtCg(problem: TrimProblem, start: Placement, targetPct: number): Placement {
  const reach = reachOf(problem, start);
  const aimPct = clamp(targetPct, reach.fwdPct, reach.aftPct);
  const toleranceKgM = momentKgMOf(problem.model, problem.weights.zfwKg, AIM_TOLERANCE_PCT);
  const trimmed = trimHolds(problem, start, aimPct);
  if (Math.abs(missingKgM(problem, trimmed, aimPct)) <= toleranceKgM) return trimmed;

  const coarse = trimHolds(problem, reseat(problem, trimmed, aimPct), aimPct);
  const missKgM = missingKgM(problem, coarse, aimPct);
  if (Math.abs(missKgM) <= toleranceKgM) return coarse;

  // The holds are at their end, so the passengers may overshoot by as much as the holds can take back.
  const backedOff = trimHolds(problem, coarse, aimPct - Math.sign(missKgM) * MOST_OVERSHOOT_PCT);
  const slackKgM = missingKgM(problem, backedOff, aimPct) - missKgM;
  const paxByZone = fineTuneSeating(
    coarse.paxByZone,
    problem.freeZones,
    (missKgM + slackKgM / 2) / problem.paxMassKg,
    (toleranceKgM + Math.abs(slackKgM) / 2) / problem.paxMassKg,
  );
  return trimHolds(problem, { ...coarse, paxByZone }, aimPct);
}

function legalRangesToAimAt(problem: TrimProblem, placement: Placement): CgRange[] {
  const ranges = legalZfwCgRanges(problem.model, problem.weights);
  if (ranges.length < 2) return ranges;
  const reach = reachOf(problem, placement);
  return ranges.filter((range) => range.fwdPct <= reach.aftPct && range.aftPct >= reach.fwdPct);
}

/** Moves as little as it takes to be inside every envelope. */
export function placeJustInside(problem: TrimProblem, start: Placement): Placement {
  const cgPctMac = zfwCgOf(problem, start);
  const aimPct =
    nearestClearCg(legalRangesToAimAt(problem, start), cgPctMac, LEAST_CLEARANCE_PCT) ?? cgPctMac;
  return aimPct === cgPctMac ? start : placeAtCg(problem, start, aimPct);
}

/** The holds trim the aircraft well inside its envelopes; passengers move only if that is not enough. */
export function placeWellInside(problem: TrimProblem, start: Placement): Placement {
  const aimPct = nearestClearCg(
    legalRangesToAimAt(problem, start),
    zfwCgOf(problem, start),
    COMFORTABLE_CLEARANCE_PCT,
  );
  return aimPct === undefined ? start : placeJustInside(problem, trimHolds(problem, start, aimPct));
}
