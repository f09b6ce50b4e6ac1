import { apportion, sum } from '../numbers';
import type { Station } from './model';

/** Passengers or kg, by station id. */
export type Stowage = Record<string, number>;

export function amountAt(stowage: Stowage, station: Station): number {
  return stowage[station.id] ?? 0;
}

export function totalOf(stowage: Stowage, stations: readonly Station[]): number {
  return sum(stations.map((station) => amountAt(stowage, station)));
}

/** Amount times arm, summed. */
export function leverageOf(stowage: Stowage, stations: readonly Station[]): number {
  return sum(stations.map((station) => amountAt(stowage, station) * station.armM));
}

export function unpinned(stations: readonly Station[], pinned: Stowage): Station[] {
  return stations.filter((station) => pinned[station.id] === undefined);
}

/** Pins cannot be kept when they exceed the total, or leave some of it with nowhere to go. */
export function pinsFit(stations: readonly Station[], pinned: Stowage, total: number): boolean {
  const rest = Math.round(total - totalOf(pinned, stations));
  return rest === 0 || (rest > 0 && unpinned(stations, pinned).length > 0);
}

/** Keeps the pins and fills the other stations to the same share of their capacity. */
export function spreadEvenly(stations: readonly Station[], pinned: Stowage, total: number): Stowage {
  const stowage = Object.fromEntries(stations.map((station) => [station.id, amountAt(pinned, station)]));
  const free = unpinned(stations, pinned);
  const rest = Math.max(0, total - totalOf(pinned, stations));
  const shares = apportion(
    Math.round(rest),
    free.map((station) => station.capacity),
  );
  const fullest = shares.indexOf(Math.max(...shares));
  free.forEach((station, index) => {
    stowage[station.id] = (shares[index] ?? 0) + (index === fullest ? rest - Math.round(rest) : 0);
  });
  return stowage;
}

function moved(stowage: Stowage, from: Station, to: Station, wanted: number): Stowage {
  const amount = Math.max(0, Math.min(wanted, amountAt(stowage, from), to.capacity - amountAt(stowage, to)));
  return { ...stowage, [from.id]: amountAt(stowage, from) - amount, [to.id]: amountAt(stowage, to) + amount };
}

/** Changes the leverage by about `change`, over the longest arms first so that the least load moves. */
export function shiftLoad(stowage: Stowage, stations: readonly Station[], change: number): Stowage {
  const queue = [...stations].sort((a, b) => (a.armM - b.armM) * Math.sign(change));
  let shifted = stowage;
  let remaining = change;
  for (;;) {
    const [from, to] = [queue[0], queue.at(-1)];
    if (!from || !to || from.armM === to.armM) return shifted;
    const wanted = Math.round(remaining / (to.armM - from.armM));
    if (wanted <= 0) return shifted;
    const [held, room] = [amountAt(shifted, from), Math.max(0, to.capacity - amountAt(shifted, to))];
    shifted = moved(shifted, from, to, wanted);
    if (wanted <= Math.min(held, room)) return shifted;
    remaining -= Math.min(held, room) * (to.armM - from.armM);
    if (held <= room) queue.shift();
    else queue.pop();
  }
}

const MAX_SWAPPED_PAX = 12;

/**
 * One passenger moved end to end can be 0.6 %MAC. Finer steps come from moving a few one way
 * and a few back over a different distance.
 */
export function fineTuneSeating(
  seating: Stowage,
  zones: readonly Station[],
  change: number,
  tolerance: number,
): Stowage {
  const goal = leverageOf(seating, zones) + change;
  const routes = zones.flatMap((from) =>
    zones.filter((to) => to.armM !== from.armM).map((to) => ({ from, to })),
  );
  let best = { seating, miss: Math.abs(change) };
  for (let paxCount = 0; paxCount <= MAX_SWAPPED_PAX; paxCount++) {
    for (const out of routes) {
      if (best.miss <= tolerance) return best.seating;
      const halfway = moved(seating, out.from, out.to, paxCount);
      const remaining = goal - leverageOf(halfway, zones);
      for (const { from, to } of routes) {
        const candidate = moved(halfway, from, to, Math.round(remaining / (to.armM - from.armM)));
        const miss = Math.abs(goal - leverageOf(candidate, zones));
        if (miss < best.miss) best = { seating: candidate, miss };
      }
    }
  }
  return best.seating;
}
