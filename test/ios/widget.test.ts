import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createContext, runInContext } from 'node:vm';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/colors';
import { prebuildProject } from './prebuildProject';
import { PROJECT_DIRECTORY, runPackageScript } from './runExpoCommand';

const iosDirectory = prebuildProject();

/** Runs one of the two scripts that Xcode runs for the extension, and returns the file it built. */
function buildResource(scriptName: string, ...scriptArguments: string[]) {
  const outputPath = path.join(iosDirectory, scriptName);
  runPackageScript(`expo-widgets/scripts/${scriptName}.mjs`, [
    PROJECT_DIRECTORY,
    'ios',
    outputPath,
    ...scriptArguments,
  ]);
  return readFileSync(outputPath, 'utf8');
}

const runtimeSource = buildResource('build-bundle');
const registry = JSON.parse(
  buildResource(
    'build-layout-registry',
    path.join(iosDirectory, 'ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json'),
  ),
);

/** Evaluates the embedded layout as the extension does before the app's first launch. */
function renderWidget(environment = {}) {
  const { layout, initialProps } = registry.widgets.QuickActionsWidget;
  const runtime = createContext();
  runInContext(runtimeSource, runtime);
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
  return runtime.__expoWidgetRender(initialProps, environment);
}

/** Returns `node` and its descendants. */
function listNodes(node) {
  return [node, ...[node.props.children ?? []].flat().flatMap(listNodes)];
}

function findNodes(root, type: string) {
  return listNodes(root).filter((node) => node.type === type);
}

function getColor(node, modifierType: string) {
  return node.props.modifiers.find((modifier) => modifier.$type === modifierType).style.color;
}

function getButtonColors(root, modifierType: string) {
  return findNodes(root, 'LinkView').map((link) => getColor(link.props.children, modifierType));
}

test('the buttons link to Capture and Scan', () => {
  const buttons = findNodes(renderWidget(), 'LinkView').map((link) => ({
    title: findNodes(link, 'TextView')[0].props.text,
    url: link.props.destination,
  }));

  assert.deepEqual(buttons, [
    { title: 'Log a drink', url: 'winejournal://capture' },
    { title: 'Scan a menu', url: 'winejournal://scan' },
  ]);
});

test("the extension's renderer supports every view in the layout", () => {
  const rendererSource = readFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules/expo-widgets/ios/Widgets/ViewRenderer.swift'),
    'utf8',
  );

  const unsupportedTypes = listNodes(renderWidget())
    .map((node) => node.type)
    .filter((type) => !rendererSource.includes(`case "${type}":`));

  assert.deepEqual(unsupportedTypes, []);
});

for (const [colorScheme, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
  test(`the widget has the app's ${colorScheme} colors`, () => {
    const root = renderWidget({ colorScheme, widgetRenderingMode: 'fullColor' });

    assert.equal(getColor(root, 'containerBackground'), colors.background);
    assert.deepEqual(getButtonColors(root, 'background'), [colors.accent, colors.accentSubtle]);
    assert.deepEqual(getButtonColors(root, 'foregroundStyle'), [colors.onAccent, colors.accent]);
  });
}

test('no fill is opaque on a tinted Home Screen', () => {
  const root = renderWidget({ widgetRenderingMode: 'accented' });

  assert.equal(getColor(root, 'background'), 'clear');
  assert.deepEqual(getButtonColors(root, 'background'), ['#FFFFFF26', '#FFFFFF26']);
});
