import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { prebuildProjects } from './project';

const directory = prebuildProjects();
const infoPlist = plist.parse(readFileSync(join(directory, 'ios/Lovage/Info.plist'), 'utf8'));
let manifest;

before(async () => {
  const path = join(directory, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
});

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

test('Android asks only for permissions that the app uses', () => {
  assert.deepEqual(listPermissions({ isRemoved: false }), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test("Android removes the unused permissions that libraries' manifests add", () => {
  assert.deepEqual(listPermissions({ isRemoved: true }), [
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android keeps the journal out of backups', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS asks only for permissions that the app uses', () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    [
      'NSCameraUsageDescription',
      // The development client's. Its build phase strips the key from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ],
  );
});

test('acceptance 11: iOS allows audio in the background', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
});

test('acceptance 11: Android has a media playback service', () => {
  const serviceTypes = manifest.application[0].service.map(
    ({ $ }) => $['android:foregroundServiceType'],
  );

  assert.deepEqual(serviceTypes, ['mediaPlayback']);
});

test("Gradle finds Notifee's library from the app's project directory", () => {
  const properties = readFileSync(join(directory, 'android/gradle.properties'), 'utf8');
  const [{ url }] = JSON.parse(properties.match(/^android\.extraMavenRepos=(.*)$/m)[1]);

  assert.ok(existsSync(join(directory, 'android/app', url, 'app/notifee/core/maven-metadata.xml')));
});

test("Android has the resource that is the reminders' small icon", () => {
  const names = readdirSync(join(directory, 'android/app/src/main/res/mipmap-xxhdpi'));

  assert.ok(names.includes('ic_launcher_monochrome.webp'));
});
