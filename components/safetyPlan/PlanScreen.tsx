// The safety plan to read and act on. The emergency call and reasons for living come first, then the six steps.
import { itemsOf, planParts } from '@middlewater/core/safetyPlan';
import { StyleSheet } from 'react-native';

import { CallButton } from '@/components/crisis/CallButton';
import { Lifelines } from '@/components/crisis/Lifelines';
import { useHelpNumbers } from '@/components/crisis/useHelpNumbers';
import { useToday } from '@/components/data/useToday';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { space } from '@/constants/spacing';
import { howToUsePlan } from '@/content/safetyPlan';
import { planDocument } from '@/services/safetyPlan/planDocument';

import { NoPlanScreen } from './NoPlanScreen';
import { PartCard } from './PartCard';
import { PlanHistoryLink } from './PlanHistoryLink';
import { usePlan } from './usePlan';

const steps = planParts.filter((part) => part !== 'reasons');

export function PlanScreen() {
  const { plan, status } = usePlan();
  const { documents } = useServices();
  const numbers = useHelpNumbers();
  const today = useToday();
  const share = useAction(() => documents.share(planDocument(plan, numbers, today)));
  if (status !== 'written') return <NoPlanScreen status={status} />;

  const hasReasons = plan.reasons.length > 0;
  const reasons = <PartCard part="reasons" items={itemsOf(plan, 'reasons')} />;
  return (
    <Screen
      title="My safety plan"
      subtitle={howToUsePlan}
      closingLine="You might give a copy to someone you trust."
    >
      <CallButton name={numbers.emergencyName} number={numbers.emergencyNumber} accent="red" />
      <PlanHistoryLink when="unseen" />
      {hasReasons && reasons}
      {steps.map((part) => (
        <PartCard key={part} part={part} items={itemsOf(plan, part)}>
          {part === 'professionals' && (
            <>
              <Divider style={styles.divider} />
              <Lifelines numbers={numbers} />
            </>
          )}
        </PartCard>
      ))}
      {!hasReasons && reasons}
      <PlanHistoryLink when="seen" />
      <Problem message={share.problem} />
      <Button
        label="Share as a PDF"
        icon="share-outline"
        look="soft"
        busy={share.busy}
        onPress={() => share.run()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: space.sm } });
