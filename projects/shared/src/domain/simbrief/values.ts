import { MAX_CODE_CHARS } from '../../records/fields';

/** SimBrief writes numbers as strings, and an absent value as `{}`, `""`, `[]` or `false`. */

export type Section = Record<string, unknown>;

export function sectionOf(value: unknown): Section {
  return typeof value === 'object' && value !== null && !Array.isArray(value) ? (value as Section) : {};
}

/** The v1 shape collapses a list of one to its item. */
export function sectionsOf(value: unknown): Section[] {
  if (Array.isArray(value)) return value.map(sectionOf);
  return Object.keys(sectionOf(value)).length > 0 ? [sectionOf(value)] : [];
}

/** A list that v2 gives bare and v1 wraps under `key`. */
export function wrappedSectionsOf(value: unknown, key: string): Section[] {
  return sectionsOf(Array.isArray(value) ? value : sectionOf(value)[key]);
}

export function textOf(value: unknown): string | undefined {
  if (typeof value === 'number') return String(value);
  return (typeof value === 'string' && value.trim()) || undefined;
}

export function codeOf(value: unknown): string | undefined {
  return textOf(value)?.slice(0, MAX_CODE_CHARS);
}

export function numberOf(value: unknown, least = -1e9, most = 1e9): number | undefined {
  const text = textOf(value);
  if (text === undefined || !/^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(text)) return undefined;
  // Adding zero turns SimBrief's "-0" into 0.
  const number = Number(text) + 0;
  return number >= least && number <= most ? number : undefined;
}

export function countOf(value: unknown): number | undefined {
  const count = numberOf(value, 0, 10_000);
  return Number.isInteger(count) ? count : undefined;
}

const YEAR_2100_UNIX_S = 4_102_444_800;

/** Unix seconds in v1, ISO in v2. */
export function instantOf(value: unknown): string | undefined {
  const text = textOf(value) ?? '';
  const unixS = /^\d{4}-/.test(text) ? Date.parse(text) / 1000 : numberOf(text, 0, Infinity);
  return unixS && unixS > 0 && unixS < YEAR_2100_UNIX_S ? new Date(unixS * 1000).toISOString() : undefined;
}

/** Seconds in v1, HH:MM:SS in v2. */
export function durationSOf(value: unknown): number | undefined {
  const clock = /^(\d{1,3}):(\d\d):(\d\d)$/.exec(textOf(value) ?? '');
  return clock
    ? clock.slice(1).reduce((total, part) => total * 60 + Number(part), 0)
    : numberOf(value, 0, 1e7);
}
