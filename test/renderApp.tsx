import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/app/App';
import type { JournalRecords } from '../src/domain/journalRecords';
import { Journal } from '../src/store/Journal';
import { createTestServices, type TestServices } from './createTestServices';
import { seedJournal } from './testJournal';

/** Lets queued commands and the renders that follow them finish. The fakes use no real timers. */
export async function flushPromises() {
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Launches the whole app on a device that holds `records`. */
export async function renderApp(
  records: Partial<JournalRecords> = {},
  givenServices?: TestServices,
) {
  const services = givenServices ?? (await createTestServices());
  await seedJournal(await Journal.open(services), services.fileSystem, records);
  await render(<App services={services} />);
  await flushPromises();
  return services;
}

/** Ends the app, and launches it again on the same device. */
export async function restartApp(services: TestServices) {
  await screen.unmount();
  await renderApp({}, services);
}

/** Reads what the database holds, independently of the running app. */
export async function loadStoredRecords(services: TestServices) {
  return (await Journal.open(services)).records;
}

export async function loadStoredMoments(services: TestServices) {
  return (await loadStoredRecords(services)).getActiveMoments();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await flushPromises();
}

export async function typeText(label: string, text: string) {
  await fireEvent(screen.getByLabelText(label), 'focus');
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function setSwitch(name: string, value: boolean) {
  await fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await flushPromises();
}

/** Raises a rating control by `starCount`, as VoiceOver does. */
export async function addStars(label: string, starCount: number) {
  for (let halfStarCount = 0; halfStarCount < starCount * 2; halfStarCount += 1) {
    const event = { nativeEvent: { actionName: 'increment' } };
    await fireEvent(screen.getByLabelText(label), 'accessibilityAction', event);
    await flushPromises();
  }
}

/** Presses a button of the open dialog, after typing `text` into its field. Returns the dialog. */
export async function answerDialog(services: TestServices, buttonLabel: string, text = '') {
  const dialog = services.dialogs.openDialogs.pop();
  const button = dialog?.buttons.find(({ label }) => label === buttonLabel);
  if (!button) throw new Error(`No "${buttonLabel}" button in dialog ${JSON.stringify(dialog)}`);
  await act(() => button.onSelect?.(text));
  await flushPromises();
  return dialog;
}

export async function advanceTime(services: TestServices, durationMs: number) {
  await act(() => services.clock.advanceTime(durationMs));
  await flushPromises();
}

export async function setLifecycleState(
  services: TestServices,
  state: 'active' | 'inactive' | 'background',
) {
  await act(() => services.lifecycle.setState(state));
  await flushPromises();
}

/** Returns the spoken label of each mounted moment row, from top to bottom. */
export function getRowLabels(): string[] {
  const getTop = (element) => element.props.style?.top ?? getTop(element.parent);
  return screen
    .queryAllByTestId('moment-row')
    .sort((first, second) => getTop(first) - getTop(second))
    .map((row) => row.props.accessibilityLabel);
}

export function getRowTitles() {
  return getRowLabels().map((label) => label.split(', ')[0]);
}

export async function openLink(services: TestServices, url: string) {
  await act(() => services.links.receiveLink(url));
  await flushPromises();
}
