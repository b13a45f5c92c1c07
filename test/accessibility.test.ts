import { screen } from '@testing-library/react-native';
import { buildLabel, buildMoment, buildMoments, buildPhoto, buildPreset } from './builders';
import { TEST_NOW } from './fakes/fakeClock';
import { advanceTime, pressButton, renderApp } from './renderApp';
import { setNextMenu } from './scanSteps';

const CSV_URI = 'file:///container/tmp/drinks.csv';

async function renderPopulatedApp() {
  const [tag, person] = [buildLabel(), buildLabel({ label: 'Sam' })];
  const fields = {
    name: 'Falk Riesling',
    photos: [buildPhoto()],
    tagIds: [tag.id],
    personIds: [person.id],
  };
  const services = await renderApp({
    moments: [
      ...buildMoments(10, fields),
      buildMoment({ ...fields, occurredAt: TEST_NOW }),
      buildMoment({ deletedAt: TEST_NOW }),
    ],
    tags: [tag],
    people: [person],
    presets: [buildPreset()],
  });
  setNextMenu(services, ['Falk Riesling $12', 'Lenz Riesling $13', 'Alta Malbec $11']);
  await services.fileSystem.writeFile(CSV_URI, new TextEncoder().encode('wine,rating\nMorgon,4'));
  services.documentPicker.pickDocument.mockResolvedValue({ uri: CSV_URI, name: 'drinks.csv' });
  return services;
}

function isControl({ type, props }) {
  return type === 'TextInput' || type === 'RCTSwitch' || props.onResponderRelease !== undefined;
}

/** iOS gives a text field its role. */
function hasRoleAndLabel({ type, props }) {
  return Boolean(props.accessibilityLabel && (type === 'TextInput' || props.accessibilityRole));
}

test.each([
  ['Journal', []],
  ['Filters', ['Filters']],
  ['Capture', ['Add moment']],
  ['Moment', [/Today/]],
  ['Edit', [/Today/, 'Edit']],
  ['Photo viewer', [/Today/, 'Photo 1 of 1']],
  ['Scan', ['Scan']],
  ['Review', ['Scan', 'Take photo', 'Options for line 1']],
  ['Verdict', ['Scan', 'Take photo', 'Match', 'Quick-log Alta Malbec']],
  ['Profile', ['Profile']],
  ['Settings', ['Settings']],
  ['Tags and people', ['Settings', 'Tags and people']],
  ['Export backup', ['Settings', /^Export backup/]],
  ['Import backup', ['Settings', /^Import backup/]],
  ['Recently Deleted', ['Settings', /^Recently Deleted/]],
  ['Import guide', ['Settings', /^Import from/]],
  ['Column mapping', ['Settings', /^Import from/, 'Choose file']],
  ['Import preview', ['Settings', /^Import from/, 'Choose file', 'Continue']],
  ['About', ['Settings', 'About']],
])('every control of the %s screen has a role and a label', async (_name, buttonNames) => {
  const services = await renderPopulatedApp();
  for (const name of buttonNames) {
    await pressButton(name);
    await advanceTime(services, 1000);
  }

  const controls = screen.container.queryAll(isControl);

  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter((control) => !hasRoleAndLabel(control))).toEqual([]);
});
