import { wallTimeOn } from '@middlewater/core/days';

import { useClockReading } from '@/components/data/useClockReading';

export const useHour = () => useClockReading((clock) => wallTimeOn(clock).hour);
