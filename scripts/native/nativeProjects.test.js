const {execFileSync} = require('node:child_process');
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const packageJson = require('../../package.json');

const ROOT = path.join(__dirname, '../..');
const readFile = name => readFileSync(path.join(ROOT, name), 'utf8');
const findAll = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

function getLinkedLibraries(platform) {
  const output = execFileSync(
    path.join(ROOT, 'node_modules/.bin/expo-modules-autolinking'),
    ['react-native-config', '--json', '--platform', platform],
    {cwd: ROOT, encoding: 'utf8'},
  );
  return JSON.parse(output).dependencies;
}

describe('Android', () => {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  const getPermissions = text =>
    findAll(text, /<uses-permission\s+android:name="([^"]+)"/g);

  test('every permission that a library declares is kept or removed on purpose', () => {
    const libraryPermissions = Object.values(getLinkedLibraries('android'))
      .map(({platforms}) =>
        path.join(platforms.android.sourceDir, 'src/main/AndroidManifest.xml'),
      )
      .filter(existsSync)
      .flatMap(manifestPath =>
        getPermissions(readFileSync(manifestPath, 'utf8')),
      );

    expect(libraryPermissions).not.toEqual([]);
    expect(getPermissions(manifest)).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  test('the camera permission is removed, because the picker fails with it', () => {
    expect(manifest).toContain('permission.CAMERA" tools:node="remove"');
  });

  test('every signing value comes from the environment', () => {
    const script = readFile('android/app/build.gradle');

    expect(script).not.toContain('signingConfigs.debug');
    expect(findAll(script, /(?:Password|keyAlias) =? ?([\w.'"]+)/g)).toEqual(
      Array(3).fill('System.getenv'),
    );
  });

  test('app links cover the event path only, so receipts open in the browser', () => {
    expect(findAll(manifest, /android:pathPrefix="([^"]+)"/g)).toEqual(['/e/']);
  });
});

describe('iOS', () => {
  const infoPlist = readFile('ios/PodeIr/Info.plist');

  test.each(['en', 'pt-BR'])(
    'every usage description has its %s text',
    language => {
      const strings = readFile(
        `ios/PodeIr/${language}.lproj/InfoPlist.strings`,
      );

      expect(findAll(strings, /^"(\w+)" = ".+";$/gm).sort()).toEqual(
        findAll(infoPlist, /<key>(\w+UsageDescription)</g),
      );
    },
  );

  test('the scene delegate is a class that Expo supplies', () => {
    const [className] = findAll(
      infoPlist,
      /UISceneDelegateClassName<\/key>\s*<string>(\w+)/g,
    );

    expect(
      readFile('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    ).toContain(`@objc(${className})`);
  });

  test('no interface style is forced, so the theme can follow the device', () => {
    expect(infoPlist).not.toContain('UIUserInterfaceStyle');
  });

  test("both configurations have package.json's version", () => {
    const project = readFile('ios/PodeIr.xcodeproj/project.pbxproj');

    expect(findAll(project, /MARKETING_VERSION = (.+);/g)).toEqual([
      packageJson.version,
      packageJson.version,
    ]);
  });

  test("Crashlytics' build phase is linked only with Firebase settings", () => {
    const hasSettings = existsSync(
      path.join(ROOT, 'ios/GoogleService-Info.plist'),
    );

    const {platforms} =
      getLinkedLibraries('ios')['@react-native-firebase/crashlytics'];

    expect(platforms.ios.scriptPhases).toHaveLength(hasSettings ? 1 : 0);
  });
});
