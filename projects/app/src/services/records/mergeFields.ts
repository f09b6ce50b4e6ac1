import type { RecordKind } from '@efb/shared/recordKinds';
import { weatherReportSchema } from '@efb/shared/records/weatherReport';
import isEqual from 'fast-deep-equal';
import type { Fields } from './row';

type Present = NonNullable<Fields>;

/** Fields that only make sense together, so they always come from the same device. */
const LINKED_FIELDS: Partial<Record<RecordKind, string[]>> = {
  logEntries: ['date', 'blockOff', 'blockOn', 'blockTimeMin'],
  weatherReports: weatherReportSchema.keyof().options,
};

function bothTexts(theirs: string, mine: string): string {
  if (mine.includes(theirs)) return mine;
  return theirs.includes(mine) ? theirs : `${theirs}\n\n${mine}`;
}

/** The server's copy, with only the fields that this device changed since `base`. */
export function mergeFields(kind: RecordKind, base: Fields, mine: Present, theirs: Present): Present {
  const changed = (field: string): boolean => !isEqual(base?.[field], mine[field]);
  const linked = LINKED_FIELDS[kind] ?? [];
  const merged: Present = {};
  for (const field of Object.keys({ ...theirs, ...mine })) {
    const isMine = linked.includes(field) ? linked.some(changed) : changed(field);
    const value = (isMine ? mine : theirs)[field];
    if (value !== undefined) merged[field] = value;
  }
  if (kind === 'scratchpads' && changed('text') && theirs.text !== base?.text)
    merged.text = bothTexts(String(theirs.text), String(mine.text));
  return merged;
}
