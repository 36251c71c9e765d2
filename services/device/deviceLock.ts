// The phone's own biometrics and passcode, and its ways of hiding an app in the switcher.
import { authenticateAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { BackHandler, Platform } from 'react-native';

import type { DeviceLock } from '@/types/deviceLock';

import { onSystemBack } from './signals';

const isAndroid = Platform.OS === 'android';
const noPasscode = isAndroid ? 'not_enrolled' : 'passcode_not_set';

// Android takes its picture before anything can be drawn over it, so the window must be secure all along.
const switcher = isAndroid
  ? { hide: ScreenCapture.preventScreenCaptureAsync, show: ScreenCapture.allowScreenCaptureAsync }
  : {
      hide: () => ScreenCapture.enableAppSwitcherProtectionAsync(1),
      show: ScreenCapture.disableAppSwitcherProtectionAsync,
    };

export const deviceLock: DeviceLock = {
  async confirmOwner(promptMessage) {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });
    if (result.success) return 'confirmed';
    if (result.error === noPasscode) return 'noPasscode';
    return result.error.endsWith('_cancel') ? 'cancelled' : 'failed';
  },

  hideInSwitcher: (hidden) => (hidden ? switcher.hide() : switcher.show()),

  leaveOnBack: () => onSystemBack(() => BackHandler.exitApp()),
};
