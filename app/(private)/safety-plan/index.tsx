import { planParts } from '@middlewater/core/safetyPlan';
import { useLocalSearchParams } from 'expo-router';

import { BuilderScreen } from '@/components/safetyPlan/BuilderScreen';
import { NotFound } from '@/components/shell/NotFound';

export default function SafetyPlanRoute() {
  const { part } = useLocalSearchParams();
  const only = planParts.find((known) => known === part);
  return part && !only ? <NotFound /> : <BuilderScreen only={only} />;
}
