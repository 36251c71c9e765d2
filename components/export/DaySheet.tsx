// A calendar for one end of the range, with the range as it stands shaded.
import { covers, monthOf, type Day, type DayRange } from '@middlewater/core/days';
import type { RangeEnd } from '@middlewater/core/exportRange';
import { useState } from 'react';

import type { DayLook } from '@/components/diary/CalendarDay';
import { MonthCalendar } from '@/components/diary/MonthCalendar';
import { Sheet } from '@/components/ui/Sheet';

export const endNames: Record<RangeEnd, string> = { from: 'First day', to: 'Last day' };

interface Props {
  end: RangeEnd;
  range: DayRange;
  onDay: (day: Day) => void;
  onClose: () => void;
}

export function DaySheet({ end, range, onDay, onClose }: Props) {
  const [month, setMonth] = useState(monthOf(range[end]));
  function lookOf(day: Day): DayLook | undefined {
    if (day === range[end]) return { fill: 'filled', meaning: 'chosen' };
    return covers(range, day) ? { fill: 'soft', meaning: 'included' } : undefined;
  }
  return (
    <Sheet open title={endNames[end]} onClose={onClose}>
      <MonthCalendar month={month} onMonth={setMonth} lookOf={lookOf} onDay={onDay} />
    </Sheet>
  );
}
