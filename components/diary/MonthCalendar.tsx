// A month's grid of days, on a card. Its title opens the year, for months far back.
import { monthOf, type Day } from '@middlewater/core/days';
import { monday, shiftMonth, weeksOf, type Month } from '@middlewater/core/months';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToday } from '@/components/data/useToday';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/spacing';
import { formatDay } from '@/services/wording';

import { CalendarDay, type DayLook } from './CalendarDay';
import { MonthPicker } from './MonthPicker';
import { PeriodStepper } from './PeriodStepper';

interface Props {
  month: Month;
  /** This month, unless given. */
  lastMonth?: Month;
  onMonth: (month: Month) => void;
  /** Days after today are disabled unless their look says otherwise. */
  lookOf: (day: Day) => DayLook | undefined;
  onDay: (day: Day) => void;
}

export function MonthCalendar({ month, lastMonth, onMonth, lookOf, onDay }: Props) {
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const latest = lastMonth ?? monthOf(today);
  const weeks = weeksOf(month, monday);
  // On a narrow phone the card takes some of the page's margin, so that each day stays wide enough for a thumb.
  const spare = useWindowDimensions().width - 2 * space.xl - 7 * size.touch;

  function pick(picked: Month) {
    setPicking(false);
    onMonth(picked);
  }

  return (
    <Card style={[styles.card, { marginHorizontal: Math.min(0, spare / 2) }]}>
      {isPicking ? (
        <MonthPicker month={month} lastMonth={latest} onPick={pick} />
      ) : (
        <>
          <PeriodStepper
            period="month"
            reading={formatDay(`${month}-01`, 'month')}
            isLatest={month >= latest}
            onStep={(by) => onMonth(shiftMonth(month, by))}
          >
            <Press
              aria-label={`${formatDay(`${month}-01`, 'month')}, choose another month`}
              onPress={() => setPicking(true)}
              style={styles.title}
            >
              <Text variant="heading" centred maxFontSizeMultiplier={1.4}>
                {formatDay(`${month}-01`, 'month')}
              </Text>
              <Icon name="chevron-down" size={16} />
            </Press>
          </PeriodStepper>
          <View aria-hidden style={styles.week}>
            {weeks[0]?.map((day) => (
              <Text key={day} variant="caption" ink="muted" centred fill maxFontSizeMultiplier={1.4}>
                {formatDay(day, 'shortWeekday')}
              </Text>
            ))}
          </View>
          <View>
            {weeks.map((week, row) => (
              <View key={row} style={styles.week}>
                {week.map((day, column) =>
                  monthOf(day) === month ? (
                    <CalendarDay
                      key={column}
                      day={day}
                      isToday={day === today}
                      disabled={day > today}
                      onPress={onDay}
                      {...lookOf(day)}
                    />
                  ) : (
                    <View key={column} style={styles.blank} />
                  ),
                )}
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: space.sm, gap: space.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  week: { flexDirection: 'row' },
  blank: { flex: 1 },
});
