// The length of a sitting: a step at a time with the buttons, or anywhere at once on the ruler.
import { maxMinutes, minMinutes, minutesStep } from '@middlewater/core/meditationTimeline';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/shell/ServicesContext';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Inline } from '@/components/ui/Layout';
import { SliderTrack } from '@/components/ui/SliderTrack';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import type { Accent } from '@/constants/colors';
import { radius, size } from '@/constants/spacing';
import { formatCountdown } from '@/services/wording';

const lastStop = (maxMinutes - minMinutes) / minutesStep;
const minutesAt = (stop: number) => minMinutes + stop * minutesStep;
const lengths = Array.from({ length: lastStop + 1 }, (_, stop) => minutesAt(stop));

interface Props {
  minutes: number;
  accent: Accent;
  onChange: (minutes: number) => void;
}

export function LengthPicker({ minutes, accent, onChange }: Props) {
  const colors = useColors();
  const { haptics } = useServices();
  const stepper = { backgroundColor: colors.wash[accent] };
  function choose(length: number) {
    haptics.tick();
    onChange(length);
  }

  return (
    <Column gap="xs">
      <Inline spread>
        <IconButton
          icon="remove"
          label="Shorter"
          disabled={minutes <= minMinutes}
          onPress={() => choose(minutes - minutesStep)}
          style={stepper}
        />
        <Text role="timer" aria-label={`${minutes} minutes`} variant="display" maxFontSizeMultiplier={1.1}>
          {formatCountdown(minutes * 60)}
        </Text>
        <IconButton
          icon="add"
          label="Longer"
          disabled={minutes >= maxMinutes}
          onPress={() => choose(minutes + minutesStep)}
          style={stepper}
        />
      </Inline>
      <SliderTrack
        label="Length"
        lastStop={lastStop}
        stop={lengths.indexOf(minutes)}
        reading={`${minutes} minutes`}
        onChange={(stop) => choose(minutesAt(stop))}
        style={styles.ruler}
      >
        {lengths.map((length) => (
          <View
            key={length}
            style={[
              styles.mark,
              length % 15 === 0 && styles.quarterHour,
              length === minutes && styles.chosen,
              { backgroundColor: length <= minutes ? colors[accent] : colors.outline },
            ]}
          />
        ))}
      </SliderTrack>
      <Inline spread aria-hidden>
        {[minMinutes, maxMinutes].map((end) => (
          <Text key={end} variant="caption" ink="muted">
            {end} min
          </Text>
        ))}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  ruler: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', height: size.touch },
  mark: { width: 2, height: 10, borderRadius: radius.round },
  quarterHour: { height: 20 },
  chosen: { width: 10, height: 36, marginHorizontal: -4 },
});
