import path from 'node:path';

const NON_PRODUCTION_DIRECTORIES = ['dev', 'test', 'server'];

/** Returns the entries of a source map's `sources` that must not ship, relative to `projectRoot`. */
export function findNonProductionSources(
  sourcePaths: string[],
  projectRoot: string,
): string[] {
  return sourcePaths
    .map(sourcePath =>
      path.relative(projectRoot, path.resolve(projectRoot, sourcePath)),
    )
    .filter(relativePath =>
      NON_PRODUCTION_DIRECTORIES.some(directory =>
        relativePath.startsWith(directory + path.sep),
      ),
    );
}
