// The card's emotions, or the other things that the person tracks.
import type { Measure, Ratings } from '@middlewater/core/diaryMeasures';

import type { Draft } from '@/services/diary/drafts';

import { groupTitles } from '../measureLook';
import { CardPart } from './CardPart';
import { MeasureInput } from './MeasureInput';
import type { ChangeCard } from './useCard';

interface Props {
  group: 'emotion' | 'other';
  measures: readonly Measure[];
  card: Ratings;
  typed?: Draft['typed'];
  onChange: ChangeCard;
}

export function MeasuresCard({ group, measures, card, typed, onChange }: Props) {
  const shown = measures.filter((measure) => measure.group === group);
  if (shown.length === 0) return null;
  return (
    <CardPart
      title={groupTitles[group]}
      hint={group === 'emotion' ? 'At their strongest. You can skip any.' : undefined}
    >
      {shown.map((measure) => (
        <MeasureInput
          key={measure.id}
          measure={measure}
          value={measure.valueIn(card)}
          typed={typed?.[measure.id]}
          onChange={onChange}
        />
      ))}
    </CardPart>
  );
}
