// The row that opens the safety plan.
import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';

import { usePlan } from './usePlan';

export function PlanRow() {
  const subtitle = usePlan().status === 'blank' ? 'To write in a calmer moment' : 'Your own steps, in order';
  return (
    <Row
      icon="shield-checkmark-outline"
      accent="blue"
      title="My safety plan"
      subtitle={subtitle}
      onPress={() => router.push('/crisis/plan')}
    />
  );
}
