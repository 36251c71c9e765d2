// The Skills tab's figures.
import { currentStreak } from '@middlewater/core/streak';

import { useProfile } from '@/components/data/useProfile';
import { useSummary } from '@/components/data/useSummary';
import { useToday } from '@/components/data/useToday';
import { StatStrip } from '@/components/ui/StatStrip';

export function SkillStats() {
  const summary = useSummary();
  const today = useToday();
  const { hideStreak } = useProfile();
  if (!summary) return null;
  const tried = Object.values(summary.skills);
  const stats = [
    { label: 'Skills tried', value: tried.length },
    { label: 'Practices', value: tried.reduce((sum, { practices }) => sum + practices, 0) },
  ];
  const streak = { label: 'Day streak', value: currentStreak(summary.activeRuns, today) };
  return <StatStrip stats={hideStreak ? stats : [...stats, streak]} />;
}
