import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {onTestFinished} from 'vitest';

/** Returns the path of a file that exists until the current test ends. */
export function writeTemporaryFile(contents: string): string {
  const directory = mkdtempSync(join(tmpdir(), 'lintel-test-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const filePath = join(directory, 'file');
  writeFileSync(filePath, contents);
  return filePath;
}
