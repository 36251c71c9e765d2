// A step's timer. It waits for a tap, pauses when another screen opens over it, and ends with a haptic.
import { pauseAt, runFrom, unstarted } from '@middlewater/core/countdown';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/components/shell/ServicesContext';

export function useCountdown(seconds: number) {
  const { clock, haptics } = useServices();
  const navigation = useNavigation();
  const [countdown, setCountdown] = useState(unstarted);
  const elapsed = Math.min(seconds, countdown.bankedMs / 1000);
  const ended = seconds > 0 && elapsed === seconds;
  const running = countdown.runningSince !== null && !ended;

  useEffect(() => {
    if (!running) return;
    const toNextSecond = 1000 - (countdown.bankedMs % 1000);
    const timer = setTimeout(() => setCountdown(runFrom(countdown, clock.now().getTime())), toNextSecond);
    const stopListening = navigation.addListener('blur', () =>
      setCountdown(pauseAt(countdown, clock.now().getTime())),
    );
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [running, countdown, clock, navigation]);

  useEffect(() => {
    if (ended) haptics.nudge();
  }, [ended, haptics]);

  return {
    seconds,
    elapsed,
    running,
    ended,
    start: () => setCountdown(runFrom(ended ? unstarted : countdown, clock.now().getTime())),
    pause: () => setCountdown(pauseAt(countdown, clock.now().getTime())),
    reset: () => setCountdown(unstarted),
  };
}

export type Timer = ReturnType<typeof useCountdown>;
