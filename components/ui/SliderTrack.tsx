// A row of equal stops that takes a tap, a drag, the keyboard or a screen reader's swipe. Its children draw it.
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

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

export function SliderTrack({ label, lastStop, stop, reading, onChange, ...rest }: Props) {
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
  function follow({ x }: { x: number }) {
    // Measured at the touch, since a layout event can come after the first tap on a busy screen.
    const width = track?.getBoundingClientRect().width;
    if (width) moveTo(Math.floor((x / width) * (lastStop + 1)));
  }
  // Only a tap or a sideways drag counts, so scrolling past a slider never moves it.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-8, 8])
      .failOffsetY([-12, 12])
      .onStart(follow)
      .onUpdate(follow),
    Gesture.Tap().runOnJS(true).maxDistance(10).maxDuration(5000).onStart(follow),
  );
  const keyboard = { onKeyDown: (event: { nativeEvent: { key: string } }) => obey(event.nativeEvent.key) };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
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
        {...keyboard}
        {...rest}
      />
    </GestureDetector>
  );
}
