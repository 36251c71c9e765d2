import { moduleIds } from '@middlewater/core/modules';
import { useLocalSearchParams } from 'expo-router';

import { NotFound } from '@/components/shell/NotFound';
import { ModuleScreen } from '@/components/skills/ModuleScreen';

export default function ModuleRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const known = moduleIds.find((candidate) => candidate === id);
  return known ? <ModuleScreen module={known} /> : <NotFound />;
}
