// The native settings that a store build would get, read from Expo's introspected config.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';

import { beforeAll, expect, it } from 'vitest';

const expo = (args, apiUrl) =>
  promisify(execFile)('npx', ['expo', ...args.split(' ')], {
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

let config, ios, android;
beforeAll(async () => {
  config = JSON.parse(
    (await expo('config --type introspect --json', 'https://api.middlewater.example')).stdout,
  );
  ({ ios, android } = config._internal.modResults);
});

it.each(['http://api.middlewater.example', 'api.middlewater.example'])(
  'refuses to build for %s',
  async (address) => {
    await expect(expo('export -p ios --output-dir .cache/refused', address)).rejects.toThrow(
      'needs an HTTPS address',
    );
  },
);

it('plays audio in the background on both platforms', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  const services = android.manifest.manifest.application[0].service;
  expect(services.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
});

it('links the module that pauses audio when headphones are unplugged on Android', async () => {
  const resolve = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];
  const { stdout } = await promisify(execFile)('npx', resolve);
  expect(stdout).toContain('app.middlewater.headphones.HeadphonesModule');
});

it('asks only for the permissions that it uses, and never for the microphone', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSFaceIDUsageDescription',
  ]);
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

it('keeps records out of Android backups, and gives them room to grow', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

it("declares health data and no tracking in Apple's privacy manifest", () => {
  const {
    NSPrivacyTracking,
    NSPrivacyCollectedDataTypes: collected,
    NSPrivacyAccessedAPITypes,
  } = config.ios.privacyManifests;
  expect(NSPrivacyTracking).toBe(false);
  expect(collected.filter((data) => data.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
  expect(collected.map((data) => data.NSPrivacyCollectedDataType)).toContain(
    'NSPrivacyCollectedDataTypeHealth',
  );
  expect(NSPrivacyAccessedAPITypes).toHaveLength(4);
});

it('has every picture that it names', () => {
  const pictures = [...new Set(JSON.stringify(config).match(/\.\/assets\/[\w/-]+\.png/g))];
  expect(pictures.filter(existsSync)).toHaveLength(6);
});
