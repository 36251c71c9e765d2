// The control for one measure: a slider, yes or no, or a typed amount.
import { withAnswer } from '@middlewater/core/diaryAnswers';
import { labelWithUnit, type Measure } from '@middlewater/core/diaryMeasures';
import { readAmount } from '@middlewater/core/typedAmount';
import { useState } from 'react';

import { RatingSlider } from '@/components/ui/RatingSlider';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

import { accentOf } from '../measureLook';
import type { ChangeCard } from './useCard';
import { YesOrNo } from './YesOrNo';

interface Props {
  measure: Measure;
  value: number | undefined;
  typed?: string;
  onChange: ChangeCard;
}

export function MeasureInput(props: Props) {
  const { measure, value, onChange } = props;
  // A day with no urges should not be drawn in the colour of trouble.
  const accent = value === 0 ? 'muted' : accentOf(measure);
  const answer = (fresh?: number) => onChange((card) => withAnswer(card, measure, { value: fresh }));

  if (measure.type === 'number') return <AmountInput {...props} />;
  if (measure.type === 'scale')
    return (
      <RatingSlider
        label={measure.label}
        accent={accent}
        value={value}
        onChange={answer}
        onClear={() => answer()}
      />
    );
  return (
    <YesOrNo
      label={measure.label}
      value={value === undefined ? undefined : value > 0}
      // Tapping the chosen answer again takes it back.
      onChange={(yes) => answer(Number(yes) === value ? undefined : Number(yes))}
    >
      <Text variant="strong">{measure.label}</Text>
    </YesOrNo>
  );
}

function AmountInput({ measure, value, typed, onChange }: Props) {
  // "7:" is not a mistake while "7:30" is being typed.
  const [isTyping, setTyping] = useState(false);
  const plain = String(value ?? '');
  const isReworded = value !== undefined && typed !== undefined && typed.trim() !== plain;
  return (
    <TextField
      label={labelWithUnit(measure)}
      inputMode="decimal"
      value={typed ?? plain}
      hint={isReworded ? `Counts as ${plain} ${measure.unit ?? ''}`.trim() : undefined}
      error={isTyping ? undefined : readAmount(typed ?? '', measure).problem}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      onChangeText={(text) =>
        onChange((card) => withAnswer(card, measure, { value: readAmount(text, measure).value }), {
          [measure.id]: text,
        })
      }
    />
  );
}
