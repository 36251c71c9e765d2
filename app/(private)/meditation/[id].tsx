import { useLocalSearchParams } from 'expo-router';

import { MeditationScreen } from '@/components/meditate/MeditationScreen';
import { NotFound } from '@/components/shell/NotFound';
import { findMeditation } from '@/content/meditations';

export default function MeditationRoute() {
  const session = findMeditation(useLocalSearchParams<{ id: string }>().id);
  return session ? <MeditationScreen key={session.id} session={session} /> : <NotFound />;
}
