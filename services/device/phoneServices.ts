// The phone's real services.
import { AccessibilityInfo } from 'react-native';

import type { Services } from '@/types/services';

import { documents } from './documents';
import { portableServices } from './portableServices';
import { secrets } from './secrets';
import { storage } from './storage';

export const phoneServices = (apiUrl: string): Services => ({
  ...portableServices,
  apiUrl,
  documents,
  storage,
  secrets,
  focusOn: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
});
