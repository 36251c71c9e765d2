// Each emotion's average on days with a skill ticked, beside its average on days without.
import { highestRating } from '@middlewater/core/diaryCard';
import { daysOnEachSide, skillsAgainstMood, type Average } from '@middlewater/core/trends';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Meter } from '@/components/charts/Meter';
import { useLoadedSince } from '@/components/diary/useLoadedSince';
import { paywallFor, useAccess } from '@/components/premium/useAccess';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { averageWords } from '@/services/wording';

import { isMood } from './measures';
import { useDiaryDays } from './useDiaryDays';

const feature = { type: 'skillsAgainstMood' } as const;
const tooFew = `This needs at least ${daysOnEachSide} rated days with skills and ${daysOnEachSide} without.`;

export function SkillsAgainstMood({ days }: { days: number }) {
  if (useAccess().may(feature)) {
    return (
      <Section
        title="Skills and mood"
        hint={`Days with a skill ticked on your card, beside days without, in the last ${days} days.`}
      >
        <Comparisons days={days} />
      </Section>
    );
  }
  return (
    <RowGroup>
      <Row
        locked
        icon="git-compare-outline"
        accent="violet"
        title="Skills and mood"
        subtitle="How days with skills compare with days without."
        onPress={() => router.push(paywallFor(feature))}
      />
    </RowGroup>
  );
}

function describe(difference: number | null) {
  if (difference === null) return tooFew;
  const size = Math.abs(difference).toFixed(1);
  return size === '0.0'
    ? 'About the same'
    : `About ${size} ${difference > 0 ? 'higher' : 'lower'} on days with skills`;
}

function Comparisons({ days }: { days: number }) {
  const { range, entries, measures } = useDiaryDays(days);
  if (!useLoadedSince(range.from)) return null;
  const moods = measures
    .filter(isMood)
    .map((mood) => ({ ...mood, ...skillsAgainstMood(entries, mood.valueIn) }));
  if (moods.every(({ difference }) => difference === null)) {
    return (
      <EmptyState
        icon="git-compare-outline"
        accent="violet"
        title="Too few days to compare"
        message={tooFew}
      />
    );
  }
  return (
    <RowGroup>
      {moods.map(({ id, label, withSkills, without, difference }) => (
        <Row key={id} title={label} subtitle={describe(difference)}>
          {difference !== null && withSkills && without && (
            <Column gap="sm" style={styles.sides}>
              <Side label="With skills" average={withSkills} accent="green" />
              <Side label="Without" average={without} accent="muted" />
            </Column>
          )}
        </Row>
      ))}
    </RowGroup>
  );
}

function Side({ average, ...meter }: { label: string; average: Average; accent: Accent }) {
  return <Meter {...meter} reading={averageWords(average)} fraction={average.mean / highestRating} />;
}

const styles = StyleSheet.create({ sides: { marginVertical: space.sm } });
