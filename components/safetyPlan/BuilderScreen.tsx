// Writing the safety plan, one prompt at a time. With `only`, just that part is opened.
import { planParts, type PlanPart } from '@middlewater/core/safetyPlan';
import { router } from 'expo-router';
import { useState } from 'react';

import { goBack, useLeave } from '@/components/ui/navigation';
import { StepBar } from '@/components/ui/Progress';

import { BuilderStep } from './BuilderStep';
import { NoPlanScreen } from './NoPlanScreen';
import { usePlan } from './usePlan';

function showPlan() {
  goBack();
  router.navigate('/crisis/plan');
}

export function BuilderScreen({ only }: { only?: PlanPart }) {
  const [part, setPart] = useState<PlanPart>(planParts[0]);
  const { status } = usePlan();
  const leave = useLeave();
  const finish = () => leave(showPlan);
  if (status === 'downloading') return <NoPlanScreen status={status} />;
  if (only) return <BuilderStep part={only} isLast onNext={finish} />;

  const index = planParts.indexOf(part);
  const previous = planParts[index - 1];
  const next = planParts[index + 1];
  return (
    <BuilderStep
      key={part}
      part={part}
      progress={<StepBar step={index + 1} of={planParts.length} />}
      isLast={!next}
      onBack={previous && (() => setPart(previous))}
      onNext={next ? () => setPart(next) : finish}
    />
  );
}
