// Turns a finished draft into a record.
import { wallTime, type Day } from '@middlewater/core/days';

import { chainSteps } from '@/content/chainAnalysis';
import type { RecordStore } from '@/services/records/store';
import type { Clock } from '@/types/services';
import type { Skill } from '@/types/skill';

import { answersIn, type Draft } from './draft';

/** A practice belongs to the day on which it was finished. */
export function savePractice(
  store: RecordStore,
  clock: Clock,
  skill: Skill,
  draft: Draft & { helpfulness: number },
) {
  const { id, startedAt, helpfulness, intensityBefore, intensityAfter } = draft;
  const now = clock.now();
  return store.save('practices', id, {
    id,
    skillId: skill.id,
    date: wallTime(now, clock.timeZone()).day,
    startedAt,
    completedAt: now.toISOString(),
    helpfulness,
    note: draft.note.trim(),
    answers: answersIn(draft, skill.steps),
    intensityBefore,
    intensityAfter,
  });
}

export const saveChainAnalysis = (store: RecordStore, clock: Clock, date: Day, draft: Draft) =>
  store.save('chain-analyses', draft.id, {
    id: draft.id,
    date,
    completedAt: clock.now().toISOString(),
    answers: answersIn(draft, chainSteps),
  });
