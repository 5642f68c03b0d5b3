import {readdirSync} from 'node:fs';
import {defineConfig} from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** The directories of src/, lowest layer first. Each imports only from the layers before its own. */
const LAYERS = [
  ['common', 'concurrency', 'sharedRules'],
  ['runtime', 'secrets', 'authorization', 'schedules'],
  ['db', 'access'],
  ['http', 'installation', 'audit', 'jobs', 'mail'],
  ['events', 'calendar', 'floorPlans'],
  ['adapters'],
  ['cardSync', 'system', 'siteFile'],
  ['auth', 'equipment', 'accessLevels', 'history'],
  [
    'operators',
    'cards',
    'removals',
    'commands',
    'lockdowns',
    'equipmentStatus',
    'alarmMutes',
    'video',
  ],
  ['accessChecks', 'cardImports', 'reports', 'dashboard'],
  ['alerts', 'rollCalls'],
  ['realtime', 'pruning', 'erasure'],
  ['api', 'cli'],
];

const directoryNames = readdirSync(new URL('src', import.meta.url), {
  withFileTypes: true,
})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

function getLayerIndex(directoryName) {
  const layerIndex = LAYERS.findIndex(layer => layer.includes(directoryName));
  if (layerIndex < 0) {
    throw new Error(
      `src/${directoryName} is missing from LAYERS in eslint.config.js`,
    );
  }
  return layerIndex;
}

function restrictImports(...patterns) {
  const nonProductionImports = {
    group: ['**/dev/**', '**/test/**', '**/bench/**'],
    message: 'Production code must not import dev/, test/ or bench/.',
  };
  return {
    'no-restricted-imports': [
      'error',
      {patterns: [nonProductionImports, ...patterns]},
    ],
  };
}

function createLayerImportPattern(directoryName) {
  const forbiddenNames = directoryNames.filter(
    name =>
      name !== directoryName &&
      getLayerIndex(name) >= getLayerIndex(directoryName),
  );
  return {
    regex: `^(\\.\\./)+(${forbiddenNames.join('|')})/`,
    message: `src/${directoryName} may import only from lower LAYERS (eslint.config.js).`,
  };
}

export default defineConfig(
  {ignores: ['build', 'dist']},
  typescriptEslint.configs.strict,
  {rules: {curly: 'error', eqeqeq: 'error'}},
  {
    files: ['src/**/*.ts'],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
      ...restrictImports(),
    },
  },
  directoryNames.map(name => ({
    files: [`src/${name}/**/*.ts`],
    rules: restrictImports(createLayerImportPattern(name)),
  })),
  {
    files: ['src/sharedRules/*.ts'],
    rules: restrictImports({
      regex: '.',
      message:
        'The app receives a copy of this file, so it must import nothing.',
    }),
  },
  {
    files: ['src/api/routes/*.ts'],
    rules: restrictImports(createLayerImportPattern('api'), {
      regex: '[rR]epository\\.js$',
      message: 'A route calls a service, not a repository.',
    }),
  },
);
