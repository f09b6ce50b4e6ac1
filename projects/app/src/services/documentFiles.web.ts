import { browserDatabase } from './browserDatabase';
import type { DocumentFiles } from './documentFiles';
import { keyRangeOf } from './records/keyValue';

export const documentFiles: DocumentFiles = {
  sizeBytesOf: ({ size = 0 }) => size,
  async store({ file }, path) {
    await (await browserDatabase).put('files', file as Blob, path);
  },
  async open(path) {
    const blob = await (await browserDatabase).get('files', path);
    if (!blob) return undefined;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: async (path) => (await browserDatabase).delete('files', path),
  removeAll: async (uid) =>
    (await browserDatabase).delete('files', IDBKeyRange.bound(...keyRangeOf(`${uid}/`))),
};
