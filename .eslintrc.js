const NON_PRODUCTION_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/server/**'],
  message: 'The release bundle must not contain dev/, test/ or server/.',
};
const NATIVE_IMPORTS = {
  group: [
    '../**/native',
    '../**/native/**',
    './src/native/**',
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sentry/*',
    'jail-monkey',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
    'react-native-webview',
  ],
  message:
    'Get device services from useServices(); only src/native/ imports native libraries.',
};
const TRANSPORT_IMPORTS = {
  group: ['axios', 'socket.io-client'],
  message: 'Use a hook from src/queries/.',
};
const BARREL_IMPORTS = [
  'date-fns',
  'date-fns/locale',
  'lucide-react-native',
].map(name => ({
  name,
  message: 'Import the single module: Metro bundles the whole barrel.',
}));

const IMPURE_IMPORTS = {
  group: [
    'react',
    'react-*',
    'zustand',
    'i18next',
    '@react-navigation/*',
    '@tanstack/*',
    '../services/**',
  ],
  message: 'src/domain/ holds pure functions, without React or device access.',
};

/** The directories of src/, lowest first. A directory imports only from its own entry and earlier ones. */
const LAYERS = [
  ['generated'],
  ['utils'],
  ['theme'],
  ['services'],
  ['api'],
  ['domain'],
  ['stores'],
  ['session'],
  ['i18n'],
  ['hooks'],
  ['queries'],
  ['realtime'],
  ['components', 'screens', 'navigation'],
];
const EXTRA_PATTERNS_BY_DIRECTORY = {
  domain: [IMPURE_IMPORTS, TRANSPORT_IMPORTS],
  components: [TRANSPORT_IMPORTS],
  screens: [TRANSPORT_IMPORTS],
};

function listHigherLayerPatterns(directory, layerIndex) {
  const group = LAYERS.slice(layerIndex + 1)
    .flat()
    .flatMap(name => [`../${name}`, `../../${name}`, `../../../${name}`]);
  const message = `src/${directory}/ must not import a higher layer. See docs/architecture.md.`;
  return group.length > 0 ? [{group, message}] : [];
}

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', {paths: BARREL_IMPORTS, patterns}],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/build',
    '/src/api/schema.d.ts',
  ],
  rules: {
    'react/react-in-jsx-scope': 'off',
    // A render prop is called as a function, so a new identity remounts nothing.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    '@typescript-eslint/no-explicit-any': 'error',
    'no-restricted-syntax': [
      'error',
      {
        selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
        message:
          'Use accessibilityRole="adjustable": iOS maps role="slider" to no trait.',
      },
    ],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      rules: restrictImports(NON_PRODUCTION_IMPORTS, NATIVE_IMPORTS),
    },
    ...LAYERS.flatMap((directories, layerIndex) =>
      directories.map(directory => ({
        files: [`src/${directory}/**`],
        rules: restrictImports(
          NON_PRODUCTION_IMPORTS,
          NATIVE_IMPORTS,
          ...listHigherLayerPatterns(directory, layerIndex),
          ...(EXTRA_PATTERNS_BY_DIRECTORY[directory] ?? []),
        ),
      })),
    ),
    {
      files: ['index.js', 'src/native/**'],
      rules: restrictImports(NON_PRODUCTION_IMPORTS),
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: {browser: true, node: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
