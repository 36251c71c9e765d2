// The phone's time, zone and hour cycle. Nearly every render asks for the zone, and the system is slow to give it.
import { getCalendars, type Calendar } from 'expo-localization';

import type { Clock } from '@/types/services';

import { onForeground } from './signals';

const freshForMs = 30_000;
let known: { calendar: Calendar; at: number } | undefined;

// This listens before anything that has the clock can, so a traveller's first screen has the new zone.
onForeground(() => (known = undefined));

function calendar() {
  if (!known || Math.abs(Date.now() - known.at) > freshForMs) {
    known = { calendar: getCalendars()[0], at: Date.now() };
  }
  return known.calendar;
}

export const clock: Clock = {
  now: () => new Date(),
  timeZone: () => calendar().timeZone ?? 'UTC',
  hourCycle: () => (calendar().uses24hourClock ? 24 : 12),
};
