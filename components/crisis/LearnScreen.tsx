// One page of "Understanding a crisis". It ends with the numbers, so that nobody has to go back for them.
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import type { CrisisPage } from '@/content/understandingCrisis';

import { Lifelines } from './Lifelines';
import { UrgeWave } from './UrgeWave';
import { useHelpNumbers } from './useHelpNumbers';

export function LearnScreen({ page }: { page: CrisisPage }) {
  const numbers = useHelpNumbers();
  return (
    <Screen title={page.title} subtitle={page.summary}>
      <Card accent="blue" style={styles.points}>
        {page.id === 'urges' && <UrgeWave />}
        {page.points.map(({ heading, text, sayings }) => (
          <Column key={heading} gap="sm">
            <Heading>{heading}</Heading>
            <Text>{text}</Text>
            {sayings?.map((saying) => (
              <Notice key={saying} icon="chatbubble-outline" message={`“${saying}”`} />
            ))}
          </Column>
        ))}
      </Card>
      <Section title="Talk to someone now">
        <Lifelines numbers={numbers} emergencyFirst={page.id === 'not-safe'} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ points: { gap: space.xl } });
