import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const APP = join(import.meta.dirname, '../apps/mobile');
const BUILD_SETTINGS = {
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://guide.example.com',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
};

let project: string;
const read = (path: string) => readFileSync(join(project, path), 'utf8');

test.describe.configure({ mode: 'serial' });

test.beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'winery-guide-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join(APP, name), join(project, name), { recursive: true });
  symlinkSync(join(APP, 'node_modules'), join(project, 'node_modules'));
  execFileSync(join(APP, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, ...BUILD_SETTINGS },
  });
});

test.afterAll(() => rmSync(project, { recursive: true, force: true }));

test('the Android project asks only for what the app uses, refuses cleartext, and has its key and links', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)];
  expect(asked.filter(([, , rest]) => !rest.includes('tools:node="remove"')).map(([, name]) => name)).toEqual(
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
    ],
  );
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(manifest).toContain(
    'android:name="com.google.android.geo.API_KEY" android:value="android-maps-key"',
  );
  expect(manifest).toContain('android:scheme="wineryguide"');
  for (const path of ['/wineries', '/trails', '/day'])
    expect(manifest).toContain(`android:host="guide.example.com" android:pathPrefix="${path}"`);
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=64');
});

test('the iOS project gives a plain reason for each permission, refuses cleartext, and has its key and links', () => {
  const plist = read('ios/WineryGuide/Info.plist').replace(/>\s+</g, '><');
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g)].map(
    ([, name, reason]) => [name, reason],
  );
  expect(Object.fromEntries(reasons)).toEqual({
    Calendars: 'Winery events that you choose are added to your calendar.',
    CalendarsWriteOnlyAccess: 'Winery events that you choose are added to your calendar.',
    LocationWhenInUse: 'Your location is used to list the tasting rooms nearest to you.',
    Motion: 'The guide does not read your motion or fitness activity, and works without it.',
    PhotoLibrary: 'Photos that you choose are sent in a message or shown on your winery’s page.',
  });
  expect(plist).toContain(
    '<key>NSAllowsArbitraryLoads</key><false/><key>NSAllowsLocalNetworking</key><false/>',
  );
  expect(plist).toContain('<key>CFBundleURLSchemes</key><array><string>wineryguide</string>');
  expect(read('ios/WineryGuide/AppDelegate.swift')).toContain('GMSServices.provideAPIKey("ios-maps-key")');
  expect(read('ios/WineryGuide/WineryGuide.entitlements')).toContain('applinks:guide.example.com');
});
