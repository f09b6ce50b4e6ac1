import { RECORD_KINDS } from '@efb/shared/recordKinds';
import { MAX_WRITE_IDS } from '@efb/shared/records/syncHeader';
import isEqual from 'fast-deep-equal';
import { mergeFields } from './mergeFields';
import type { Fields, Row, ServerRow, UnsentRow } from './row';

/** A deleted record never comes back, and a frozen one never changes. */
export function afterEdit(row: Row, data: Fields, batchId: string): Row {
  const exists = row.rev > 0 || row.unsent !== undefined;
  if (exists && (row.data === null || RECORD_KINDS[row.kind].frozen)) return row;
  if (isEqual(row.data, data)) return row;
  if (RECORD_KINDS[row.kind].deviceOnly) return { ...row, data };
  return {
    ...row,
    data,
    unsent: { base: row.data, attempts: [], ...row.unsent, batchId },
    purgeDue: (row.kind === 'flights' && data === null) || undefined,
  };
}

/** Notes the write before it leaves, so that it is recognised even if its answer never arrives. */
export function beforeSending(
  row: UnsentRow,
  deviceId: string,
  nonce: string,
): { row: Row; write: ServerRow } {
  const { kind, id, flightId, data, unsent } = row;
  const repeated = unsent.attempts.find((attempt) => isEqual(attempt.data, data));
  const writeId = repeated?.writeId ?? `${deviceId}:${nonce}`;
  const writeIds = [...row.writeIds.filter((other) => !other.startsWith(`${deviceId}:`)), writeId];
  const needsNote = !repeated && !RECORD_KINDS[kind].frozen;
  return {
    row: needsNote
      ? { ...row, unsent: { ...unsent, attempts: [...unsent.attempts, { writeId, data }] } }
      : row,
    write: { kind, id, flightId, data, rev: row.rev + 1, writeIds: writeIds.slice(-MAX_WRITE_IDS) },
  };
}

/** Takes in the server's copy, and keeps on top of it whatever this device has still to send. */
export function afterReceiving(row: Row | undefined, theirs: ServerRow): Row {
  if (!row) return theirs;
  if (theirs.rev <= row.rev) return row;
  const settled = { ...theirs, purgeDue: row.purgeDue };
  if (!row.unsent || theirs.data === null || RECORD_KINDS[row.kind].frozen) return settled;

  const landed = row.unsent.attempts.find(({ writeId }) => theirs.writeIds.includes(writeId));
  const data =
    row.data && mergeFields(row.kind, landed ? landed.data : row.unsent.base, row.data, theirs.data);
  if (isEqual(data, theirs.data)) return settled;
  return { ...settled, data, unsent: { base: theirs.data, attempts: [], batchId: row.unsent.batchId } };
}
