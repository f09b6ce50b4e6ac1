export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** The first item with the lowest score. */
export function leastBy<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || score(item) < score(best) ? item : best),
    undefined,
  );
}

/** Straight lines between rows in rising x, flat beyond the ends. */
export function interpolate<Row>(
  rows: readonly Row[],
  x: number,
  xOf: (row: Row) => number,
  yOf: (row: Row) => number,
): number {
  const next = rows.findIndex((row) => xOf(row) >= x);
  const upper = rows.at(next);
  const lower = rows[next - 1];
  if (upper === undefined) throw new Error('Cannot interpolate an empty table');
  if (lower === undefined) return yOf(upper);
  return yOf(lower) + ((yOf(upper) - yOf(lower)) * (x - xOf(lower))) / (xOf(upper) - xOf(lower));
}

/** Splits a whole number in proportion to weights, by largest remainder. */
export function apportion(total: number, weights: readonly number[]): number[] {
  const totalWeight = sum(weights);
  const exact = weights.map((weight) =>
    totalWeight > 0 ? (total * weight) / totalWeight : total / weights.length,
  );
  const leftOver = total - sum(exact.map(Math.floor));
  const roundedUp = exact
    .map((share, index) => ({ index, remainder: share % 1 }))
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, leftOver)
    .map(({ index }) => index);
  return exact.map((share, index) => Math.floor(share) + (roundedUp.includes(index) ? 1 : 0));
}

/** The smallest of 1, 2, 5, 10, 20… that is at least `size`. */
export function roundStep(size: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(size));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= size) ?? 10);
}
