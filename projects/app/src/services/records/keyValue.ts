export interface KeyValue {
  entries: (prefix: string) => Promise<[key: string, value: string][]>;
  /** All or nothing. A change without a value removes every key that starts with its key. */
  write: (changes: [key: string, value: string | undefined][]) => Promise<void>;
}

/** Keys are ASCII, and none holds a tilde. */
export function keyRangeOf(prefix: string): [first: string, last: string] {
  return [prefix, `${prefix}~`];
}
