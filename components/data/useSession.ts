// The session's actions: signing in and out, and the account.
import { useContext } from 'react';

import { SessionContext } from './SessionContext';

export function useSession() {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs a SessionContext above it.');
  return session;
}
