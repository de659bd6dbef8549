import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { run } from '../lib/commands';
import { MOBILE, ROOT } from '../lib/paths';

let project: string;
const read = (path: string) => readFile(join(project, path), 'utf8');

beforeAll(async () => {
  project = await mkdtemp(join(tmpdir(), 'native-projects-'));
  for (const name of ['app.config.ts', 'package.json', 'plugins']) {
    await cp(join(MOBILE, name), join(project, name), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await run(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 180_000);

afterAll(() => rm(project, { recursive: true, force: true }));

test('the iOS project gives its reasons, keeps tracking and calls alive, and protects the store', async () => {
  const plist = await read('ios/HomeNursing/Info.plist');
  const chinese = await read('ios/HomeNursing/Supporting/zh-Hans.lproj/InfoPlist.strings');
  for (const need of ['LocationWhenInUse', 'LocationAlwaysAndWhenInUse', 'Camera', 'PhotoLibrary', 'Microphone']) {
    expect(plist).toMatch(new RegExp(`NS${need}UsageDescription</key>\\s*<string>(?!Allow)`));
    expect(chinese).toContain(`NS${need}UsageDescription`);
  }
  for (const mode of ['audio', 'location']) expect(plist).toContain(`<string>${mode}</string>`);
  expect(await read('ios/HomeNursing/AppDelegate.swift')).toContain('isExcludedFromBackup');
  expect(await read('ios/Podfile.properties.json')).toContain('"expo.sqlite.useSQLCipher": "true"');
});

test('the Android project asks for what a visit needs, and protects the store', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const location = ['ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_LOCATION'];
  for (const name of [...location, 'CAMERA', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS', 'POST_NOTIFICATIONS']) {
    expect(manifest).toContain(`<uses-permission android:name="android.permission.${name}"/>`);
  }
  expect(manifest).toContain('SYSTEM_ALERT_WINDOW" tools:node="remove"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(await read('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
});
