// The wellness snapshot: each emotion's average over the last seven days.
import { shiftDay } from '@middlewater/core/days';
import { highestRating } from '@middlewater/core/diaryCard';
import { averageOf, daysInAWeek } from '@middlewater/core/trends';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/charts/Meter';
import { accentOf } from '@/components/diary/measureLook';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Press } from '@/components/ui/Press';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { averageWords } from '@/services/wording';

import { isMood } from './measures';
import { describeWeek } from './moodWords';
import { NoRatings } from './NoRatings';
import { useDiaryDays } from './useDiaryDays';

export function Snapshot({ onShowTrend }: { onShowTrend: (measureId: string) => void }) {
  const { range, entries, measures } = useDiaryDays(2 * daysInAWeek);
  const weekStart = shiftDay(range.from, daysInAWeek);
  const moods = measures
    .filter(isMood)
    .map((measure) => ({
      ...measure,
      now: averageOf(entries.filter(({ date }) => date >= weekStart).map(measure.valueIn)),
      before: averageOf(entries.filter(({ date }) => date < weekStart).map(measure.valueIn)),
    }))
    .filter(({ retired, now }) => !retired || now);

  return (
    <Section title="Wellness snapshot" hint="Your averages for the last 7 days, from 0 to 5.">
      {moods.some(({ now }) => now) ? (
        <Card>
          <Text>{describeWeek(moods)}</Text>
          <View>
            {moods.map(({ now, ...mood }) => {
              const reading = now ? averageWords(now) : 'Not rated';
              return (
                <Press
                  key={mood.id}
                  aria-label={`${mood.label}: ${reading}. Show the trend`}
                  onPress={() => onShowTrend(mood.id)}
                  style={styles.mood}
                >
                  <Column fill aria-hidden>
                    <Meter
                      label={mood.label}
                      reading={reading}
                      fraction={(now?.mean ?? 0) / highestRating}
                      accent={accentOf(mood)}
                    />
                  </Column>
                  <Icon name="chevron-forward" size={16} />
                </Press>
              );
            })}
          </View>
        </Card>
      ) : (
        <NoRatings title="No feelings rated this week" />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  mood: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
