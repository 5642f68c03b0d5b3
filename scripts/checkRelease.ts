/** Runs the parts of a release build that need no platform SDK. Output goes to build/release/. */
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {dependencies} from '../package.json';
import {checkNativeProjects} from './checkNativeProjects';
import {findNonProductionSources} from './nonProductionSources';

const MAX_BYTECODE_BYTES = 7_500_000;
const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

type AutolinkingConfig = {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
};

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PACKAGES_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'release');
const REACT_NATIVE_CLI = path.join(PACKAGES_DIRECTORY, 'react-native/cli.js');
const HERMES_COMPILER = path.join(
  PACKAGES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

async function runCommand(executable: string, args: string[]): Promise<string> {
  const {stdout, stderr} = await promisify(execFile)(executable, args, {
    cwd: PROJECT_ROOT,
  });
  process.stderr.write(stderr);
  return stdout;
}

function hasNativeCode(packageName: string): boolean {
  return fs.existsSync(path.join(PACKAGES_DIRECTORY, packageName, 'android'));
}

async function checkAutolinking(packageNames: string[]) {
  const config: AutolinkingConfig = JSON.parse(
    await runCommand(process.execPath, [REACT_NATIVE_CLI, 'config']),
  );
  for (const packageName of packageNames) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[packageName]?.platforms[platform],
        `${packageName} is not autolinked for ${platform}`,
      );
    }
  }
  console.log(`autolinking: ${packageNames.length} native packages`);
}

async function checkCodegen() {
  await runCommand(process.execPath, [
    path.join(
      PACKAGES_DIRECTORY,
      'react-native/scripts/generate-codegen-artifacts.js',
    ),
    `--path=${PROJECT_ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
  console.log('codegen: succeeded');
}

async function checkBundle(platform: Platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  // The flags of both commands are those that the Gradle plugin passes for Hermes.
  await runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  await runCommand(HERMES_COMPILER, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourceMap: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  const nonProductionSources = findNonProductionSources(
    sourceMap.sources,
    PROJECT_ROOT,
  );
  assert(
    nonProductionSources.length === 0,
    `The ${platform} bundle contains ${nonProductionSources.join(', ')}`,
  );

  const byteCount = fs.statSync(bytecodePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode has ${byteCount} bytes; MAX_BYTECODE_BYTES is ${MAX_BYTECODE_BYTES}`,
  );
}

async function checkRelease() {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  const nativePackageNames = Object.keys(dependencies).filter(hasNativeCode);
  checkNativeProjects(
    PROJECT_ROOT,
    nativePackageNames.map(name => path.join(PACKAGES_DIRECTORY, name)),
  );
  await checkAutolinking(nativePackageNames);
  await checkCodegen();
  await Promise.all(PLATFORMS.map(checkBundle));
}

checkRelease().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
