import { setNextDocument } from './backupSteps';
import type { TestServices } from './createTestServices';
import { toBytes, type FileContent } from './importFiles';
import { pressButton, renderApp } from './renderApp';

export async function openImportGuide() {
  await pressButton('Settings');
  await pressButton(/^Import from another app/);
}

export async function chooseFile(
  services: TestServices,
  content: FileContent,
  buttonName = 'Choose file',
) {
  setNextDocument(services, toBytes(content));
  await pressButton(buttonName);
}

/** Launches a fresh install, and chooses a file with `content` to import. */
export async function renderImport(content: FileContent) {
  const services = await renderApp();
  await openImportGuide();
  await chooseFile(services, content);
  return services;
}
