import { saveValue } from '../src/store/commands/values';
import { Journal } from '../src/store/Journal';
import { APP_LOCK_ENABLED } from '../src/store/storedValues';
import { buildMoment } from './builders';
import { createTestServices, type TestServices } from './createTestServices';
import { advanceTime, answerDialog, renderApp, setLifecycleState } from './renderApp';

export const PRIVATE_NAME = 'Private Barolo';

/** Launches with App Lock on and one moment. The Face ID prompt is open. */
export async function renderLockedApp(givenServices?: TestServices) {
  const services = givenServices ?? (await createTestServices());
  await saveValue(await Journal.open(services), APP_LOCK_ENABLED, true);
  return renderApp({ moments: [buildMoment({ name: PRIVATE_NAME })] }, services);
}

export function passAuthentication(services: TestServices) {
  return answerDialog(services, 'Recognize me');
}

export async function renderUnlockedApp() {
  const services = await renderLockedApp();
  await passAuthentication(services);
  return services;
}

export async function moveAppToBackground(services: TestServices, durationMs: number) {
  await setLifecycleState(services, 'inactive');
  await setLifecycleState(services, 'background');
  await advanceTime(services, durationMs);
}
