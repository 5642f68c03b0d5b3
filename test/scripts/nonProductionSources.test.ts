import {findNonProductionSources} from '../../scripts/nonProductionSources';

const PROJECT_ROOT = '/home/dev/lintel';

it.each(['dev/index.tsx', 'test/fakes/storage.ts', 'server/src/app.ts'])(
  'reports %s',
  relativePath => {
    const sourcePaths = [`${PROJECT_ROOT}/${relativePath}`];

    const result = findNonProductionSources(sourcePaths, PROJECT_ROOT);

    expect(result).toEqual([relativePath]);
  },
);

it('accepts app code and packages that have a directory of the same name', () => {
  const sourcePaths = [
    '__prelude__',
    `${PROJECT_ROOT}/src/stores/servers.ts`,
    `${PROJECT_ROOT}/node_modules/example/dev/index.js`,
  ];

  const result = findNonProductionSources(sourcePaths, PROJECT_ROOT);

  expect(result).toEqual([]);
});
