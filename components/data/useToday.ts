// Today where the phone is. It moves on at midnight, and with a change of time zone.
import { wallTimeOn, type Day } from '@middlewater/core/days';

import { useClockReading } from './useClockReading';

export function useToday(): Day {
  return useClockReading((clock) => wallTimeOn(clock).day);
}
