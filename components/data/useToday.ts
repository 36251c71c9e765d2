// Today where the phone is. It moves on at midnight, and with a change of time zone.
import { wallTime, type Day } from '@middlewater/core/days';

import { useClockReading } from './useClockReading';

export function useToday(): Day {
  return useClockReading((clock) => wallTime(clock.now(), clock.timeZone()).day);
}
