const deviceLibraries = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-ml-kit/*',
    'react-native-*',
    '!react-native-gesture-handler',
    '!react-native-reanimated',
    '!react-native-safe-area-context',
    '!react-native-svg',
    '@device/native',
    '@env',
  ],
  message:
    'The device and the settings are handed in: see useDevice and useRuntime.',
};
const unshipped = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Nothing that ships imports dev/, test/ or bench/.',
};
const screens = {
  group: ['@screens/*'],
  message: 'Imports run screen, hook, service, client.',
};
const hooks = { ...screens, group: ['@hooks/*', '@components'] };
const services = {
  ...screens,
  group: ['@services/*', '!@services/ApiError', 'axios'],
};
const platforms = {
  group: ['react', 'react-*', 'node:*', '**/server/**', '**/src/**'],
  message: 'The domain imports neither React nor Node.',
};

function mayNotImport(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [unshipped, ...patterns] },
      ],
    },
  };
}

const notInHermes = 'Hermes lacks this.';

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['build/', 'server/dist/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    mayNotImport(['server/**']),
    mayNotImport(['domain/**'], platforms),
    mayNotImport(['App.tsx', 'src/**'], deviceLibraries),
    mayNotImport(['src/screens/**'], deviceLibraries, services),
    mayNotImport(['src/components/**'], deviceLibraries, services, screens),
    mayNotImport(['src/hooks/**'], deviceLibraries, screens),
    mayNotImport(
      ['src/{outbox,receipts,runtime,services,spreadsheets,storage,store}/**'],
      deviceLibraries,
      screens,
      hooks,
    ),
    mayNotImport(['./index.js', 'src/device/native/**'], screens),
    {
      files: ['App.tsx', 'src/**', 'domain/**'],
      rules: {
        // A phone refuses text outside a Text, even a stray space.
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
        'no-restricted-globals': [
          'error',
          ...['TextDecoder', 'structuredClone', 'crypto', 'Intl'].map(name => ({
            name,
            message: notInHermes,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'groupBy', 'toLocaleString'].map(property => ({
            property,
            message: notInHermes,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "ImportDeclaration[source.value='lucide-react-native'][importKind='value']",
            message: 'Import icons one by one: the barrel adds 1.9 MB.',
          },
        ],
      },
    },
    {
      files: ['test/**', 'bench/**', 'dev/**', 'server/**'],
      env: { node: true },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['dev/preview/**'],
      env: { browser: true },
      rules: { 'no-alert': 'off' },
    },
  ],
};
