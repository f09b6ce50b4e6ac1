/** A comparator for `sort`. UTC instants sort as text. */
export function ascendingBy<Item>(keyOf: (item: Item) => string): (a: Item, b: Item) => number {
  return (a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b));
}

export function descendingBy<Item>(keyOf: (item: Item) => string): (a: Item, b: Item) => number {
  const ascending = ascendingBy(keyOf);
  return (a, b) => ascending(b, a);
}
