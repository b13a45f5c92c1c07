import { useEffect, useState } from 'react';
import { readImportFile, type ImportFile } from '../../import-export/parseImportFile';
import { useServices } from '../../services/useServices';

type FileState =
  { kind: 'reading' } | { kind: 'read'; file: ImportFile } | { kind: 'failed'; error: unknown };

/** Reads the file at `documentUri`, which must not change between renders, and then deletes it. */
export function useImportFile(documentUri: string): FileState {
  const { fileSystem } = useServices();
  const [state, setState] = useState<FileState>({ kind: 'reading' });
  useEffect(() => {
    readImportFile(fileSystem, documentUri)
      .then(
        (file) => setState({ kind: 'read', file }),
        (error: unknown) => setState({ kind: 'failed', error }),
      )
      .then(() => fileSystem.deleteFile(documentUri))
      // The file is a copy in the temporary directory, which the system also empties.
      .catch(() => undefined);
  }, [documentUri, fileSystem]);
  return state;
}
