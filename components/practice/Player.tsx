// The one player: an opening, then a step at a time, then closing pages. Skills, Crisis and chain analysis all use it.
import { breathSeconds } from '@middlewater/core/breathing';
import { problemWith, text } from '@middlewater/core/fields';
import { limits } from '@middlewater/core/limits';
import type { ReactNode } from 'react';

import type { ButtonProps } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { StepBar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Accent } from '@/constants/colors';
import { openingPosition } from '@/services/practice/draft';
import type { Step } from '@/types/skill';

import { PlayerControls } from './PlayerControls';
import { StepBody } from './StepBody';
import { useCountdown } from './useCountdown';
import type { DraftProps } from './useDraft';

interface Page {
  title: string;
  subtitle?: string;
  body: ReactNode;
}

interface Props extends DraftProps {
  name: string;
  accent: Accent;
  opening?: Page;
  /** Stands above the first step, where there is no opening to hold it. */
  preface?: ReactNode;
  steps: readonly Step[];
  closing: readonly Page[];
  /** The last page's main action, and what went wrong with it. */
  finish: ButtonProps;
  problem?: string;
  onLeave?: () => void;
}

function secondsOf(step: Step | undefined) {
  if (step?.kind === 'breathing') return step.breaths * breathSeconds(step.pace);
  return step?.kind === 'timed' ? step.seconds : 0;
}

export function Player({
  name,
  accent,
  opening,
  preface,
  steps,
  closing,
  finish,
  problem,
  onLeave,
  draft,
  onChange,
}: Props) {
  const first = opening ? openingPosition : 0;
  const last = steps.length + closing.length - 1;
  const position = Math.min(last, Math.max(first, draft.position));
  const step = steps[position];
  const page = position === openingPosition ? opening : closing[position - steps.length];
  const timer = useCountdown(secondsOf(step));
  const answerProblem = step && problemWith(text(limits.answer), draft.written[step.title] ?? '');

  function move(by: number) {
    timer.reset();
    onChange({ position: position + by });
  }
  const next = {
    label: position === openingPosition ? 'Begin' : 'Next',
    disabled: !!answerProblem,
    onPress: () => move(1),
  };

  return (
    <Screen
      step={position}
      title={(step ?? page)?.title ?? name}
      subtitle={page?.subtitle}
      onBack={onLeave}
      above={<Place name={name} accent={accent} step={position + 1} of={steps.length} />}
      footer={
        <>
          {position === last && <Problem message={problem} />}
          <PlayerControls
            accent={accent}
            timer={timer}
            onBack={position > first ? () => move(-1) : undefined}
            forward={position === last ? finish : next}
          />
        </>
      }
    >
      {position === 0 && preface}
      {step ? (
        <StepBody key={position} {...{ step, accent, timer, draft, onChange }} error={answerProblem} />
      ) : (
        page?.body
      )}
    </Screen>
  );
}

function Place({ name, accent, step, of }: { name: string; accent: Accent; step: number; of: number }) {
  return (
    <Column gap="sm">
      <Inline spread wrap gap="xs">
        <Text variant="label" ink={accent}>
          {name}
        </Text>
        {step >= 1 && step <= of && (
          <Text variant="small" ink="muted" aria-hidden>
            Step {step} of {of}
          </Text>
        )}
      </Inline>
      {step >= 1 && <StepBar step={Math.min(step, of)} of={of} accent={accent} />}
    </Column>
  );
}
