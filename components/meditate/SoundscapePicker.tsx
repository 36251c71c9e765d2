// The four soundscapes and "None", as pictures. A locked one leads to the Paywall.
import type { SoundscapeId } from '@middlewater/core/media';
import { StyleSheet, View } from 'react-native';

import { useAccess } from '@/components/premium/useAccess';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';
import { soundscapes } from '@/content/meditations';

import { accentOf } from './Backdrop';
import { Scene } from './Scene';
import { useDownloaded } from './useDownloaded';
import { useIsCompact } from './useIsCompact';

const options = [
  { id: null, title: 'None', summary: 'Only the guide, and a bell at the end.' },
  ...soundscapes,
];

interface Props {
  value: SoundscapeId | null;
  onChange: (soundscape: SoundscapeId | null) => void;
}

export function SoundscapePicker({ value, onChange }: Props) {
  const { may, ifAllowed } = useAccess();
  const isDownloaded = useDownloaded();
  return (
    <Column gap="sm">
      <View role="radiogroup" aria-label="Soundscape" style={styles.options}>
        {options.map(({ id, title }) => (
          <Option
            key={title}
            id={id}
            title={title}
            chosen={id === value}
            locked={id !== null && !may({ type: 'media', id })}
            onPress={() => (id ? ifAllowed({ type: 'media', id }, () => onChange(id)) : onChange(null))}
          />
        ))}
      </View>
      <Text variant="small" ink="muted" centred>
        {options.find(({ id }) => id === value)?.summary}
        {value && isDownloaded(value) && ' On this phone.'}
      </Text>
    </Column>
  );
}

interface OptionProps {
  id: SoundscapeId | null;
  title: string;
  chosen: boolean;
  locked: boolean;
  onPress: () => void;
}

function Option({ id, title, chosen, locked, onPress }: OptionProps) {
  const colors = useColors();
  const accent = accentOf(id);
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      aria-label={locked ? `${title}, locked` : title}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, chosen && { borderColor: colors[accent] }]}>
        <Scene soundscape={id} diameter={useIsCompact() ? 38 : 48} />
        {(chosen || locked) && (
          <View style={[styles.mark, { backgroundColor: chosen ? colors[accent] : colors.inset }]}>
            <Icon name={chosen ? 'checkmark' : 'lock-closed'} ink={chosen ? 'onAccent' : 'muted'} size={12} />
          </View>
        )}
      </View>
      <Text variant="caption" ink={chosen ? accent : 'muted'} style={styles.title}>
        {title}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', rowGap: space.sm },
  option: { alignItems: 'center', gap: space.xs },
  ring: { padding: space.xxs, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.round },
  mark: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  title: { paddingHorizontal: space.xs },
});
