// The phone's real services.
import { AccessibilityInfo } from 'react-native';

import type { Services } from '@/types/services';

import { audio } from './audio';
import { documents } from './documents';
import { mediaCache } from './mediaCache';
import { portableServices } from './portableServices';
import { secrets } from './secrets';
import { storage } from './storage';

export const phoneServices = (apiUrl: string): Services => ({
  ...portableServices,
  apiUrl,
  documents,
  audio,
  mediaCache,
  storage,
  secrets,
  focusOn: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
});
