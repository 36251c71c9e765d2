// The rules for what a person adds to their own diary card.
import { standardMeasures } from './diaryMeasures';
import { problemWith } from './fields';
import { limits } from './limits';
import { diaryField, type DiaryField } from './records/diary';
import { plainText } from './typedText';

export type FieldDesign = Pick<DiaryField, 'id' | 'label' | 'group' | 'measure' | 'unit'>;

export const readyMadeFields: readonly FieldDesign[] = [
  { id: 'sleep', label: 'Sleep', group: 'other', measure: 'number', unit: 'hours' },
  { id: 'medication', label: 'Medication taken', group: 'other', measure: 'yesNo' },
];

const comparable = (label: string) =>
  plainText(label)
    .toLowerCase()
    .replace(/[\s-]+/g, ' ');

/** Two fields of one name could not be told apart in a chart or an export. */
export function problemWithName(
  { id, label }: Pick<DiaryField, 'id' | 'label'>,
  fields: readonly DiaryField[],
) {
  const name = comparable(label);
  const namesake = [...standardMeasures, ...fields].find(
    (other) => other.id !== id && comparable(other.label) === name,
  );
  if (namesake?.retired) return 'You retired one with that name. You can bring it back instead.';
  if (namesake) return 'Your card already has one with that name.';
  return problemWith(diaryField.shape.label, name && label);
}

export const hasRoom = (fields: readonly DiaryField[]) =>
  fields.filter((field) => !field.retired).length < limits.ownFields;

export const cardIsFull = `A card holds ${limits.ownFields} of your own. Retire one to make room.`;
