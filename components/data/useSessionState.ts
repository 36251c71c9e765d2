// A part of the session's state. The selector must not build a new object.
import { useStore } from 'zustand';

import type { SessionState } from '@/services/session/lifecycle';

import { useSession } from './useSession';

export function useSessionState<Part>(selector: (state: SessionState) => Part): Part {
  return useStore(useSession().state, selector);
}
