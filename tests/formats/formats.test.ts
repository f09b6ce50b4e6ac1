import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { RecordStore } from '../../projects/app/src/services/records/recordStore';
import version1 from './version1.json';

test('every row that format version 1 wrote opens whole', async () => {
  const rows = Object.entries(version1);
  const storage = {
    entries: async (prefix: string) => rows.filter(([key]) => key.startsWith(prefix)),
    write: async () => undefined,
  };
  const store = new RecordStore('pilot', { storage, newId: randomUUID, later: () => undefined });
  await store.loadEssentials();
  await store.loadHistory();

  const { tables, pending, damagedKinds } = store.state.getState();
  expect(damagedKinds).toEqual([]);
  expect(pending).toHaveLength(14);
  for (const [key, text] of rows) {
    const { id, data } = JSON.parse(text);
    expect(tables[key.split('/')[1]].get(id), key).toEqual(data);
  }
});
