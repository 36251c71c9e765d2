// How the card's measures are headed and coloured, wherever they are shown.
import type { Measure } from '@middlewater/core/diaryMeasures';

import { emotionAccents, type Accent } from '@/constants/colors';

export const groupTitles: Record<Measure['group'], string> = {
  emotion: 'Emotions',
  urge: 'Urges',
  other: 'Things I track',
};

const groupAccents: Record<Measure['group'], Accent> = { emotion: 'violet', urge: 'clay', other: 'blue' };
const accentsById: Partial<Record<string, Accent>> = emotionAccents;

export const accentOf = ({ id, group }: Pick<Measure, 'id' | 'group'>) =>
  accentsById[id] ?? groupAccents[group];
