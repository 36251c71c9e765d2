// A sitting under way: the picture or the orb, the time left, the caption, and three controls.
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Covered } from '@/components/ui/Covered';
import { Icon } from '@/components/ui/Icon';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Column, Inline } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Press } from '@/components/ui/Press';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import type { Sitting } from '@/services/meditation/sitting';

import { accentOf, Backdrop } from './Backdrop';
import { Caption, Orb, Ring, TimeLeft } from './Face';
import { SideButton } from './SideButton';
import { SoundSettings } from './SoundSettings';
import type { Choosing } from './useChoices';
import { useIsCompact } from './useIsCompact';
import type { Playback } from './usePlayer';

const refusal = "The sound can't start just now, perhaps because of a call. Tap Play when it is over.";

interface Props extends Choosing {
  playback: Playback;
  sitting: Sitting;
  /** More for the Sound sheet. */
  children?: ReactNode;
}

export function Listening({ playback, sitting, ...settings }: Props) {
  const { session, phase, soundscape, hasVoice } = playback;
  const { screenOn, captions, voiceLevel } = settings.choices;
  const { pace } = session.script;
  const colors = useColors();
  const isCompact = useIsCompact();
  // Behind the app lock the sound goes on, with nothing drawn, announced or keeping the screen awake.
  const isInView = !use(Covered);
  const accent = accentOf(soundscape);
  const isPlaying = phase === 'playing';

  return (
    <Screen
      title={session.title}
      step="listening"
      backdrop={<Backdrop accent={accent} />}
      footer={
        <Inline centred gap="xxl">
          <SoundSettings hasSoundscape={soundscape !== null} {...settings} />
          <Press
            aria-label={isPlaying ? 'Pause' : 'Play'}
            onPress={isPlaying ? sitting.pause : sitting.play}
            style={[styles.play, { backgroundColor: colors[accent] }]}
          >
            <Icon name={isPlaying ? 'pause' : 'play'} ink="onAccent" size={30} />
          </Press>
          <SideButton icon="stop" label="End" onPress={playback.player.stop} />
        </Inline>
      }
    >
      <Problem message={phase === 'refused' ? refusal : null} />
      {isInView && (
        <Column centred gap={isCompact ? 'xs' : 'lg'} style={!isCompact && styles.roomy}>
          {isPlaying && screenOn && <KeepAwake />}
          {pace ? (
            <Orb sitting={sitting} accent={accent} pace={pace} />
          ) : (
            <Ring sitting={sitting} accent={accent} soundscape={soundscape} />
          )}
          <TimeLeft sitting={sitting} quiet={!!pace} />
          {!isPlaying && <Text ink="muted">Paused</Text>}
          {(captions || !hasVoice) && <Caption sitting={sitting} isSpoken={hasVoice && voiceLevel > 0} />}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  roomy: { marginTop: space.xxl },
  play: { width: 68, height: 68, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
