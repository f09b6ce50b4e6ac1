import { browserDatabase } from './browserDatabase';
import { keyRangeOf, type KeyValue } from './records/keyValue';

export const deviceStorage: KeyValue = {
  async entries(prefix) {
    const { store } = (await browserDatabase).transaction('records');
    const range = IDBKeyRange.bound(...keyRangeOf(prefix));
    const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    return values.map((value, index) => [String(keys[index]), value]);
  },
  async write(changes) {
    const transaction = (await browserDatabase).transaction('records', 'readwrite');
    const { store, done } = transaction;
    const requests = changes.map(([key, value]) =>
      value === undefined ? store.delete(IDBKeyRange.bound(...keyRangeOf(key))) : store.put(value, key),
    );
    // Without this, closing the page just after an edit would abort the write.
    transaction.commit();
    await Promise.all([...requests, done]);
  },
};
