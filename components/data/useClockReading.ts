// A value that depends on the time, read again as each minute starts and when the app comes to the foreground.
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/components/shell/ServicesContext';
import type { Clock } from '@/types/services';

const minuteMs = 60_000;

/** The component renders again only when the reading differs. */
export function useClockReading<Reading extends string | number | boolean>(read: (clock: Clock) => Reading) {
  const { clock, onForeground } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function tick() {
        clearTimeout(timer);
        timer = setTimeout(tick, minuteMs - (clock.now().getTime() % minuteMs));
        listener();
      }
      tick();
      const stop = onForeground(tick);
      return () => {
        clearTimeout(timer);
        stop();
      };
    },
    [clock, onForeground],
  );
  return useSyncExternalStore(subscribe, () => read(clock));
}
