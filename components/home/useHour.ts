import { wallTime } from '@middlewater/core/days';

import { useClockReading } from '@/components/data/useClockReading';

export const useHour = () => useClockReading((clock) => wallTime(clock.now(), clock.timeZone()).hour);
