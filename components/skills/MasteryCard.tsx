// A skill's level of mastery, and what the next one takes.
import { masteryOf, nextMastery } from '@middlewater/core/mastery';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ProgressRing } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { masteryLabels } from '@/content/mastery';
import { counted } from '@/services/wording';

export function MasteryCard({ practices, accent }: { practices: number; accent: Accent }) {
  const next = nextMastery(practices);
  return (
    <Card style={styles.card}>
      <ProgressRing
        label={`${counted(practices, 'practice')} so far`}
        fraction={practices / (practices + (next?.practicesLeft ?? 0))}
        accent={accent}
        diameter={56}
      >
        <Text variant="strong" ink={accent} maxFontSizeMultiplier={1.2}>
          {practices}
        </Text>
      </ProgressRing>
      <Column fill gap="xxs">
        <Text variant="strong">Mastery: {masteryLabels[masteryOf(practices)]}</Text>
        <Text variant="small" ink="muted">
          {next
            ? `${counted(next.practicesLeft, practices > 0 ? 'more practice' : 'practice')} to reach ${masteryLabels[next.level]}.`
            : 'It is here whenever you need it.'}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', padding: space.lg } });
