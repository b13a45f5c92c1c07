const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories of `src` that each directory of `src` may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: ['domain'],
  navigation: ['services', 'domain'],
  platform: ['services', 'domain'],
  ui: ['services', 'domain'],
  store: ['services', 'domain'],
  sync: ['store', 'services', 'domain'],
  backup: ['store', 'services', 'domain'],
  'import-export': ['store', 'services', 'domain'],
  features: ['sync', 'backup', 'import-export', 'store', 'ui', 'navigation', 'services', 'domain'],
  app: ['features', 'sync', 'backup', 'store', 'ui', 'navigation', 'services', 'domain'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedLayers],
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [feature],
  message: 'Features do not import each other. Move shared code to ui, store or domain.',
}));

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons one by one: lucide-react-native/icons/wine.',
};

module.exports = defineConfig(
  globalIgnores(['ios', '**/dist', '**/.expo', 'dev/public', 'screenshots', 'coverage']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // tsc checks these, and the rules parse every imported package.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An async function turns a thrown error into a rejection, even with no await in it.
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['src', 'index.ts'], from: ['dev', 'test', 'server', 'bench', 'scripts'] },
            { target: 'server', from: 'src', except: ['domain'] },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.recommended] },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // Node or a browser provides these; Hermes does not.
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'window', 'document', 'localStorage'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { object: 'Platform', property: 'OS', message: 'The app runs on iOS only.' },
      ],
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { paths: [ICON_BARREL] }],
    },
  },
  {
    files: ['src/app/**', 'src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ICON_BARREL,
            {
              name: 'react-native',
              importNames: ['Text', 'Alert', 'ActionSheetIOS', 'Share', 'Linking', 'AppState'],
              message: 'Use the component in src/ui or the injected service.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|lucide|tinybase)',
              message: 'src/domain imports neither React nor a native module.',
            },
          ],
        },
      ],
    },
  },
);
