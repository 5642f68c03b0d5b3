/**
 * A child process starts three times faster from JavaScript than through tsx, so the tests'
 * child processes run from a compiled copy of src/.
 */
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {build} from 'esbuild';
import type {Plugin} from 'vitest/config';
import type {TestProject} from 'vitest/node';

const SOURCE_DIRECTORY = fileURLToPath(new URL('../../src/', import.meta.url));
/** A sibling of src/, like dist/, so that relative paths such as ../migrations hold. */
const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../build/', import.meta.url),
);

async function compileSources(): Promise<void> {
  await build({
    entryPoints: [path.join(SOURCE_DIRECTORY, '**/*.ts')],
    outbase: SOURCE_DIRECTORY,
    outdir: OUTPUT_DIRECTORY,
    target: 'es2023',
  });
}

export async function setup(project: TestProject): Promise<void> {
  await compileSources();
  project.onTestsRerun(compileSources);
}

/** Gives each module of src/ the `import.meta.url` of its compiled copy, from which it locates a child process's entry. */
export const compiledUrlPlugin: Plugin = {
  name: 'compiled-url',
  enforce: 'pre',
  transform(code, id) {
    if (!id.startsWith(SOURCE_DIRECTORY) || !code.includes('import.meta.url')) {
      return;
    }
    const compiledUrl = pathToFileURL(
      path.join(
        OUTPUT_DIRECTORY,
        path.relative(SOURCE_DIRECTORY, id).replace(/ts$/, 'js'),
      ),
    );
    // No line moves, so the source map stays valid.
    return {
      code: code.replaceAll('import.meta.url', JSON.stringify(compiledUrl)),
      map: null,
    };
  },
};
