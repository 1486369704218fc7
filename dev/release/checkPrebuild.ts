/** Generates the native projects in a temporary copy and fails on an unexpected permission. */
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { runExpo } from '../expo';
import { ROOT_DIRECTORY } from '../processes';

const PROJECT_PATHS = [
  'app.config.ts',
  'assets',
  'firebase.config.js',
  'package.json',
  'react-native.config.js',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'WAKE_LOCK',
];
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
// expo-dev-client adds this key, and a build phase that removes it from a release.
const DEVELOPMENT_IOS_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listMatches(filePath: string, pattern: RegExp): string[] {
  return readFileSync(filePath, 'utf8').match(pattern) ?? [];
}

/** Gradle merges the libraries' permissions into the app's, except those that the app removes. */
function checkAndroidPermissions(projectDirectory: string): void {
  const libraryManifests = Object.keys(dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  const elements = [
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    ...libraryManifests,
  ].flatMap((manifestPath) => listMatches(manifestPath, /<uses-permission[^>]+>/g));
  const getName = (element: string): string | undefined => element.match(/name="[^"]*?(\w+)"/)?.[1];
  const removedNames = elements.filter((element) => element.includes('node="remove"')).map(getName);
  const names = new Set(elements.map(getName).filter((name) => !removedNames.includes(name)));
  assert.deepEqual([...names].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

function checkIosUsageTexts(projectDirectory: string): void {
  for (const fileName of [
    'Info.plist',
    'Supporting/en.lproj/InfoPlist.strings',
    'Supporting/ja.lproj/InfoPlist.strings',
  ]) {
    const keys = listMatches(
      path.join(projectDirectory, 'ios/Sekimap', fileName),
      /NS\w+UsageDescription/g,
    );
    const releaseKeys = keys.filter((key) => key !== DEVELOPMENT_IOS_USAGE_KEY);
    assert.deepEqual({ [fileName]: releaseKeys.sort() }, { [fileName]: EXPECTED_IOS_USAGE_KEYS });
  }
}

async function checkPrebuild(): Promise<void> {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'sekimap-prebuild-'));
  try {
    for (const name of PROJECT_PATHS) {
      await cp(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
        recursive: true,
      });
    }
    await symlink(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    await runExpo(['prebuild', '--no-install'], projectDirectory);
    checkAndroidPermissions(projectDirectory);
    checkIosUsageTexts(projectDirectory);
    console.log('The native projects request only the expected permissions.');
  } finally {
    await rm(projectDirectory, { recursive: true, force: true });
  }
}

void checkPrebuild();
