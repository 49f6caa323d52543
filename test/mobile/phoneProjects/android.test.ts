import { XMLParser } from 'fast-xml-parser';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../../mobile/package.json';
import { MOBILE_DIRECTORY, readProjectFile } from './projectFiles';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

function readXml(relativePath) {
  return xmlParser.parse(readProjectFile(relativePath));
}

const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');

test('the app requests only the permissions that it uses', () => {
  const requestedNames = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));

  expect(requestedNames).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("each permission in an npm package's manifest is either requested or removed", () => {
  const libraryPermissionNames = Object.keys(dependencies)
    .map(name => `../node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath =>
      existsSync(path.join(MOBILE_DIRECTORY, manifestPath)),
    )
    .flatMap(
      manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? [],
    )
    .map(permission => permission.name);

  expect(libraryPermissionNames).not.toHaveLength(0);
  expect(
    manifest['uses-permission'].map(permission => permission.name),
  ).toEqual(expect.arrayContaining(libraryPermissionNames));
});

test('a release build allows no cleartext traffic', () => {
  expect(manifest.application.usesCleartextTraffic).toBe('false');
});

test('backups are disabled', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes the app data',
  transferType => {
    const rules = readXml(
      'android/app/src/main/res/xml/data_extraction_rules.xml',
    );

    const exclusions = rules['data-extraction-rules'][transferType].exclude;
    expect(exclusions.map(exclusion => exclusion.domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('the only signing configuration in use is the uncommitted release one', () => {
  const assignments = readProjectFile('android/app/build.gradle').match(
    /signingConfig\b.*/g,
  );

  expect(assignments).toEqual([
    'signingConfig = signingConfigs.findByName("release")',
  ]);
});
