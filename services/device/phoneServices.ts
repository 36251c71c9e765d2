// The phone's real services.
import { AccessibilityInfo, Linking, TextInput } from 'react-native';

import type { Services } from '@/types/services';

import { audio } from './audio';
import { deviceLock } from './deviceLock';
import { documents } from './documents';
import { mediaCache } from './mediaCache';
import { portableServices } from './portableServices';
import { reminders } from './reminders';
import { secrets } from './secrets';
import { onSystemBack } from './signals';
import { storage } from './storage';
import { TimePicker } from './TimePicker';

export const phoneServices = (apiUrl: string): Services => ({
  ...portableServices,
  apiUrl,
  documents,
  audio,
  mediaCache,
  reminders,
  TimePicker,
  deviceLock,
  onSystemBack,
  openSystemSettings: () => Linking.openSettings(),
  storage,
  secrets,
  focusOn(view) {
    if (!TextInput.State.currentlyFocusedInput()) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  },
});
