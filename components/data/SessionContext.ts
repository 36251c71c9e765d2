// The app's one session.
import { createContext } from 'react';

import type { Session } from '@/services/session/session';

export const SessionContext = createContext<Session | null>(null);
