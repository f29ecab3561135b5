const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

const APP_FILES = ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts']
const TEST_FILES = ['**/__tests__/**', 'test/**']

// Each layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'modules', 'lib', 'constants']

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map(upperLayer => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    except: layer === 'screens' ? ['./routes.ts'] : [],
  })),
)

const importZones = [
  ...layerZones,
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test', './e2e', './benchmarks'],
  },
  {
    target: [...LAYERS.map(layer => `./src/${layer}`), './src/store.ts', './App.tsx'],
    from: './src/device',
    except: ['./types.ts'],
  },
  { target: ['./src/lib', './src/constants'], from: './src/device' },
  { target: './src', from: ['./src/store.ts', './App.tsx'] },
]

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator']
const NETWORK_MESSAGE = 'Sharpset makes no network calls.'
const HERMES_MESSAGE = 'Hermes does not implement this; Node and Chromium hide the crash.'

const restrictedImports = {
  paths: [
    { name: 'expo/fetch', message: NETWORK_MESSAGE },
    { name: 'react-native', importNames: ['Linking', 'Networking'], message: NETWORK_MESSAGE },
    {
      name: 'expo-clipboard',
      allowImportNames: ['setStringAsync'],
      message: 'Sharpset never reads the clipboard.',
    },
    { name: 'lodash', message: 'Import lodash/<function>, or all of lodash ships.' },
  ],
  patterns: [
    { group: ['moment/locale/*'], message: 'A moment locale changes the digits of stored dates.' },
  ],
}

module.exports = defineConfig([
  globalIgnores(['build', '.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: './test/tsconfig.json' } } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': ['error', restrictedImports],
      'no-restricted-properties': [
        'error',
        ...[
          ...NETWORK_GLOBALS,
          'downloadFileAsync',
          'createDownloadTask',
          'createUploadTask',
          'upload',
        ].map(property => ({ property, message: NETWORK_MESSAGE })),
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(property => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/lib/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          ...restrictedImports,
          patterns: [
            ...restrictedImports.patterns,
            {
              group: ['react*', 'expo*', 'redux*', '@reduxjs/*'],
              message: 'lib holds pure functions.',
            },
          ],
        },
      ],
    },
  },
])
