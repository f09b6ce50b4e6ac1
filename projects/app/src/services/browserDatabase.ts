import { openDB } from 'idb';

interface Stores {
  records: { key: string; value: string };
  files: { key: string; value: Blob };
}

export const browserDatabase = openDB<Stores>('flight-bag', 1, {
  upgrade(database) {
    database.createObjectStore('records');
    database.createObjectStore('files');
  },
});
