// Filling in a diary card: what it starts with, and what each answer does to it.
import type { Measure, Ratings } from './diaryMeasures';
import type { Practice } from './records/activity';
import type { DiaryEntry } from './records/diary';

/** The part of an entry that the person fills in. */
export type CardAnswers = Ratings & Pick<DiaryEntry, 'skillIds' | 'note'>;

/** A key that is absent leaves that part alone. An undefined value takes the rating back. */
interface MeasureAnswer {
  value?: number;
  acted?: boolean;
}

export const blankCard: CardAnswers = { emotions: {}, urges: {}, skillIds: [], note: '' };

const answersOf = ({ emotions, urges, own, skillIds, note }: CardAnswers): CardAnswers => ({
  emotions,
  urges,
  ...(own && { own }),
  skillIds,
  note,
});

export const sameAnswers = (one: CardAnswers, other: CardAnswers) =>
  JSON.stringify(answersOf(one)) === JSON.stringify(answersOf(other));

export const isBlank = ({ emotions, urges, own, skillIds, note }: CardAnswers) =>
  Object.keys({ ...emotions, ...urges, ...own }).length + skillIds.length === 0 && note.trim() === '';

/** Ticks the day's practices, but not those from before the last save: they may have been unticked on purpose. */
export function startingCard(
  saved: { data: CardAnswers; updatedAt: string } | undefined,
  practices: readonly { data: Practice }[],
): CardAnswers {
  const since = saved ? Date.parse(saved.updatedAt) : -Infinity;
  const practised = practices.flatMap(({ data: { completedAt, skillId } }) =>
    completedAt && Date.parse(completedAt) > since ? skillId : [],
  );
  return withSkills(answersOf(saved?.data ?? blankCard), practised);
}

export const withSkills = (card: CardAnswers, more: readonly string[]): CardAnswers => ({
  ...card,
  skillIds: [...new Set([...card.skillIds, ...more])],
});

/** The five skills ticked most often in these entries. */
export function usualSkills(entries: readonly Pick<DiaryEntry, 'skillIds'>[]) {
  const ticks = entries.flatMap(({ skillIds }) => skillIds);
  const count = (id: string) => ticks.filter((tick) => tick === id).length;
  return [...new Set(ticks)].sort((one, other) => count(other) - count(one)).slice(0, 5);
}

function withKey<Value>(values: Record<string, Value> | undefined, key: string, value: Value | undefined) {
  const changed = { ...values };
  if (value === undefined) delete changed[key];
  else changed[key] = value;
  return changed;
}

export function withAnswer(card: CardAnswers, measure: Measure, answer: MeasureAnswer): CardAnswers {
  const { id, isOwn, group } = measure;
  const value = 'value' in answer ? answer.value : measure.valueIn(card);
  const isRated = value !== undefined;
  const acted = answer.acted ?? measure.actedIn(card) ?? false;
  const stands = isRated || acted || answer.acted !== undefined;

  if (isOwn) {
    const own = { ...(isRated && { value }), ...(group === 'urge' && { acted }) };
    return { ...card, own: withKey(card.own, id, stands ? own : undefined) };
  }
  if (group === 'emotion') return { ...card, emotions: withKey(card.emotions, id, value) };
  const urge = { ...(isRated && { level: value }), acted };
  return { ...card, urges: withKey(card.urges, id, stands ? urge : undefined) };
}

export const isFelt = (urge: Measure, card: Ratings) => !!urge.valueIn(card) || !!urge.actedIn(card);

/** "No urges today", ticked or unticked. It never touches an urge that was felt or acted on. */
export const withNoUrges = (card: CardAnswers, urges: readonly Measure[], ticked: boolean) =>
  urges
    .filter((urge) => !isFelt(urge, card))
    .reduce((changed, urge) => withAnswer(changed, urge, { value: ticked ? 0 : undefined }), card);
