// Cuts an export into weeks, or into single days.
import { covers, eachDay, weekAround, weekdayOf, type DayRange } from '@middlewater/core/days';

import type { DiaryExport } from '../diaryExport';

export type Period = DayRange & Pick<DiaryExport, 'entries' | 'chainAnalyses'>;

const periodOf = ({ entries, chainAnalyses }: DiaryExport, range: DayRange): Period => ({
  ...range,
  entries: entries.filter(({ date }) => covers(range, date)),
  chainAnalyses: chainAnalyses.filter(({ date }) => covers(range, date)),
});

export const daysIn = (diary: DiaryExport) =>
  eachDay(diary.range).map((day) => periodOf(diary, { from: day, to: day }));

/** Weeks start on the therapy day. The first and the last stop where the range does. */
export function weeksIn(diary: DiaryExport) {
  const { range, firstWeekday } = diary;
  return eachDay(range)
    .filter((day) => day === range.from || weekdayOf(day) === firstWeekday)
    .map((from) => {
      const { to } = weekAround(from, firstWeekday);
      return periodOf(diary, { from, to: to < range.to ? to : range.to });
    });
}
