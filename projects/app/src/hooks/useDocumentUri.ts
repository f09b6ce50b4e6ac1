import { useEffect, useState } from 'react';
import { documentFiles } from '../services/documentFiles';

/** An address for the stored file: undefined while it opens, and null if the file is gone. */
export function useDocumentUri(path: string): string | null | undefined {
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    const opening = documentFiles.open(path).catch(() => undefined);
    void opening.then((file) => setUri(file?.uri ?? null));
    return () => void opening.then((file) => file?.release?.());
  }, [path]);
  return uri;
}
