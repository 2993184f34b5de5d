// Runs `expo prebuild` on a temporary copy of the project and checks the native projects.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '../src/i18n/languages';
import { CHECK_ENVIRONMENT, runExpo } from './runExpo';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const LINK_HOST = new URL(CHECK_ENVIRONMENT.EXPO_PUBLIC_API_URL).hostname;
const copyDirectory = mkdtempSync(path.join(os.tmpdir(), 'sandglass-prebuild-'));

const resolveOutput = (filePath: string) => path.join(copyDirectory, filePath);
const readOutput = (filePath: string) => readFileSync(resolveOutput(filePath), 'utf8');
const readPlist = (name: string) =>
  plist.parse(readOutput(`ios/Sandglass/${name}`)) as Record<string, unknown>;
const readManifest = () =>
  AndroidConfig.Manifest.readAndroidManifestAsync(
    resolveOutput('android/app/src/main/AndroidManifest.xml'),
  );

async function listAndroidPermissions(isRemoved: boolean): Promise<string[]> {
  const { manifest } = await readManifest();
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

async function listIntentFilters() {
  return AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest())['intent-filter'] ?? [];
}

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), resolveOutput(name), { recursive: true });
  }
  const modulesDirectory = path.resolve(PROJECT_DIRECTORY, '../../node_modules');
  symlinkSync(modulesDirectory, resolveOutput('node_modules'), 'junction');
  runExpo(copyDirectory, ['prebuild', '--no-install']);
});

after(() => rmSync(copyDirectory, { recursive: true }));

void describe('the Android project', () => {
  void it('declares only the permissions that the app uses', async () => {
    assert.deepEqual(await listAndroidPermissions(false), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  void it('removes the storage and overlay permissions that libraries add', async () => {
    assert.deepEqual(await listAndroidPermissions(true), [
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  void it('has the configured application id', () => {
    const expectedLine = `applicationId '${CHECK_ENVIRONMENT.APP_IDENTIFIER}'`;
    assert.ok(readOutput('android/app/build.gradle').includes(expectedLine));
  });

  void it('opens the sandglass scheme', async () => {
    const data = (await listIntentFilters()).flatMap((filter) => filter.data ?? []);
    assert.ok(data.some(({ $ }) => $['android:scheme'] === 'sandglass'));
  });

  void it('verifies the three https links of the server', async () => {
    const filter = (await listIntentFilters()).find(({ $ }) => $?.['android:autoVerify']);
    const origin = { 'android:scheme': 'https', 'android:host': LINK_HOST };
    assert.deepEqual(
      filter?.data?.map(({ $ }) => ({ ...$ })),
      [
        { ...origin, 'android:path': '/sign-in' },
        { ...origin, 'android:path': '/setup' },
        { ...origin, 'android:pathPrefix': '/plan/' },
      ],
    );
  });

  void it('has the map key', async () => {
    const mapKey = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      await readManifest(),
      'com.google.android.geo.API_KEY',
    );
    assert.equal(mapKey, CHECK_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY);
  });

  void it('offers each language in the system settings', () => {
    const config = readOutput('android/app/src/main/res/xml/locales_config.xml');
    assert.deepEqual(config.match(/(?<=android:name=")\w+/g), LANGUAGES);
  });

  void it('has the monochrome icon, the notification icon and the dark splash image', () => {
    const missingFiles = [
      'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
      'drawable-xxxhdpi/notification_icon.png',
      'drawable-night-xxxhdpi/splashscreen_logo.png',
    ].filter((name) => !existsSync(resolveOutput(`android/app/src/main/res/${name}`)));
    assert.deepEqual(missingFiles, []);
  });
});

void describe('the iOS project', () => {
  void it('explains only the permissions that the app uses', () => {
    const keys = Object.keys(readPlist('Info.plist')).filter((key) => key.includes('Usage'));
    // expo-dev-client adds the local network entry, and strips it from a release build.
    assert.deepEqual(keys, [
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  void it('has a different location text for each language', () => {
    const texts = LANGUAGES.map((language) =>
      readOutput(`ios/Sandglass/Supporting/${language}.lproj/InfoPlist.strings`),
    );
    texts.forEach((text) => assert.match(text, /NSLocationWhenInUseUsageDescription = ".+";/));
    assert.equal(new Set(texts).size, LANGUAGES.length);
  });

  void it('offers each language in the system settings', () => {
    assert.deepEqual(readPlist('Info.plist').CFBundleLocalizations, LANGUAGES);
  });

  void it('runs only the refresh task in the background', () => {
    assert.deepEqual(readPlist('Info.plist').UIBackgroundModes, ['fetch', 'processing']);
  });

  void it('opens the sandglass scheme', () => {
    const urlTypes = readPlist('Info.plist').CFBundleURLTypes as { CFBundleURLSchemes: string[] }[];
    assert.ok(urlTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes('sandglass')));
  });

  void it('is associated with the host of the server', () => {
    const domains = readPlist('Sandglass.entitlements')['com.apple.developer.associated-domains'];
    assert.deepEqual(domains, [`applinks:${LINK_HOST}`]);
  });

  void it('may send time-sensitive notifications', () => {
    const entitlements = readPlist('Sandglass.entitlements');
    assert.equal(entitlements['com.apple.developer.usernotifications.time-sensitive'], true);
  });

  void it('has the map key and the Google Maps pod', () => {
    assert.equal(readPlist('Info.plist').GMSApiKey, CHECK_ENVIRONMENT.GOOGLE_MAPS_IOS_API_KEY);
    assert.match(readOutput('ios/Podfile'), /pod 'react-native-maps\/Google'/);
  });
});
