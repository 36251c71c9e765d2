// Priority support: a message to the people who run the app. Earlier ones stay readable if premium ends.
import { router } from 'expo-router';

import { WholeHistory } from '@/components/data/WholeHistory';
import { paywallFor, useAccess } from '@/components/premium/useAccess';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

import { SentTickets } from './SentTickets';
import { TicketForm } from './TicketForm';

const support = { type: 'support' } as const;

export function SupportScreen() {
  const { may } = useAccess();
  return (
    <Screen title="Priority support" subtitle="For anything about the app or your account.">
      <Notice
        icon="help-buoy-outline"
        message={`This is not for emergencies, and nobody reads it straight away. If you need help now, tap "I'm struggling".`}
      />
      {may(support) ? (
        <TicketForm />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          accent="violet"
          title="Part of Premium"
          message="With Premium, you can write to us from here, and your message is marked as a priority."
        >
          <Button label="See Premium" accent="violet" onPress={() => router.push(paywallFor(support))} />
        </EmptyState>
      )}
      <WholeHistory>
        <SentTickets />
      </WholeHistory>
    </Screen>
  );
}
