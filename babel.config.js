const folders = [
  'components',
  'content',
  'device',
  'hooks',
  'i18n',
  'navigation',
  'outbox',
  'receipts',
  'runtime',
  'screens',
  'services',
  'spreadsheets',
  'storage',
  'store',
  'theme',
];

const ownCode = {
  exclude: filename => filename?.includes('node_modules'),
  plugins: [
    [
      'module-resolver',
      {
        // Gradle runs the bundler from android/.
        cwd: __dirname,
        alias: Object.fromEntries(
          folders.map(folder => [`@${folder}`, `./src/${folder}`]),
        ),
      },
    ],
    [
      'module:react-native-dotenv',
      {
        allowlist: ['API_URL', 'SUPPORT_CONTACT', 'DATA_CONTROLLER'],
        quiet: true,
      },
    ],
  ],
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [ownCode],
  plugins: [
    // zod ships `export * as`, which the preset leaves untouched.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must come last.
    'react-native-worklets/plugin',
  ],
  env: {
    production: {
      presets: [
        [
          'module:@react-native/babel-preset',
          // Told the version, Babel shares helpers that it would copy into each module.
          {
            enableBabelRuntime: require('@babel/runtime/package.json').version,
          },
        ],
      ],
    },
    test: {
      // A test file then loads only the modules that it runs. A native
      // module's stand-in has to be in place before its library loads.
      presets: [
        [
          'module:@react-native/babel-preset',
          { lazyImportExportTransform: name => !name.includes('fakes/native') },
        ],
      ],
      // Jest runs CommonJS, which has no `import()`.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
