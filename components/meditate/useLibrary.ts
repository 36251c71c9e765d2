import { useState } from 'react';

import { useSession } from '@/components/data/useSession';
import { useServices } from '@/components/shell/ServicesContext';
import { createLibrary } from '@/services/media/library';

export function useLibrary() {
  const services = useServices();
  const session = useSession();
  const [library] = useState(() => createLibrary(services, session));
  return library;
}
