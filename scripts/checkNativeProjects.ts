import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {XMLValidator} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';
import {
  checkAndroidPermissions,
  checkDeploymentTargets,
  checkEntitlements,
  checkSceneDelegate,
  checkUsageDescriptions,
} from './nativeProjectRules';

const MANIFEST_NAME = 'AndroidManifest.xml';
/** Its handlers are compiled only when `setup_permissions` in the Podfile names them. */
const PERMISSION_HANDLER_PATTERN = /\/RNPermissionHandler(?!Camera)/;

function listFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(file => pattern.test(file))
    .map(file => path.join(directory, file));
}

function readText(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

function readLibraryManifest(filePath: string): string {
  if (!filePath.endsWith('.aar')) {
    return readText(filePath);
  }
  const manifest = unzipSync(fs.readFileSync(filePath))[MANIFEST_NAME];
  assert(manifest, `${filePath} has no ${MANIFEST_NAME}`);
  return strFromU8(manifest);
}

function checkXmlSyntax(filePath: string): string[] {
  const result = XMLValidator.validate(readText(filePath));
  return result === true
    ? []
    : [`${filePath}:${result.err.line}: ${result.err.msg}`];
}

export function checkNativeProjects(
  projectRoot: string,
  libraryDirectories: string[],
): void {
  const resolvePath = (file: string) => path.join(projectRoot, file);
  const listLibraryFiles = (pattern: RegExp) =>
    libraryDirectories.flatMap(directory => listFiles(directory, pattern));
  const infoPlist = readText(resolvePath('ios/Lintel/Info.plist'));
  const xcodeProject = readText(
    resolvePath('ios/Lintel.xcodeproj/project.pbxproj'),
  );
  const swiftSources = listFiles(resolvePath('ios/Lintel'), /\.swift$/).map(
    file => [path.basename(file), readText(file)],
  );

  const violations = [
    ...[
      ...listFiles(resolvePath('android/app/src'), /\.xml$/),
      ...listFiles(
        resolvePath('ios/Lintel'),
        /\.(plist|entitlements|storyboard|xcprivacy)$/,
      ),
    ].flatMap(checkXmlSyntax),
    ...checkAndroidPermissions(
      readText(resolvePath(`android/app/src/main/${MANIFEST_NAME}`)),
      listLibraryFiles(
        /^android\/(src\/main\/AndroidManifest\w*\.xml|libs\/.*\.aar)$/,
      ).map(readLibraryManifest),
    ),
    ...checkUsageDescriptions(
      infoPlist,
      listLibraryFiles(/^(?!node_modules|example).*\.(m|mm|swift)$/)
        .filter(file => !PERMISSION_HANDLER_PATTERN.test(file))
        .map(readText),
    ),
    ...checkDeploymentTargets(
      readText(resolvePath('ios/Podfile')),
      listLibraryFiles(/^[^/]+\.podspec$/).map(readText),
    ),
    ...checkSceneDelegate(
      infoPlist,
      xcodeProject,
      Object.fromEntries(swiftSources),
    ),
    ...checkEntitlements(
      xcodeProject,
      readText(resolvePath('ios/Lintel/Lintel.entitlements')),
    ),
  ];
  assert(violations.length === 0, violations.join('\n'));
  console.log('native projects: consistent with the libraries');
}
