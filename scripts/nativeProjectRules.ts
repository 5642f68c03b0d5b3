/** Rules that hold android/ and ios/ in step with the native libraries. Each returns its violations. */

/** A permission that a library adds, and that is not listed here, needs a review before it ships. */
const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WAKE_LOCK',
];

/** The App Store rejects a binary that refers to a class without its usage description, even if no call runs. */
const USAGE_KEY_BY_CLASS = {
  AVCaptureDevice: 'NSCameraUsageDescription',
  CBCentralManager: 'NSBluetoothAlwaysUsageDescription',
  CLLocationManager: 'NSLocationWhenInUseUsageDescription',
  CNContactStore: 'NSContactsUsageDescription',
  LAContext: 'NSFaceIDUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
};

const MIN_IOS_VERSION = 15;

function listPermissions(manifest: string) {
  return [...manifest.matchAll(/<uses-permission\b[^>]*>/g)].map(
    ([element]) => ({
      name:
        /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1] ??
        element,
      isRemoved: element.includes('tools:node="remove"'),
    }),
  );
}

export function checkAndroidPermissions(
  appManifest: string,
  libraryManifests: string[],
): string[] {
  const permissions = [appManifest, ...libraryManifests].flatMap(
    listPermissions,
  );
  const removedNames = listPermissions(appManifest)
    .filter(({isRemoved}) => isRemoved)
    .map(({name}) => name);
  return [...new Set(permissions.map(({name}) => name))]
    .filter(
      name =>
        !removedNames.includes(name) &&
        !ALLOWED_ANDROID_PERMISSIONS.includes(name),
    )
    .map(
      name =>
        `${name} is neither removed in AndroidManifest.xml nor in ALLOWED_ANDROID_PERMISSIONS`,
    );
}

export function checkUsageDescriptions(
  infoPlist: string,
  librarySources: string[],
): string[] {
  return Object.entries(USAGE_KEY_BY_CLASS)
    .filter(
      ([className, key]) =>
        librarySources.some(source => source.includes(className)) &&
        !infoPlist.includes(`<key>${key}</key>`),
    )
    .map(
      ([className, key]) =>
        `A library refers to ${className}, and Info.plist lacks ${key}`,
    );
}

export function checkDeploymentTargets(
  podfile: string,
  podspecs: string[],
): string[] {
  const hasOldTarget = podspecs.some(podspec => {
    const version = /ios\b[^\n\d]*["'](\d+)/.exec(podspec)?.[1];
    return version !== undefined && Number(version) < MIN_IOS_VERSION;
  });
  return hasOldTarget &&
    !/^\s+raise_deployment_targets\(installer\)/m.test(podfile)
    ? [
        `A pod declares an iOS version below ${MIN_IOS_VERSION}, and post_install does not call raise_deployment_targets`,
      ]
    : [];
}

/** `sourcesByFileName` holds the app's Swift files. */
export function checkSceneDelegate(
  infoPlist: string,
  xcodeProject: string,
  sourcesByFileName: Record<string, string>,
): string[] {
  const className =
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(
      infoPlist,
    )?.[1];
  if (!className) {
    return ['Info.plist has no UISceneDelegateClassName'];
  }
  const isCompiled = Object.entries(sourcesByFileName).some(
    ([fileName, source]) =>
      source.includes(`class ${className}:`) &&
      source.includes('UIWindow(windowScene:') &&
      xcodeProject.includes(`/* ${fileName} in Sources */,`),
  );
  return isCompiled
    ? []
    : [`No compiled class ${className} creates a window from its scene`];
}

/** `entitlements` is the content of Lintel.entitlements. */
export function checkEntitlements(
  xcodeProject: string,
  entitlements: string,
): string[] {
  const key = 'com.apple.developer.usernotifications.time-sensitive';
  const configurationCount = xcodeProject.split('INFOPLIST_FILE =').length - 1;
  const signedCount =
    xcodeProject.split('CODE_SIGN_ENTITLEMENTS = Lintel/Lintel.entitlements;')
      .length - 1;
  return [
    ...(entitlements.includes(`<key>${key}</key>`)
      ? []
      : [`Lintel.entitlements lacks ${key}`]),
    ...(signedCount === configurationCount
      ? []
      : ['A build configuration lacks CODE_SIGN_ENTITLEMENTS']),
  ];
}
