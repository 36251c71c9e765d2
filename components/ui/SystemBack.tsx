// Gives Android's back button another job, for as long as the screen is the one in view.
import { useFocusEffect } from 'expo-router';
import { use } from 'react';

import { useServices } from '@/components/shell/ServicesContext';

import { Covered } from './Covered';

export function SystemBack({ onPress }: { onPress: () => void }) {
  const { onSystemBack } = useServices();
  const isCovered = use(Covered);
  useFocusEffect(() => (isCovered ? undefined : onSystemBack(onPress)));
  return null;
}
