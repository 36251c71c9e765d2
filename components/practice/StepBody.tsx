// A step's instruction, and whatever its kind gives the person to do.
import { limits } from '@middlewater/core/limits';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Accent } from '@/constants/colors';
import type { Step } from '@/types/skill';

import { Options } from './Options';
import { TimerFace } from './TimerFace';
import type { Timer } from './useCountdown';
import type { DraftProps } from './useDraft';

interface Props extends DraftProps {
  step: Step;
  accent: Accent;
  timer: Timer;
  error?: string;
}

export function StepBody({ step, accent, timer, error, draft: { written, chosen }, onChange }: Props) {
  const instruction = <Text variant="lead">{step.text}</Text>;
  if (step.kind === 'read') return <Card accent={accent}>{instruction}</Card>;
  return (
    <>
      {instruction}
      {(step.kind === 'timed' || step.kind === 'breathing') && (
        <TimerFace step={step} accent={accent} timer={timer} />
      )}
      {step.kind === 'write' && (
        <TextField
          multiline
          label="Your answer (optional)"
          hint={`For example: ${step.sample}`}
          limit={limits.answer}
          error={error}
          value={written[step.title] ?? ''}
          onChangeText={(words) => onChange({ written: { ...written, [step.title]: words } })}
        />
      )}
      {step.kind === 'choose' && (
        <Options
          step={step}
          accent={accent}
          chosen={chosen[step.title] ?? []}
          onChange={(options) => onChange({ chosen: { ...chosen, [step.title]: options } })}
        />
      )}
    </>
  );
}
