// The real services where a browser can run them, and stand-ins for the rest.
import { portableServices } from '@/services/device/portableServices';
import type { Services } from '@/types/services';

import { documents } from './documents';
import { secrets, storage } from './storage';

export const browserServices = (apiUrl: string): Services => ({
  ...portableServices,
  apiUrl,
  documents,
  storage,
  secrets,
  focusOn: (view) => view.focus(),
});
