import { openDatabaseSync } from 'expo-sqlite';
import { keyRangeOf, type KeyValue } from './records/keyValue';

const database = openDatabaseSync('records.db');
database.execSync(
  'PRAGMA journal_mode = WAL; CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
);

export const deviceStorage: KeyValue = {
  async entries(prefix) {
    const rows = await database.getAllAsync<{ key: string; value: string }>(
      'SELECT key, value FROM records WHERE key BETWEEN ? AND ?',
      keyRangeOf(prefix),
    );
    return rows.map(({ key, value }) => [key, value]);
  },
  write: (changes) =>
    database.withTransactionAsync(async () => {
      for (const [key, value] of changes) {
        if (value === undefined)
          await database.runAsync('DELETE FROM records WHERE key BETWEEN ? AND ?', keyRangeOf(key));
        else await database.runAsync('INSERT OR REPLACE INTO records VALUES (?, ?)', [key, value]);
      }
    }),
};
