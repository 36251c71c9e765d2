// Whether a skill's page opens. A locked skill's does if it holds the person's own work, as after premium lapses.
import { useSummary } from '@/components/data/useSummary';
import { useDrafts } from '@/components/practice/useDrafts';
import type { Skill } from '@/types/skill';

import { useMayPractise } from './useMayPractise';

export function useMayRead() {
  const mayPractise = useMayPractise();
  const totals = useSummary()?.skills;
  const { underWay } = useDrafts('practices');
  return (skill: Skill) => mayPractise(skill) || !!totals?.[skill.id] || underWay.has(skill.id);
}
