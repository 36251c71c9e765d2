// The streak, under the shore. A streak of none is a fresh start.
import { currentStreak } from '@middlewater/core/streak';

import { useProfile } from '@/components/data/useProfile';
import { useSummary } from '@/components/data/useSummary';
import { useToday } from '@/components/data/useToday';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { counted } from '@/services/wording';

export function StreakLine() {
  const summary = useSummary();
  const today = useToday();
  if (useProfile().hideStreak || !summary) return null;
  const streak = currentStreak(summary.activeRuns, today);
  return (
    <RowGroup>
      <Row
        icon="footsteps-outline"
        title={`Streak: ${counted(streak, 'day')}`}
        subtitle={streak === 0 ? 'Today can be a fresh start.' : 'The cairns grow as you practise.'}
      />
    </RowGroup>
  );
}
