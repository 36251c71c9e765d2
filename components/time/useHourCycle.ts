// Whether the phone is set to a 12-hour or a 24-hour clock.
import { useClockReading } from '@/components/data/useClockReading';

export const useHourCycle = () => useClockReading((clock) => clock.hourCycle());
