// A row of equal stops that takes a tap, a drag, the keyboard or a screen reader's swipe. Its children draw it.
import { useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTapOrDrag } from './useTapOrDrag';

const steps: Record<string, number> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};
const actions = [{ name: 'increment' }, { name: 'decrement' }];

interface Props extends Pick<ViewProps, 'children' | 'style'> {
  label: string;
  /** Stops count from 0. */
  lastStop: number;
  stop: number | undefined;
  /** What a screen reader says of the stop. */
  reading: string | undefined;
  onChange: (stop: number) => void;
}

export function SliderTrack({ label, lastStop, stop, reading, onChange, style, ...rest }: Props) {
  const [track, setTrack] = useState<View | null>(null);

  function moveTo(wanted: number) {
    const next = Math.max(0, Math.min(lastStop, wanted));
    if (next !== stop) onChange(next);
  }
  function obey(command: string) {
    const step = steps[command];
    if (step) moveTo((stop ?? -1) + step);
    else if (/^\d$/.test(command) && Number(command) <= lastStop) moveTo(Number(command));
  }
  const touch = useTapOrDrag((pageX) => {
    // Measured at the touch, since a layout event can come after the first tap on a busy screen.
    const box = track?.getBoundingClientRect();
    if (box?.width) moveTo(Math.floor(((pageX - box.left) / box.width) * (lastStop + 1)));
  });
  const keyboard = { onKeyDown: (event: { nativeEvent: { key: string } }) => obey(event.nativeEvent.key) };

  return (
    <View
      ref={setTrack}
      accessible
      // iOS makes a view adjustable only by this name. With role="slider", VoiceOver's swipes do nothing.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastStop}
      aria-valuenow={stop ?? 0}
      aria-valuetext={reading}
      accessibilityActions={actions}
      onAccessibilityAction={(event) => obey(event.nativeEvent.actionName)}
      style={[styles.track, style]}
      {...touch}
      {...keyboard}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ track: { touchAction: 'pan-y', userSelect: 'none' } });
