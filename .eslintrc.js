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
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      rules: restrictImports(NON_PRODUCTION_IMPORTS, NATIVE_IMPORTS),
    },
    {
      files: ['src/components/**', 'src/screens/**'],
      rules: restrictImports(
        NON_PRODUCTION_IMPORTS,
        NATIVE_IMPORTS,
        TRANSPORT_IMPORTS,
      ),
    },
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
