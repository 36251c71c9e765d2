// Back, the timer's button and the way forward, all under the thumb. Whichever comes next is the filled one.
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import type { Accent } from '@/constants/colors';

import type { Timer } from './useCountdown';

interface Props {
  accent: Accent;
  timer: Timer;
  onBack?: () => void;
  forward: ButtonProps;
}

function timerButton({ running, ended, elapsed, start, pause }: Timer): ButtonProps {
  if (running) return { label: 'Pause', icon: 'pause', look: 'soft', grow: true, onPress: pause };
  if (ended) return { label: 'Again', icon: 'refresh', look: 'soft', onPress: start };
  return { label: elapsed > 0 ? 'Resume' : 'Start', icon: 'play', grow: true, onPress: start };
}

export function PlayerControls({ accent, timer, onBack, forward }: Props) {
  const isTimed = timer.seconds > 0;
  const leads = !isTimed || timer.ended;
  return (
    <Inline wrap spread>
      {onBack && <Button label="Back" look="soft" accent="muted" onPress={onBack} />}
      {isTimed && <Button accent={accent} {...timerButton(timer)} />}
      <Button accent={accent} look={leads ? 'filled' : 'soft'} grow={leads} {...forward} />
    </Inline>
  );
}
