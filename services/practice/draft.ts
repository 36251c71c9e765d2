// A practice or a chain analysis that is under way, and the answers that come out of it.
import { shiftDay, type Day } from '@middlewater/core/days';
import type { Answer } from '@middlewater/core/records/activity';

import type { Step } from '@/types/skill';

export interface Draft {
  /** The saved record takes this id, so saving twice can't make two. */
  id: string;
  startedAt: string;
  touchedOn: Day;
  /** The index of the step on show. The opening is -1, and the closing pages follow the last step. */
  position: number;
  /** By step title. */
  written: Record<string, string>;
  chosen: Record<string, string[]>;
  intensityBefore?: number;
  intensityAfter?: number;
  helpfulness?: number;
  note: string;
}

export const openingPosition = -1;

export const newDraft = (id: string, now: Date, today: Day): Draft => ({
  id,
  startedAt: now.toISOString(),
  touchedOn: today,
  position: openingPosition,
  written: {},
  chosen: {},
  note: '',
});

const hasWords = ({ written, note }: Draft) =>
  [note, ...Object.values(written)].some((words) => words.trim());

/** Words wait for as long as it takes. Taps alone would only drop someone, days later, into the middle of a skill. */
export const isWorthKeeping = (draft: Draft, today: Day) =>
  hasWords(draft) || draft.touchedOn >= shiftDay(today, -1);

export const isUnderWay = (draft: Draft) => hasWords(draft) || draft.position > openingPosition;

export type DraftKind = 'practices' | 'chains';
export type Drafts = Record<string, Draft>;

/** One value holds them all: its name is stored in the clear, where a skill or a day would say too much. */
export const draftsName = (kind: DraftKind) => `unfinished-${kind}`;

/** Those worth offering to continue, the one touched last first. */
export const underWayIn = (drafts: Drafts | undefined, today: Day) =>
  new Map(
    Object.entries(drafts ?? {})
      .filter(([, draft]) => isWorthKeeping(draft, today) && isUnderWay(draft))
      .reverse(),
  );

export function describePlace({ position }: Draft, steps: readonly Step[]) {
  return position < steps.length ? `Step ${Math.max(0, position) + 1} of ${steps.length}` : 'Ready to save';
}

/** In the order of the steps, leaving out the blanks. */
export const answersIn = ({ written, chosen }: Draft, steps: readonly Step[]): Answer[] =>
  steps
    .map(({ title }) => ({ prompt: title, text: (written[title] ?? chosen[title]?.join('\n') ?? '').trim() }))
    .filter(({ text }) => text);

/** A second tap takes a choice back. The result keeps the order of the options. */
export function withChoice(
  step: Extract<Step, { kind: 'choose' }>,
  chosen: readonly string[],
  tapped: string,
) {
  return step.options.filter((option) =>
    option === tapped ? !chosen.includes(option) : step.multiple && chosen.includes(option),
  );
}
