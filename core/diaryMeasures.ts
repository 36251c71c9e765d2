// Everything that a diary card measures, as one list: the nine fields that every card has, and the person's own.
import { emotionKeys, urgeKeys, type EmotionKey, type UrgeKey } from './diaryCard';
import type { DiaryEntry, DiaryField } from './records/diary';

export type Ratings = Pick<DiaryEntry, 'emotions' | 'urges' | 'own'>;

const measureGroups = ['emotion', 'urge', 'other'] as const;

/** The week's grid shades ratings from this one up, on screen and on paper. */
export const strongFrom = 3;

export interface Measure {
  /** One of the nine keys, or the id of the person's own field. */
  id: string;
  label: string;
  group: DiaryField['group'];
  /** A scale is 0–5, yes/no is 1 or 0, and a number is itself. */
  type: DiaryField['measure'];
  unit?: string;
  isOwn: boolean;
  retired: boolean;
  /** Undefined is "not rated", and never counts as 0. */
  valueIn(entry: Ratings): number | undefined;
  /** Undefined where the urge was not answered, and for what is not an urge. */
  actedIn(entry: Ratings): boolean | undefined;
}

export const standardLabels: Record<EmotionKey | UrgeKey, string> = {
  sadness: 'Sadness',
  anxiety: 'Anxiety',
  anger: 'Anger',
  shame: 'Shame',
  joy: 'Joy',
  selfHarm: 'Self-harm',
  suicidalThoughts: 'Suicidal thoughts',
  substance: 'Substance use',
  quitTherapy: 'Quitting therapy',
};

const standard = (id: EmotionKey | UrgeKey) =>
  ({ id, label: standardLabels[id], type: 'scale', isOwn: false, retired: false }) as const;

export const standardMeasures: readonly Measure[] = [
  ...emotionKeys.map((key): Measure => ({
    ...standard(key),
    group: 'emotion',
    valueIn: (entry) => entry.emotions[key],
    actedIn: () => undefined,
  })),
  ...urgeKeys.map((key): Measure => ({
    ...standard(key),
    group: 'urge',
    valueIn: (entry) => entry.urges[key]?.level,
    actedIn: (entry) => entry.urges[key]?.acted,
  })),
];

const ownMeasure = ({ id, label, group, measure, unit, retired }: DiaryField): Measure => ({
  id,
  label,
  group,
  type: measure,
  unit,
  isOwn: true,
  retired,
  valueIn: (entry) => entry.own?.[id]?.value,
  actedIn: (entry) => entry.own?.[id]?.acted,
});

export const isAnswered = (measure: Measure, entry: Ratings) =>
  measure.valueIn(entry) !== undefined || measure.actedIn(entry) !== undefined;

/**
 * Emotions, then urges, then the rest, with the person's own last in each, oldest first.
 * A retired field is listed only if one of `entries` answers it, so that its history stays in view.
 */
export function diaryMeasures(fields: readonly DiaryField[], entries: readonly Ratings[]): Measure[] {
  const own = [...fields]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1))
    .map(ownMeasure)
    .filter((measure) => !measure.retired || entries.some((entry) => isAnswered(measure, entry)));
  const all = [...standardMeasures, ...own];
  return measureGroups.flatMap((group) => all.filter((measure) => measure.group === group));
}

/** As it stands in a cell: "3", "Yes" or "7.5", and empty when not rated. */
export function valueText(measure: Measure, entry: Ratings): string {
  const value = measure.valueIn(entry);
  if (value === undefined) return '';
  if (measure.type === 'yesNo') return value ? 'Yes' : 'No';
  return String(value);
}

/** "Sleep (hours)". */
export const labelWithUnit = ({ label, unit }: Measure) => (unit ? `${label} (${unit})` : label);
