// Runs what a button starts: once at a time, with a busy state and a message when it fails.
import { useRef, useState } from 'react';

import { describeProblem } from '@/services/problems';

export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [state, setState] = useState<{ busy: boolean; problem?: string }>({ busy: false });
  // State would let a second tap in before the next render.
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const problem = await action(...args).then(() => undefined, describeProblem);
    running.current = false;
    setState({ busy: false, problem });
  }

  return { ...state, run };
}
