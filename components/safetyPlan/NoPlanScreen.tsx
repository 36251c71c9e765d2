// Stands where the plan would, when none is written or it can't be read yet. The numbers are there either way.
import { router } from 'expo-router';

import { Lifelines } from '@/components/crisis/Lifelines';
import { useHelpNumbers } from '@/components/crisis/useHelpNumbers';
import { useAppLock } from '@/components/lock/useAppLock';
import { useUnlock } from '@/components/lock/useUnlock';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

import { PlanHistoryLink } from './PlanHistoryLink';

export function NoPlanScreen({ status }: { status: 'closed' | 'downloading' | 'blank' }) {
  const numbers = useHelpNumbers();
  return (
    <Screen title="My safety plan" subtitle="Your own steps and people, ready for a hard night.">
      <PlanHistoryLink when="unseen" />
      {status === 'downloading' && <Loading label="Looking for your plan. This needs a connection." />}
      {status === 'closed' && (
        <EmptyState
          icon="shield-checkmark-outline"
          accent="blue"
          title="A plan is private"
          message="It opens once Middlewater is unlocked and you're signed in."
        >
          <WayToPlan />
        </EmptyState>
      )}
      {status === 'blank' && (
        <EmptyState
          icon="shield-checkmark-outline"
          title="Best written in a calm moment"
          message="A few short questions, with examples to tap. You can answer them alone or with your therapist, and stop at any point."
        >
          <Button label="Start my plan" onPress={() => router.push('/safety-plan')} />
        </EmptyState>
      )}
      <Section title="If you need someone now">
        <Lifelines numbers={numbers} />
      </Section>
      <PlanHistoryLink when="seen" />
    </Screen>
  );
}

/** It unlocks here, because going to the lock screen would close Crisis. */
function WayToPlan() {
  const unlock = useUnlock();
  if (!useAppLock().isLocked) {
    return <Button label="Sign in" look="soft" accent="blue" onPress={() => router.dismissTo('/')} />;
  }
  return (
    <>
      <Problem message={unlock.problem} />
      <Button
        label="Unlock"
        icon="lock-open-outline"
        look="soft"
        accent="blue"
        busy={unlock.busy}
        onPress={() => unlock.run()}
      />
    </>
  );
}
