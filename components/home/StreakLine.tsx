// The streak, under the shore. A streak of none is a fresh start.
import { currentStreak } from '@middlewater/core/streak';

import { useProfile } from '@/components/data/useProfile';
import { useSummary } from '@/components/data/useSummary';
import { useToday } from '@/components/data/useToday';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { counted } from '@/services/wording';

export function StreakLine() {
  const summary = useSummary();
  const today = useToday();
  if (useProfile().hideStreak || !summary) return null;
  const streak = currentStreak(summary.activeRuns, today);
  return (
    <Inline gap="md" accessible>
      <IconTile name="footsteps-outline" />
      <Column fill gap="xxs">
        <Text variant="strong">Streak: {counted(streak, 'day')}</Text>
        <Text variant="small" ink="muted">
          {streak === 0 ? 'Today can be a fresh start.' : 'The cairns grow as you practise.'}
        </Text>
      </Column>
    </Inline>
  );
}
