import {
  checkAndroidPermissions,
  checkDeploymentTargets,
  checkEntitlements,
  checkSceneDelegate,
  checkUsageDescriptions,
} from '../../scripts/nativeProjectRules';

describe('checkAndroidPermissions', () => {
  const element =
    '<uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM"';

  it("reports a library's permission that is not allowed", () => {
    expect(checkAndroidPermissions('', [`${element} />`])).toEqual([
      expect.stringContaining('SCHEDULE_EXACT_ALARM'),
    ]);
  });

  it('accepts a permission that the app removes', () => {
    expect(
      checkAndroidPermissions(`${element}\n tools:node="remove" />`, [
        `${element} />`,
      ]),
    ).toEqual([]);
  });
});

it('reports a class without its usage description', () => {
  expect(checkUsageDescriptions('', ['[CLLocationManager new]'])).toEqual([
    expect.stringContaining('NSLocationWhenInUseUsageDescription'),
  ]);
});

it.each([
  ['s.platforms = { :ios => "9.0" }', 1],
  ["s.platform = :ios, '12.4'", 1],
  ["s.ios.deployment_target = '15.1'", 0],
])(
  'counts the violations of %s as %i when the Podfile raises no target',
  (podspec, expected) => {
    expect(checkDeploymentTargets('', [podspec])).toHaveLength(expected);
  },
);

describe('checkSceneDelegate', () => {
  const infoPlist =
    '<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).Scene</string>';
  const xcodeProject = 'A1 /* Scene.swift in Sources */,';
  const sources = {
    'Scene.swift': 'class Scene: UIResponder { UIWindow(windowScene: scene) }',
  };

  it('accepts a compiled delegate that creates the window', () => {
    expect(checkSceneDelegate(infoPlist, xcodeProject, sources)).toEqual([]);
  });

  it('reports a missing manifest', () => {
    expect(checkSceneDelegate('', xcodeProject, sources)).toHaveLength(1);
  });

  it('reports a delegate that the project does not compile', () => {
    expect(checkSceneDelegate(infoPlist, '', sources)).toHaveLength(1);
  });
});

it('reports a missing entitlement and a configuration without the file', () => {
  expect(
    checkEntitlements('INFOPLIST_FILE = Lintel/Info.plist;', ''),
  ).toHaveLength(2);
});
