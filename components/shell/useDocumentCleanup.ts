// A shared file outlives its share only if the app was killed meanwhile. It goes at the next launch, or with the account.
import { useEffect } from 'react';

import { useSession } from '@/components/data/useSession';

import { useServices } from './ServicesContext';

export function useDocumentCleanup() {
  const { documents } = useServices();
  const session = useSession();
  useEffect(() => {
    // Each share clears the folder first, so a failure here must not stop the app from opening.
    documents.discardAll().catch(() => undefined);
    return session.onWipe(documents.discardAll);
  }, [documents, session]);
}
