import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const APP_FILES = ['App.tsx', 'src/**'];
const TEST_FILES = ['__tests__/**', 'test/**'];

// Directories of src/, from the highest layer to the lowest. No layer imports a higher one.
const LAYERS = [
  ['screens', 'navigation'],
  ['components'],
  ['theme'],
  ['store'],
  ['features'],
  ['database', 'device'],
  ['services', 'utils'],
];

// Packages that reach no storage, audio, network or OS service. Any other belongs in src/device.
const DEVICE_INDEPENDENT_PACKAGES = [
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'async-mutex',
  'date-fns',
  'lucide-react-native',
  'react',
  'react-native',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-toast-message',
  'react-native-worklets',
  'react-redux',
  'zod',
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app makes no network request.';
const DEVICE_MESSAGE = 'Only src/device reaches the device. Use an interface from src/services.';

/** Matches a relative import that enters one of `directories`. */
function createDirectoryRegex(...directories) {
  return `^(\\.\\.?/)+(src/)?(${directories.join('|')})(/|$)`;
}

const APP_RESTRICTIONS = [
  {
    regex: createDirectoryRegex('dev', 'test', '__tests__', 'scripts', 'benchmarks'),
    message: 'The app imports no development or test code.',
  },
  { regex: '^expo/fetch$', message: NETWORK_MESSAGE },
];

const DEVICE_ADAPTER_RESTRICTION = {
  regex: createDirectoryRegex('device'),
  message: 'Only index.js imports src/device.',
};

const DEVICE_RESTRICTIONS = [
  DEVICE_ADAPTER_RESTRICTION,
  { regex: createDirectoryRegex('modules'), message: DEVICE_MESSAGE },
  { regex: `^(?!\\.|(${DEVICE_INDEPENDENT_PACKAGES.join('|')})(/|$))`, message: DEVICE_MESSAGE },
  {
    regex: '^react-native$',
    importNames: [
      'AppState',
      'Clipboard',
      'Linking',
      'PermissionsAndroid',
      'Settings',
      'Share',
      'Vibration',
    ],
    message: DEVICE_MESSAGE,
  },
];

function getLayerRestrictions(directory) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directory));
  const higherDirectories = ['App', ...LAYERS.slice(0, layerIndex).flat()];
  const typeOnlyPaths = directory === 'features' ? 'navigation/types|store' : 'navigation/types';
  const higherLayerRegex = createDirectoryRegex(...higherDirectories);
  const typeOnlyRegex = createDirectoryRegex(typeOnlyPaths);
  return [
    ...(directory === 'device' ? [] : DEVICE_RESTRICTIONS),
    {
      regex: `(?!${typeOnlyRegex})${higherLayerRegex}`,
      message: `src/${directory} must not import a higher layer.`,
    },
    {
      regex: `(?=${typeOnlyRegex})${higherLayerRegex}`,
      allowTypeImports: true,
      message: `src/${directory} takes only \`import type\` from this module.`,
    },
  ];
}

// A later entry replaces the patterns of an earlier one, so each entry lists all that apply.
function restrictAppImports(filePattern, restrictions) {
  return {
    files: [filePattern],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [...APP_RESTRICTIONS, ...restrictions].map(pattern => ({
            ...pattern,
            caseSensitive: true,
          })),
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/android/', '**/ios/', '**/generated/', 'build/']),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.mjs', '.mts', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.mts', '.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{mts,ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['App.tsx', '{benchmarks,dev,modules,scripts,src,transfer-page}/**/*.{mts,ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // `async` without `await` is how a synchronous method implements an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['benchmarks/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: 'scripts/tsconfig.json' } },
  },
  { files: [...APP_FILES, '**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: TEST_FILES,
    ignores: ['__tests__/browser/**'],
    extends: [jest.configs['flat/recommended']],
  },
  {
    files: [...APP_FILES, 'index.js', 'modules/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon'].map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'ImportExpression', message: 'The import rules check only static imports.' },
      ],
    },
  },
  {
    ignores: ['index.js', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_ADAPTER_RESTRICTION] }] },
  },
  APP_FILES.map(filePattern => restrictAppImports(filePattern, DEVICE_RESTRICTIONS)),
  LAYERS.flat().map(directory =>
    restrictAppImports(`src/${directory}/**`, getLayerRestrictions(directory)),
  ),
  restrictAppImports('src/features/**/*{s,S}lice.ts', [
    ...getLayerRestrictions('features'),
    { regex: '[tT]hunks?(/|$)', message: 'A slice never imports a thunk.' },
  ]),
  prettier,
);
