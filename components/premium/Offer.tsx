// The plans, exactly what will be charged and when, and the button that starts one.
import { shiftDay, type Day } from '@middlewater/core/days';
import { useState } from 'react';

import { useToday } from '@/components/data/useToday';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Loading } from '@/components/ui/Loading';
import { Problem } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import type { Subscriber } from '@/services/premium/subscription';
import { describeProblem } from '@/services/problems';
import { counted, formatDay } from '@/services/wording';
import type { Plan } from '@/types/billing';

import { PlanOption, priceOf } from './PlanOption';
import { usePlans } from './usePlans';

function termsOf(plan: Plan, today: Day) {
  const start = plan.trialDays
    ? `Free for ${counted(plan.trialDays, 'day')}, then ${priceOf(plan)}. The first charge is on ${formatDay(shiftDay(today, plan.trialDays), 'full')}.`
    : `${priceOf(plan)}. The first charge is today.`;
  return `${start} It renews each ${plan.period} until you cancel. Cancel at any time in your app store's subscription settings, at least a day before a charge to avoid it.`;
}

export function Offer({ subscriber }: { subscriber: Subscriber }) {
  const today = useToday();
  const { plans, reload } = usePlans(subscriber);
  const [picked, pick] = useState<Plan>();
  const buy = useAction((plan: Plan) =>
    subscriber
      .purchase(plan.id)
      .catch((error: unknown) =>
        showToast(describeProblem(error, "The purchase didn't go through. You are still on the free plan.")),
      ),
  );

  if (!plans) return <Loading label="Asking the store for prices…" />;
  const chosen = picked ?? plans[0];
  if (!chosen) {
    return (
      <Problem message="We couldn't get prices from the store. Check your connection.">
        <Button label="Try again" accent="clay" onPress={reload} />
      </Problem>
    );
  }
  return (
    <Card accent="violet">
      <Column gap="sm" role="radiogroup" aria-label="Plan">
        {plans.map((plan) => (
          <PlanOption key={plan.id} plan={plan} chosen={plan === chosen} onPress={() => pick(plan)} />
        ))}
      </Column>
      <Button
        label={chosen.trialDays ? `Start ${chosen.trialDays}-day free trial` : 'Subscribe'}
        accent="violet"
        busy={buy.busy}
        onPress={() => buy.run(chosen)}
      />
      <Text variant="small" ink="muted">
        {termsOf(chosen, today)}
      </Text>
    </Card>
  );
}
