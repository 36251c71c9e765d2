// What a timer shows: a ring with the time left, or the orb with the count of breaths.
import { breathSeconds } from '@middlewater/core/breathing';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BreathingOrb } from '@/components/ui/BreathingOrb';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Column } from '@/components/ui/Layout';
import { ProgressRing } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { counted, formatCountdown } from '@/services/wording';
import type { Step } from '@/types/skill';

import type { Timer } from './useCountdown';

type TimedStep = Extract<Step, { kind: 'timed' | 'breathing' }>;

const ending = 'Done. Move on when you are ready.';

function caption(step: TimedStep, { running, ended, elapsed }: Timer) {
  if (ended) return ending;
  if (!running && elapsed > 0) return 'Paused';
  if (step.kind === 'timed') return running ? 'You can move on at any time.' : 'Start when you are ready.';
  return running
    ? `Breath ${Math.floor(elapsed / breathSeconds(step.pace)) + 1} of ${step.breaths}`
    : counted(step.breaths, 'breath');
}

export function TimerFace({ step, accent, timer }: { step: TimedStep; accent: Accent; timer: Timer }) {
  // On a short phone it shrinks, to stay in view under the instruction.
  const diameter = useWindowDimensions().height < 700 ? 128 : 220;
  const left = formatCountdown(timer.seconds - timer.elapsed);
  useAnnouncement(timer.ended ? ending : null);
  return (
    <Column centred gap="sm" style={styles.face}>
      {timer.running && <KeepAwake />}
      {step.kind === 'breathing' ? (
        <BreathingOrb
          pace={step.pace}
          elapsedSeconds={timer.elapsed}
          running={timer.running}
          accent={accent}
          diameter={diameter}
        />
      ) : (
        <ProgressRing
          label={`${left} left`}
          fraction={timer.elapsed / timer.seconds}
          accent={accent}
          diameter={diameter}
        >
          <Text variant="display" maxFontSizeMultiplier={1}>
            {left}
          </Text>
        </ProgressRing>
      )}
      <Text variant="small" ink="muted" centred>
        {caption(step, timer)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ face: { marginTop: space.sm } });
