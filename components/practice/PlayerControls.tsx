// Back, the timer's button and the way forward, all under the thumb. Whichever comes next is the filled one.
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/spacing';

import type { Timer } from './useCountdown';

interface Props {
  accent: Accent;
  timer: Timer;
  onBack?: () => void;
  forward: ButtonProps;
}

function timerButton({ running, ended, elapsed, start, pause }: Timer): ButtonProps {
  if (running) return { label: 'Pause', icon: 'pause', look: 'soft', onPress: pause };
  if (ended) return { label: 'Again', icon: 'refresh', look: 'soft', onPress: start };
  return { label: elapsed > 0 ? 'Resume' : 'Start', icon: 'play', onPress: start };
}

export function PlayerControls({ accent, timer, onBack, forward }: Props) {
  const isTimed = timer.seconds > 0;
  const leads = !isTimed || timer.ended;
  return (
    <Inline wrap>
      {onBack && <Button label="Back" look="soft" accent="muted" onPress={onBack} style={styles.narrow} />}
      {isTimed && (
        <Button accent={accent} style={leads ? styles.narrow : styles.wide} {...timerButton(timer)} />
      )}
      <Button
        accent={accent}
        look={leads ? 'filled' : 'soft'}
        style={leads ? styles.wide : styles.narrow}
        {...forward}
      />
    </Inline>
  );
}

// A narrow one still grows a little, so that it fills a line that large text has wrapped it onto.
const styles = StyleSheet.create({
  narrow: { flexGrow: 1, minWidth: 72, paddingHorizontal: space.sm },
  wide: { flexGrow: 100, paddingHorizontal: space.sm },
});
