// What the kinds of field are called.
import type { FieldDesign } from '@middlewater/core/ownFields';

export const groupNames: Record<FieldDesign['group'], string> = {
  emotion: 'An emotion',
  urge: 'An urge',
  other: 'Something else',
};

export const measureNames: Record<FieldDesign['measure'], string> = {
  scale: '0 to 5',
  yesNo: 'Yes or no',
  number: 'A number',
};

export function describeField({ group, measure, unit }: FieldDesign) {
  if (group !== 'other') return `${groupNames[group]}, ${measureNames.scale}`;
  return unit ? `${measureNames[measure]}, in ${unit}` : measureNames[measure];
}
