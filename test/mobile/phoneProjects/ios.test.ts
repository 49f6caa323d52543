import {
  APP_LOCALES,
  resolveAppLocale,
} from '@homefolk/contract/rules/locales';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { dependencies, version } from '../../../mobile/package.json';
import { MOBILE_DIRECTORY, readProjectFile } from './projectFiles';

const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');
const info = plist.parse(readProjectFile('ios/Homefolk/Info.plist'));
const usageKeys = Object.keys(info).filter(key =>
  key.endsWith('UsageDescription'),
);
const project = xcode
  .project(path.join(IOS_DIRECTORY, 'Homefolk.xcodeproj/project.pbxproj'))
  .parseSync();
const referencedPaths = Object.values(project.pbxFileReferenceSection())
  .flatMap(reference => reference.path?.replaceAll('"', '') ?? [])
  .filter(filePath => filePath.startsWith('Homefolk/'));

test('the app declares only the permissions that it uses', () => {
  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('location is approximate by default', () => {
  expect(info.NSLocationDefaultAccuracyReduced).toBe(true);
});

test('a release build allows no cleartext traffic', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
  });
});

test("the declared languages are the app's languages", () => {
  expect(info.CFBundleLocalizations.map(resolveAppLocale)).toEqual(APP_LOCALES);
});

test.each(info.CFBundleLocalizations)(
  'the project has each permission reason in %s',
  language => {
    const stringsPath = `Homefolk/${language}.lproj/InfoPlist.strings`;

    const entries = readProjectFile(`ios/${stringsPath}`).matchAll(
      /^"(\w+)" = "[^"]+";$/gm,
    );

    expect(Array.from(entries, ([, key]) => key)).toEqual(usageKeys);
    expect(referencedPaths).toContain(stringsPath);
  },
);

test('each app file that the project references exists', () => {
  const missingPaths = referencedPaths.filter(
    filePath => !existsSync(path.join(IOS_DIRECTORY, filePath)),
  );

  expect(missingPaths).toEqual([]);
});

test('a release build has the Apple sign-in entitlement', () => {
  const entitlementsPath = project.getBuildProperty(
    'CODE_SIGN_ENTITLEMENTS',
    'Release',
  );

  expect(plist.parse(readProjectFile(`ios/${entitlementsPath}`))).toEqual({
    'com.apple.developer.applesignin': ['Default'],
  });
});

test('the privacy manifest declares no tracking', () => {
  const privacyManifest = plist.parse(
    readProjectFile('ios/Homefolk/PrivacyInfo.xcprivacy'),
  );

  expect(privacyManifest.NSPrivacyTracking).toBe(false);
});

test('the version matches mobile/package.json, from which Android reads it', () => {
  expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
    version,
  );
});

test.each(readdirSync(path.join(IOS_DIRECTORY, 'patches')))(
  '%s patches the installed version',
  fileName => {
    const nameParts = path.basename(fileName, '.patch').split('+');

    expect(dependencies[nameParts.slice(0, -1).join('/')]).toBe(
      nameParts.at(-1),
    );
  },
);
