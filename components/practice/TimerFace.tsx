// What a timer shows: a ring with the time left, or the orb with the count of breaths.
import { breathSeconds } from '@middlewater/core/breathing';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BreathingOrb } from '@/components/ui/BreathingOrb';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Column } from '@/components/ui/Layout';
import { ProgressRing } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Accent } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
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
  const isShort = useWindowDimensions().height < 700;
  const diameter = isShort ? 128 : 240;
  const colors = useColors();
  const left = formatCountdown(timer.seconds - timer.elapsed);
  useAnnouncement(timer.ended ? ending : null);
  return (
    <Column centred gap={isShort ? 'sm' : 'md'} style={!isShort && styles.roomy}>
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
        <View
          style={[
            styles.dial,
            !isShort && styles.rimmed,
            { backgroundColor: colors.card, boxShadow: colors.shadow },
          ]}
        >
          <ProgressRing
            label={`${left} left`}
            fraction={timer.elapsed / timer.seconds}
            accent={accent}
            diameter={diameter}
          >
            <Text variant={isShort ? 'title' : 'display'} maxFontSizeMultiplier={1.4}>
              {left}
            </Text>
          </ProgressRing>
        </View>
      )}
      <Text variant="small" ink="muted" centred>
        {caption(step, timer)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  roomy: { marginTop: space.xxl },
  dial: { borderRadius: radius.round },
  rimmed: { padding: space.sm },
});
