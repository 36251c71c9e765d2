import { authenticateAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from './deviceLock';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture');

it.each([
  ['confirmed', undefined],
  ['cancelled', 'user_cancel'],
  ['cancelled', 'system_cancel'],
  ['failed', 'lockout'],
  ['failed', 'not_available'],
  ['noPasscode', Platform.select({ ios: 'passcode_not_set', android: 'not_enrolled' })],
])('answers %s to the error %s, and allows the passcode', async (answer, error) => {
  authenticateAsync.mockResolvedValue({ success: !error, error });
  expect(await deviceLock.confirmOwner('Unlock')).toBe(answer);
  expect(authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBeFalsy();
});

it('hides the app in the switcher in the way that the platform has', async () => {
  await deviceLock.hideInSwitcher(true);
  await deviceLock.hideInSwitcher(false);
  expect(
    Object.keys(ScreenCapture)
      .filter((name) => ScreenCapture[name]?.mock?.calls.length)
      .sort(),
  ).toEqual(
    Platform.select({
      android: ['allowScreenCaptureAsync', 'preventScreenCaptureAsync'],
      ios: ['disableAppSwitcherProtectionAsync', 'enableAppSwitcherProtectionAsync'],
    }),
  );
});
