import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

/** Paths are "uid/name", relative to the app's folder. */
export interface DocumentFiles {
  sizeBytesOf: (picked: DocumentPickerAsset) => number;
  store: (picked: DocumentPickerAsset, path: string) => Promise<void>;
  /** An address that a viewer can load, or nothing if the file is gone. */
  open: (path: string) => Promise<{ uri: string; release?: () => void } | undefined>;
  remove: (path: string) => Promise<void>;
  removeAll: (uid: string) => Promise<void>;
}

async function removeIfThere(entry: File | Directory): Promise<void> {
  if (entry.exists) entry.delete();
}

export const documentFiles: DocumentFiles = {
  sizeBytesOf: ({ size, uri }) => size ?? new File(uri).size,
  async store({ uri }, path) {
    const target = new File(Paths.document, path);
    target.parentDirectory.create({ idempotent: true });
    // The picker's file is already our own copy, in the cache.
    await new File(uri).move(target);
  },
  async open(path) {
    const { exists, uri } = new File(Paths.document, path);
    return exists ? { uri } : undefined;
  },
  remove: (path) => removeIfThere(new File(Paths.document, path)),
  removeAll: (uid) => removeIfThere(new Directory(Paths.document, uid)),
};
