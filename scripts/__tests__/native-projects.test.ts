import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { run } from '../lib/commands';
import { MOBILE, ROOT } from '../lib/paths';

let project: string;
const read = (path: string) => readFile(join(project, path), 'utf8');
const matches = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

beforeAll(async () => {
  project = await mkdtemp(join(tmpdir(), 'native-projects-'));
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    await cp(join(MOBILE, name), join(project, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await run(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);

afterAll(() => rm(project, { recursive: true, force: true }));

test('the iOS project asks for what the app needs and no more, with its reasons, and protects the store', async () => {
  const plist = await read('ios/HomeNursing/Info.plist');
  const chinese = await read('ios/HomeNursing/Supporting/zh-Hans.lproj/InfoPlist.strings');
  const asked = ['Camera', 'LocationAlwaysAndWhenInUse', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary'];
  const neverShown = ['LocationAlways', 'Motion'];
  expect(matches(plist, /NS(\w+)UsageDescription/g)).toEqual([...asked, ...neverShown].sort());
  expect(matches(chinese, /NS(\w+)UsageDescription/g)).toEqual(asked);
  expect(plist).not.toContain('<string>Allow ');
  const [modes] = matches(plist, /UIBackgroundModes<\/key>([^]*?)<\/array>/g);
  expect(matches(modes, /<string>(.*)</g)).toEqual(['audio', 'location']);
  expect(await read('ios/HomeNursing/HomeNursing.entitlements')).not.toContain('<key>');
  expect(await read('ios/HomeNursing/AppDelegate.swift')).toContain('isExcludedFromBackup');
  expect(await read('ios/Podfile.properties.json')).toContain('"expo.sqlite.useSQLCipher": "true"');
});

test('the Android project asks for what the app needs and no more, and protects the store', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  expect(matches(manifest, /<uses-permission android:name="([\w.]+)"(?![^>]*"remove")/g)).toEqual(
    [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  );
  // The picker's camera needs storage on Android 9 and older.
  expect(matches(manifest, /_EXTERNAL_STORAGE" android:maxSdkVersion="(\d+)"/g)).toEqual(['32', '32']);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(await read('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
});

test('the second source of positions is linked on Android alone', () => {
  const linker = join(ROOT, 'node_modules/expo/bin/autolinking');
  const linkedOn = (platform: string) =>
    String(execFileSync(process.execPath, [linker, 'react-native-config', '-p', platform, '--json'], { cwd: project }));
  expect(linkedOn('android')).toContain('@react-native-community/geolocation');
  expect(linkedOn('ios')).toContain('@react-native-community/netinfo');
  expect(linkedOn('ios')).not.toContain('@react-native-community/geolocation');
});
