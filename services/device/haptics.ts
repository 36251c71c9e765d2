import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import type { Services } from '@/types/services';

// A phone without a motor must not turn a tap into an error.
const ignore = () => undefined;

export const haptics: Services['haptics'] = {
  tick: () => void selectionAsync().catch(ignore),
  nudge: () => void impactAsync(ImpactFeedbackStyle.Soft).catch(ignore),
};
