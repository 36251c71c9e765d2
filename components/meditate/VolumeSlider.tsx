// A volume, from off to full.
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/ui/Layout';
import { SliderTrack } from '@/components/ui/SliderTrack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, size } from '@/constants/spacing';
import { loudestLevel } from '@/services/meditation/choices';

interface Props {
  label: string;
  level: number;
  onChange: (level: number) => void;
}

export function VolumeSlider({ label, level, onChange }: Props) {
  const colors = useColors();
  const reading = level === 0 ? 'Off' : `${(100 * level) / loudestLevel}%`;
  return (
    <View>
      <Inline spread wrap aria-hidden>
        <Text variant="strong">{label}</Text>
        <Text variant="label" ink="muted">
          {reading}
        </Text>
      </Inline>
      <SliderTrack
        label={label}
        lastStop={loudestLevel}
        stop={level}
        reading={reading}
        onChange={onChange}
        style={styles.track}
      >
        <View style={[styles.bar, { flexGrow: level, backgroundColor: colors.green }]} />
        <View style={[styles.thumb, { backgroundColor: colors.green }]} />
        <View style={[styles.bar, { flexGrow: loudestLevel - level, backgroundColor: colors.inset }]} />
      </SliderTrack>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', height: size.touch },
  bar: { height: 6, borderRadius: radius.round },
  thumb: { width: 24, height: 24, marginHorizontal: -2, zIndex: 1, borderRadius: radius.round },
});
