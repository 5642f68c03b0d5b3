/** Copies the server's dependency-free rules into the app, whose bundle must not import server/. */
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const SOURCE_PATH = 'server/src/sharedRules';
const sourceDirectory = path.join(__dirname, '..', SOURCE_PATH);
const outputDirectory = path.join(__dirname, '../src/generated');

rmSync(outputDirectory, {recursive: true, force: true});
mkdirSync(outputDirectory);
for (const fileName of readdirSync(sourceDirectory)) {
  writeFileSync(
    path.join(outputDirectory, fileName),
    `// Generated from ${SOURCE_PATH}/${fileName} by "npm run generate". Do not edit.\n\n` +
      readFileSync(path.join(sourceDirectory, fileName), 'utf8'),
  );
}
