// Whether this person may open something, and the way to the Paywall when they may not.
import { mayOpen, type Feature } from '@middlewater/core/access';
import { router } from 'expo-router';

import { usePremium } from '@/components/data/usePremium';

export const paywallFor = ({ type }: Feature) => ({ pathname: '/paywall', params: { for: type } }) as const;

export function useAccess() {
  const premium = usePremium();
  const may = (feature: Feature) => mayOpen(premium, feature);
  return {
    may,
    /** Does it, or shows the Paywall instead. */
    ifAllowed: (feature: Feature, action: () => void) =>
      may(feature) ? action() : router.push(paywallFor(feature)),
  };
}
