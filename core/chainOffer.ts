// When to offer to look back at something acted on: later, never on the day itself or during a crisis.
import type { Day } from './days';
import type { CrisisEvent } from './records/activity';
import type { DiaryEntry } from './records/diary';

const settlingMs = 8 * 3_600_000;

/** Until this hour the evening before has not really ended. */
export const nightEndsAt = 4;

const hasAct = ({ urges, own }: Pick<DiaryEntry, 'urges' | 'own'>) =>
  Object.values({ ...urges, ...own }).some((answer) => answer.acted);

export const deservesChainAnalysis = (entry: DiaryEntry, today: Day) => entry.date < today && hasAct(entry);

export const isCalmMoment = (
  now: Date,
  hour: number,
  checkIns: readonly Pick<CrisisEvent, 'triggeredAt'>[],
) =>
  hour >= nightEndsAt &&
  checkIns.every(({ triggeredAt }) => now.getTime() - Date.parse(triggeredAt) >= settlingMs);
