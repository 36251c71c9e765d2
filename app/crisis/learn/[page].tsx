import { useLocalSearchParams } from 'expo-router';

import { LearnScreen } from '@/components/crisis/LearnScreen';
import { NotFound } from '@/components/shell/NotFound';
import { crisisPages } from '@/content/understandingCrisis';

export default function LearnRoute() {
  const params = useLocalSearchParams();
  const page = crisisPages.find(({ id }) => id === params.page);
  return page ? <LearnScreen page={page} /> : <NotFound />;
}
