// The parts of the player that move with time. Each draws again only when its own reading changes.
import type { BreathPace } from '@middlewater/core/breathing';
import type { SoundscapeId } from '@middlewater/core/media';
import { useStore } from 'zustand';

import { BreathingOrb } from '@/components/ui/BreathingOrb';
import { ProgressRing } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { captionAt } from '@/services/meditation/captions';
import type { Sitting } from '@/services/meditation/sitting';
import { counted, formatCountdown } from '@/services/wording';

import { Scene } from './Scene';
import { useIsCompact } from './useIsCompact';

interface Props {
  sitting: Sitting;
  accent: Accent;
}

const useWholeSeconds = (sitting: Sitting) => useStore(sitting.state, ({ elapsed }) => Math.floor(elapsed));
const useDiameter = () => (useIsCompact() ? 148 : 280);

export function Orb({ sitting, ...look }: Props & { pace: BreathPace }) {
  const { elapsed, phase } = useStore(sitting.state);
  return (
    <BreathingOrb elapsedSeconds={elapsed} running={phase === 'playing'} diameter={useDiameter()} {...look} />
  );
}

export function Ring({ sitting, accent, soundscape }: Props & { soundscape: SoundscapeId | null }) {
  const diameter = useDiameter();
  const fraction = useWholeSeconds(sitting) / sitting.timeline.bellAt;
  return (
    <ProgressRing label="Time passed" fraction={fraction} accent={accent} diameter={diameter}>
      <Scene soundscape={soundscape} diameter={diameter - space.xxl} />
    </ProgressRing>
  );
}

/** Under the orb it is `quiet`, so that the breath's own words lead. */
export function TimeLeft({ sitting, quiet }: Pick<Props, 'sitting'> & { quiet: boolean }) {
  const large = useIsCompact() ? 'title' : 'display';
  const left = sitting.timeline.bellAt - useWholeSeconds(sitting);
  const spoken = `${counted(Math.floor(left / 60), 'minute')} ${counted(left % 60, 'second')} left`;
  return (
    <Text
      role="timer"
      aria-label={spoken}
      variant={quiet ? 'strong' : large}
      ink={quiet ? 'muted' : 'text'}
      maxFontSizeMultiplier={quiet ? undefined : 1.4}
    >
      {formatCountdown(left)}
    </Text>
  );
}

/** A screen reader says it only when the voice doesn't. */
export function Caption({ sitting, isSpoken }: Pick<Props, 'sitting'> & { isSpoken: boolean }) {
  const caption = useStore(sitting.state, ({ elapsed }) => captionAt(sitting.timeline, elapsed));
  useAnnouncement(isSpoken ? null : caption);
  return (
    <Text variant={useIsCompact() ? 'body' : 'lead'} centred>
      {caption}
    </Text>
  );
}
