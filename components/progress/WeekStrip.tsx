// The last seven days, each ticked if it was active, and the streaks under them.
import { dayNumber, eachDay, lastDays, type Day } from '@middlewater/core/days';
import { bestStreak, currentStreak } from '@middlewater/core/streak';
import { daysInAWeek } from '@middlewater/core/trends';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '@/components/data/useProfile';
import { useSummary } from '@/components/data/useSummary';
import { useToday } from '@/components/data/useToday';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatStrip } from '@/components/ui/StatStrip';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import { counted, formatDay } from '@/services/wording';

export function WeekStrip() {
  const today = useToday();
  const runs = useSummary()?.activeRuns;
  const { hideStreak } = useProfile();
  if (!runs) return null;
  const week = eachDay(lastDays(daysInAWeek, today));
  const active = week.filter((day) => {
    const number = dayNumber(day);
    return runs.some(([first, last]) => first <= number && number <= last);
  });
  return (
    <>
      <Card accent="green">
        <View style={styles.week}>
          {week.map((day) => (
            <DayMark key={day} day={day} isActive={active.includes(day)} isToday={day === today} />
          ))}
        </View>
        <Text variant="small" ink="muted" centred>
          {active.length > 0
            ? `You made time on ${active.length} of the last 7 days.`
            : 'A diary card, a practice or a minute of meditation ticks a day.'}
        </Text>
      </Card>
      {!hideStreak && (
        <StatStrip
          stats={[
            { label: 'Streak', value: counted(currentStreak(runs, today), 'day') },
            { label: 'Best streak', value: counted(bestStreak(runs), 'day') },
          ]}
        />
      )}
    </>
  );
}

function DayMark({ day, isActive, isToday }: { day: Day; isActive: boolean; isToday: boolean }) {
  const colors = useColors();
  const label = `${isToday ? 'Today' : formatDay(day, 'weekday')}: ${isActive ? 'active' : 'nothing logged'}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <Text variant="caption" ink={isToday ? 'text' : 'muted'}>
        {formatDay(day, 'narrowWeekday')}
      </Text>
      <View style={[styles.mark, { backgroundColor: isActive ? colors.green : colors.inset }]}>
        {isActive && <Icon name="checkmark" ink="onAccent" size={18} />}
      </View>
      {isToday && <View style={[styles.today, { backgroundColor: colors.text }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: space.xs },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  mark: {
    width: '100%',
    maxWidth: 34,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { width: 5, height: 5, borderRadius: radius.round },
});
