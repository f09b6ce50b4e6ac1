import type { z } from 'zod';
import { airportIcao } from '../records/fields';
import { accept, refuse, type Outcome } from './outcome';
import { tidyRunwayIdent } from './weather/atis';

/** Checks typed text by the schema that the server and the records use. */
export function readBySchema(schema: z.ZodType<string>, text: string): Outcome<string> {
  const result = schema.safeParse(text);
  return result.success
    ? accept(result.data)
    : refuse(result.error.issues.at(-1)?.message ?? 'Check this entry');
}

export function readIcao(text: string): Outcome<string> {
  return readBySchema(airportIcao, text.replace(/\s/g, '').toUpperCase());
}

export function readRunwayIdent(text: string): Outcome<string> {
  const ident = tidyRunwayIdent(text.trim());
  return /^(0[1-9]|[12]\d|3[0-6])[A-Z]?$/.test(ident) ? accept(ident) : refuse('Enter a runway, such as 27L');
}

export function readName(text: string): Outcome<string> {
  return text.trim() ? accept(text.trim()) : refuse('This cannot be empty');
}

/** "2330", "23:30z" and "23.30" are all "23:30". */
export function readUtcTime(text: string): Outcome<string> {
  const [, hours, minutes] =
    /^([01]?\d|2[0-3])[:.h]?([0-5]\d)(?:z|utc)?$/i.exec(text.replace(/\s/g, '')) ?? [];
  return hours ? accept(`${hours.padStart(2, '0')}:${minutes}`) : refuse('Enter a UTC time, such as 23:30');
}

/** Year first, because 01/02/2027 means two different days. */
export function readDate(text: string): Outcome<string> {
  const [, year, month = '', day = ''] =
    /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/.exec(text.trim()) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text.trim()) ??
    [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(19|20)/.test(date) && new Date(date).toJSON()?.startsWith(date)
    ? accept(date)
    : refuse('Enter year, month and day, such as 2027-01-31');
}
