// How days, times and counts are written, on screen and in exports.
import type { Day } from '@middlewater/core/days';
import type { Average } from '@middlewater/core/trends';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { HourCycle } from '@/types/services';

const dayFormats = {
  long: 'EEEE d MMMM',
  full: 'd MMMM yyyy',
  medium: 'EEE d MMM',
  dated: 'd MMM yyyy',
  short: 'd MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  narrowWeekday: 'EEEEE',
  month: 'MMMM yyyy',
  shortMonth: 'MMM',
};

export const formatDay = (day: Day, style: keyof typeof dayFormats) =>
  format(parseISO(day), dayFormats[style]);

const timeFormats = { 12: 'h:mm\u00A0a', 24: 'HH:mm' };

/** An instant, by the phone's clock. */
export const formatMoment = (instant: string, hourCycle: HourCycle) =>
  format(parseISO(instant), `d MMM yyyy 'at' ${timeFormats[hourCycle]}`);

/** An "HH:mm". It is read on a day when no clocks changed, so that every time exists. */
export const formatTime = (time: string, hourCycle: HourCycle) =>
  format(parseISO(`2020-01-01T${time}`), timeFormats[hourCycle]);

export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

/** Time left, as a timer shows it: 90 seconds is "1:30". */
export function formatCountdown(seconds: number) {
  const whole = Math.ceil(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** An average always says how many days it covers. */
export const averageWords = ({ mean, days }: Average, unit = '') =>
  `${mean.toFixed(1)}${unit} over ${counted(days, 'day')}`;
