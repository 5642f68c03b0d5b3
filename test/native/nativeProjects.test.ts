import fs from 'node:fs';
import path from 'node:path';
import {version} from '../../package.json';
import {LANGUAGES} from '../../src/domain/languages';
import {fonts} from '../../src/theme';

// No build runs in CI, so these tests hold the native projects in step with the JavaScript side.

function resolvePath(relativePath: string): string {
  return path.join(__dirname, '../..', relativePath);
}

function findMatches(relativePath: string, pattern: RegExp): string[] {
  const content = fs.readFileSync(resolvePath(relativePath), 'utf8');
  return [...content.matchAll(pattern)].map(([, match = '']) => match).sort();
}

it('both projects have the version of package.json', () => {
  const versions = [
    ...findMatches('android/app/build.gradle', /versionName "(.+)"/g),
    ...findMatches(
      'ios/Lintel.xcodeproj/project.pbxproj',
      /MARKETING_VERSION = (.+);/g,
    ),
  ];

  expect(versions).toEqual([version, version, version]);
});

it("both projects link each of the theme's fonts", () => {
  const expected = Object.values(fonts)
    .map(font => `${font}.ttf`)
    .sort();

  expect(
    fs.readdirSync(resolvePath('android/app/src/main/assets/fonts')).sort(),
  ).toEqual(expected);
  expect(findMatches('ios/Lintel/Info.plist', /<string>(.+\.ttf)</g)).toEqual(
    expected,
  );
});

it('Android declares each language', () => {
  const languages = findMatches(
    'android/app/src/main/res/xml/locale_config.xml',
    /<locale android:name="(.+)"/g,
  );

  expect(languages).toEqual([...LANGUAGES].sort());
});

it.each(LANGUAGES)('iOS has each usage description in %s', language => {
  const expected = findMatches(
    'ios/Lintel/Info.plist',
    /<key>(\w+UsageDescription)</g,
  );

  const keys = findMatches(
    `ios/Lintel/${language}.lproj/InfoPlist.strings`,
    /^"(\w+)" = ".+";$/gm,
  );

  expect(keys).toEqual(expected);
});
