import { spawnSync } from 'node:child_process';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MOBILE_DIRECTORY, readProjectFile } from './projectFiles';

const HTTPS_SETTING = 'SERVER_URL=https://homefolk.test';
const HTTP_SETTING = 'SERVER_URL=http://localhost:3000';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'homefolk-ios-'));
  ['bin', 'ios', 'Homefolk.app'].forEach(name =>
    mkdirSync(path.join(directory, name)),
  );
  // Stands in for macOS's plutil, and prints each edit.
  writeFileSync(path.join(directory, 'bin/plutil'), '#!/bin/sh\necho "$@"', {
    mode: 0o755,
  });
});

afterEach(() => rmSync(directory, { recursive: true }));

function runBuildPhase(configuration, settingLines) {
  writeFileSync(
    path.join(directory, '.env'),
    [readProjectFile('.env.example'), ...settingLines].join('\n'),
  );
  return spawnSync(
    path.join(MOBILE_DIRECTORY, 'ios/scripts/apply-settings.sh'),
    {
      encoding: 'utf8',
      env: {
        PATH: `${directory}/bin:${process.env.PATH}`,
        CONFIGURATION: configuration,
        PROJECT_DIR: path.join(directory, 'ios'),
        TARGET_BUILD_DIR: directory,
        INFOPLIST_PATH: 'Homefolk.app/Info.plist',
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Homefolk.app',
      },
    },
  );
}

test('a release build needs no setting except SERVER_URL', () => {
  expect(runBuildPhase('Release', [HTTPS_SETTING])).toMatchObject({
    status: 0,
    stderr: '',
  });
});

test('a release build fails with an HTTP SERVER_URL', () => {
  expect(runBuildPhase('Release', [HTTP_SETTING])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('must start with https://'),
  });
});

test('only a debug build allows local HTTP', () => {
  expect(runBuildPhase('Debug', [HTTP_SETTING]).stdout).toContain(
    'NSAllowsLocalNetworking',
  );
  expect(runBuildPhase('Release', [HTTPS_SETTING]).stdout).not.toContain(
    'NSAllowsLocalNetworking',
  );
});

test("Google's URL scheme is derived from the client id", () => {
  const { stdout } = runBuildPhase('Release', [
    HTTPS_SETTING,
    'GOOGLE_IOS_CLIENT_ID=123-abc.apps.googleusercontent.com',
  ]);

  expect(stdout).toContain(
    '["homefolk", "com.googleusercontent.apps.123-abc"]',
  );
});

test('the Firebase file is copied into the app', () => {
  writeFileSync(path.join(directory, 'ios/GoogleService-Info.plist'), '');

  runBuildPhase('Release', [HTTPS_SETTING]);

  expect(readdirSync(path.join(directory, 'Homefolk.app'))).toEqual([
    'GoogleService-Info.plist',
  ]);
});
