// The end of a sitting, by the bell or by choice.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import type { Sitting } from '@/services/meditation/sitting';
import { counted } from '@/services/wording';

import { accentOf, Backdrop } from './Backdrop';
import { Ring } from './Face';
import { useIsCompact } from './useIsCompact';
import type { Playback } from './usePlayer';

interface Props {
  playback: Playback;
  sitting: Sitting;
  message: string;
  /** The ways on from here. */
  children: ReactNode;
}

export function Afterwards({ playback: { session, soundscape }, sitting, message, children }: Props) {
  const seconds = Math.floor(useStore(sitting.state).elapsed);
  const listened = seconds < 60 ? counted(seconds, 'second') : counted(Math.floor(seconds / 60), 'minute');
  const accent = accentOf(soundscape);
  return (
    <Screen title={session.title} step="afterwards" backdrop={<Backdrop accent={accent} />} footer={children}>
      <Column centred gap="lg" style={!useIsCompact() && styles.roomy}>
        <Ring sitting={sitting} accent={accent} soundscape={soundscape} />
        <Text variant="figure" centred>
          You listened for {listened.replace(' ', '\u00A0')}
        </Text>
        <Text ink="muted" centred>
          {message}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ roomy: { marginTop: space.xxl } });
