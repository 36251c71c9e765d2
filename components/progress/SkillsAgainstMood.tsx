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
const enoughDays = `at least ${daysOnEachSide} rated days with skills and ${daysOnEachSide} without`;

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
        icon="bar-chart-outline"
        accent="violet"
        title="Skills and mood"
        subtitle="How days with skills compare with days without."
        onPress={() => router.push(paywallFor(feature))}
      />
    </RowGroup>
  );
}

/** From the figures as they are shown, so that the three always agree. */
function describe(withSkills: Average, without: Average) {
  const gap = Number(withSkills.mean.toFixed(1)) - Number(without.mean.toFixed(1));
  if (gap === 0) return 'About the same';
  return `About ${Math.abs(gap).toFixed(1)} ${gap > 0 ? 'higher' : 'lower'} on days with skills`;
}

function Comparisons({ days }: { days: number }) {
  const { range, entries, measures } = useDiaryDays(days);
  if (!useLoadedSince(range.from)) return null;
  const moods = measures.filter(isMood);
  const compared = moods.flatMap((mood) => {
    const { withSkills, without, difference } = skillsAgainstMood(entries, mood.valueIn);
    return withSkills && without && difference !== null ? { ...mood, withSkills, without } : [];
  });
  if (compared.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        accent="violet"
        title="Too few days to compare"
        message={`This needs ${enoughDays}.`}
      />
    );
  }
  return (
    <RowGroup>
      {compared.map(({ id, label, withSkills, without }) => (
        <Row key={id} title={label} subtitle={describe(withSkills, without)}>
          <Column style={styles.sides}>
            <Side label="With skills" average={withSkills} accent="green" />
            <Side label="Without" average={without} accent="muted" />
          </Column>
        </Row>
      ))}
      {compared.length < moods.length && (
        <Row title="Other feelings" subtitle={`Each needs ${enoughDays}.`} />
      )}
    </RowGroup>
  );
}

function Side({ average, ...meter }: { label: string; average: Average; accent: Accent }) {
  return <Meter {...meter} reading={averageWords(average)} fraction={average.mean / highestRating} />;
}

const styles = StyleSheet.create({ sides: { marginVertical: space.sm } });
