// Which plan this account is on, what happens next, and the way to the store to change it.
import { wallTime } from '@middlewater/core/days';
import { router } from 'expo-router';

import { useClockReading } from '@/components/data/useClockReading';
import { usePremium } from '@/components/data/usePremium';
import { useSessionState } from '@/components/data/useSessionState';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { formatDay } from '@/services/wording';
import type { Subscription } from '@/types/billing';

import { AwaitingServer } from './AwaitingServer';
import { RestoreButton } from './RestoreButton';
import { useRunningSubscription, useSubscriber } from './SubscriberProvider';

function outlook(premium: boolean, end: string, subscription: Subscription | null) {
  if (!premium) {
    return end
      ? `Premium ended on ${end}. Everything you wrote is still yours to read and edit. If it has renewed, it opens again when you are next online.`
      : 'The introductory skills, a short diary, the quiz and three meditations are free for good.';
  }
  if (!end) return 'It has no end date.';
  if (!subscription) return `It runs until ${end}.`;
  if (!subscription.renews) return `It is cancelled, and runs until ${end}.`;
  return subscription.inTrial
    ? `Your free trial ends on ${end}. The first charge is then, unless you cancel at least a day before.`
    : `It renews on ${end}.`;
}

export function SubscriptionScreen() {
  const premium = usePremium();
  const until = useSessionState((state) => state.account?.premiumUntil);
  const end = useClockReading((clock) =>
    until ? formatDay(wallTime(new Date(until), clock.timeZone()).day, 'full') : '',
  );
  const subscriber = useSubscriber();
  const subscription = useRunningSubscription();
  const manage = useAction(useServices().openUrl);

  return (
    <Screen title="Subscription" subtitle="Your app store handles payment. We never see your bank details.">
      <Card accent={premium ? 'violet' : 'green'}>
        <Heading>{premium ? 'Premium' : 'Free plan'}</Heading>
        {!premium && subscription?.unconfirmed ? (
          <AwaitingServer />
        ) : (
          <Text>{outlook(premium, end, subscription)}</Text>
        )}
        <Problem message={manage.problem} />
        {subscription && (
          <Button
            label="Change or cancel in the store"
            look="soft"
            accent="violet"
            onPress={() => manage.run(subscription.manageUrl)}
          />
        )}
        {!premium && !subscription && (
          <Button label="See Premium" accent="violet" onPress={() => router.push('/paywall')} />
        )}
      </Card>
      {subscriber && <RestoreButton subscriber={subscriber} />}
    </Screen>
  );
}
