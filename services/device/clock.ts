// The phone's time and zone. Nearly every render asks for the zone, and the system is slow to give it.
import { getCalendars } from 'expo-localization';

import type { Clock } from '@/types/services';

import { onForeground } from './signals';

const freshForMs = 30_000;
let known: { zone: string; at: number } | undefined;

// This listens before anything that has the clock can, so a traveller's first screen has the new zone.
onForeground(() => (known = undefined));

export const clock: Clock = {
  now: () => new Date(),
  timeZone() {
    if (!known || Math.abs(Date.now() - known.at) > freshForMs) {
      known = { zone: getCalendars()[0].timeZone ?? 'UTC', at: Date.now() };
    }
    return known.zone;
  },
};
