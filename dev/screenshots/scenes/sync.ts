import type { Scene, SceneContext } from '../scene';

async function saveStatus(
  { app, saveScreenshot }: SceneContext,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await app.waitForText(text);
  await saveScreenshot(name);
}

async function enableSync({ app }: SceneContext): Promise<void> {
  await app.pressControl('Settings');
  await app.pressControl('iCloud sync');
}

async function captureConnectionStatuses(context: SceneContext): Promise<void> {
  const { app } = context;
  await app.pressControl('Settings');
  await saveStatus(context, 'iCloud sync', 'sync-off');
  await app.configureServices(({ cloudStorage }) => cloudStorage.setFaults({ isSignedOut: true }));
  await enableSync(context);
  await saveStatus(context, 'not signed in', 'sync-signed-out');
  await app.configureServices(({ cloudStorage }) =>
    cloudStorage.setFaults({ connection: 'stalled' }),
  );
  await saveStatus(context, 'photos to go', 'sync-syncing');
  await app.configureServices(({ cloudStorage }) =>
    cloudStorage.setFaults({ connection: 'offline' }),
  );
  await saveStatus(context, 'Waiting for iCloud', 'sync-waiting');
  await app.configureServices(({ cloudStorage }) =>
    cloudStorage.setFaults({ isQuotaExceeded: true }),
  );
  await saveStatus(context, 'iCloud storage is full', 'sync-cloud-full');
  await app.configureServices(({ cloudStorage }) => cloudStorage.setFaults({}));
  await saveStatus(context, 'Up to date', 'sync-up-to-date');
  await app.pressControl('Journal');
  await app.pressControl('Add moment');
  await app.fillField('Drink name', 'Hazy IPA');
  await app.pressControl('Save');
  await app.pressControl('Settings');
  await saveStatus(context, 'Waiting to sync', 'sync-pending');
  await app.configureServices(({ cloudStorage }) => cloudStorage.switchAccount());
  await saveStatus(context, 'Different iCloud account', 'sync-account-changed');
}

async function captureFileStatuses(context: SceneContext): Promise<void> {
  const { app } = context;
  await enableSync(context);
  await app.waitForText('Up to date');
  await app.configureServices(({ cloudStorage }) =>
    cloudStorage.addRemoteChangeset('{"format":1,"rec'),
  );
  await saveStatus(context, 'couldn’t be read', 'sync-damaged');
  await app.configureServices(({ cloudStorage }) =>
    cloudStorage.addRemoteChangeset('{"format":99}'),
  );
  await saveStatus(context, 'Update the app', 'sync-newer-format');
  await app.configureServices(({ faults }) => (faults.isStorageFull = true));
  await app.pressControl('Try again');
  await saveStatus(context, 'iPhone’s storage is full', 'sync-device-full');
}

async function captureEmptyRestore(context: SceneContext): Promise<void> {
  const { app } = context;
  await app.pressControl('Restore or import a journal');
  await saveStatus(context, 'Bring your journal', 'restore');
  await app.pressControl(/^Restore from iCloud/);
  await saveStatus(context, 'Looking in iCloud', 'restore-searching');
  await saveStatus(context, 'No journal found', 'restore-nothing-found');
  await app.configureServices(({ cloudStorage }) => cloudStorage.setFaults({ isSignedOut: true }));
  await saveStatus(context, 'not signed in', 'restore-signed-out');
}

async function captureRestore(context: SceneContext): Promise<void> {
  const { app } = context;
  await app.configureServices(async ({ cloudStorage }) => {
    const now = new Date().toISOString();
    const ids = Array.from(
      { length: 48 },
      (_, index) => `${Math.floor(index / 16)}${crypto.randomUUID().slice(1)}`,
    );
    const moments = ids.map((id, index) => ({
      id,
      name: ['Gamay', 'Barolo', 'Chablis', 'Rioja'][index % 4],
      occurredAt: new Date(Date.now() - index * 86_400_000).toISOString(),
      category: 'wine',
      grapes: [],
      tagIds: [],
      personIds: [],
      favorite: false,
      utcOffsetMinutes: 0,
      createdAt: now,
      updatedAt: now,
      photos: [{ id, width: 1, height: 1 }],
    }));
    for (const id of ids) await cloudStorage.addRemoteFile(`photo-${id}.jpg`, 'JPEG');
    const records = { moments, tags: [], people: [], presets: [] };
    await cloudStorage.addRemoteChangeset(JSON.stringify({ format: 1, records }));
    cloudStorage.setFaults({ undownloadedPrefix: 'photo-0' });
  });
  await app.pressControl('Restore or import a journal');
  await app.pressControl(/^Restore from iCloud/);
  await saveStatus(context, '16 photos to go', 'restore-progress');
  await app.configureServices(({ cloudStorage }) =>
    cloudStorage.setFaults({ unlistedPrefix: 'photo-0' }),
  );
  await saveStatus(context, 'Your journal is back', 'restore-done');
  await app.pressControl('Open journal');
  await app.pressControl(/^Barolo.*Yesterday/);
  await saveStatus(context, 'hasn’t arrived', 'sync-photo-placeholder');
  await app.pressControl('Back');
  await app.pressControl('Settings');
  await saveStatus(context, 'Waiting for 16 photos', 'sync-photos-missing');
}

export const scenes: Scene[] = [
  { path: '/?sample', runScene: captureConnectionStatuses },
  { path: '/', runScene: captureFileStatuses },
  { path: '/', runScene: captureEmptyRestore },
  { path: '/', runScene: captureRestore },
];
