import type { DocumentPicker } from '../../src/services/documentPicker';
import type { FileSystem } from '../../src/services/fileSystem';

/** Opens the browser's file chooser. Resolves to an empty list on cancellation. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function writeTemporaryFile(fileSystem: FileSystem, blob: Blob): Promise<string> {
  const uri = `file:///container/tmp/${crypto.randomUUID()}`;
  await fileSystem.writeFile(uri, new Uint8Array(await blob.arrayBuffer()));
  return uri;
}

export async function readBlob(fileSystem: FileSystem, uri: string): Promise<Blob> {
  return new Blob([new Uint8Array(await fileSystem.readFile(uri))]);
}

export async function downloadFile(fileSystem: FileSystem, uri: string): Promise<void> {
  const href = URL.createObjectURL(await readBlob(fileSystem, uri));
  const download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  Object.assign(document.createElement('a'), { href, download }).click();
}

export function createPreviewDocumentPicker(fileSystem: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles({});
      return file && { name: file.name, uri: await writeTemporaryFile(fileSystem, file) };
    },
  };
}
