// A 0–5 slider that takes a tap, a drag, the keyboard or a screen reader's swipe. Untouched, it is not rated.
import { highestRating } from '@middlewater/core/diaryCard';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import type { Accent } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';

import { Icon } from './Icon';
import { Press } from './Press';
import { SliderTrack } from './SliderTrack';
import { Text } from './Text';
import { useColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

const stops = Array.from({ length: highestRating + 1 }, (_, stop) => stop);
const strengthWords = ['None', 'Slight', 'Mild', 'Moderate', 'Strong', 'Extreme'];

interface Props {
  label: string;
  value: number | undefined;
  onChange: (value: number) => void;
  /** Offers a way back to "not rated". */
  onClear?: () => void;
  accent?: Accent;
  /** A word for each stop. */
  words?: readonly string[];
}

export function RatingSlider({
  label,
  value,
  onChange,
  onClear,
  accent = 'green',
  words = strengthWords,
}: Props) {
  const colors = useColors();
  const { haptics } = useServices();
  const isTextLarge = useIsTextLarge();
  const rated = value !== undefined;
  const isClearable = rated && !!onClear;
  const word = rated ? words[value] : 'Not rated';

  function rate(next: number) {
    haptics.tick();
    onChange(next);
  }
  const reading = (
    <Text
      variant={rated ? 'label' : 'small'}
      ink={rated ? accent : 'muted'}
      aria-hidden
      style={isTextLarge && !isClearable && styles.asTallAsClear}
    >
      {word}
    </Text>
  );

  return (
    <View>
      <View style={[styles.header, isTextLarge && styles.stacked]}>
        <Text variant="strong" aria-hidden>
          {label}
        </Text>
        {isClearable ? (
          <Press aria-label={`Clear ${label}`} onPress={onClear} style={styles.clear}>
            {reading}
            <Icon name="close-circle-outline" size={18} />
          </Press>
        ) : (
          reading
        )}
      </View>
      <SliderTrack
        label={label}
        lastStop={highestRating}
        stop={value}
        reading={rated ? `${value}, ${word}` : word}
        onChange={rate}
        style={[styles.track, { backgroundColor: rated ? colors.wash[accent] : colors.inset }]}
      >
        {stops.map((stop) => (
          <View key={stop} style={[styles.stop, stop === value && { backgroundColor: colors[accent] }]}>
            <Text variant="strong" ink={stop === value ? 'onAccent' : 'muted'}>
              {stop}
            </Text>
          </View>
        ))}
      </SliderTrack>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    minHeight: size.touch,
  },
  // Left to wrap, a short word would jump up beside the label and move the track from under the thumb.
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start', paddingTop: space.sm },
  asTallAsClear: { minHeight: size.touch },
  clear: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  track: { flexDirection: 'row', minHeight: size.touch, borderRadius: radius.round },
  stop: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
