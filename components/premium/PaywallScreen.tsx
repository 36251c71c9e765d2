// What premium adds and what it costs. Once it is open, the same screen says so.
import type { Feature } from '@middlewater/core/access';
import { limits } from '@middlewater/core/limits';

import { usePremium } from '@/components/data/usePremium';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

import { AwaitingServer } from './AwaitingServer';
import { Benefits } from './Benefits';
import { HelpBeforeOffer } from './HelpBeforeOffer';
import { Offer } from './Offer';
import { PremiumBadge } from './PremiumBadge';
import { RestoreButton } from './RestoreButton';
import { useRunningSubscription, useSubscriber } from './SubscriberProvider';

const reasons = new Map<string | undefined, string>(
  Object.entries({
    skill: 'That skill is part of the full library.',
    media: 'That one is part of the full set of meditations and soundscapes.',
    newEntry: `The free diary holds ${limits.freeEntries} entries. You can still read, edit and delete them all.`,
    trend: 'Longer trends come with Premium.',
    skillsAgainstMood: 'Comparing skills and mood comes with Premium.',
    export: 'Export comes with Premium.',
    support: 'Priority support comes with Premium.',
  } satisfies Record<Feature['type'], string>),
);

export function PaywallScreen({ reason }: { reason?: string }) {
  const { apiUrl, openPage } = useServices();
  const subscriber = useSubscriber();
  const subscription = useRunningSubscription();
  const atDiaryLimit = reason === 'newEntry';

  if (usePremium()) {
    return (
      <Screen
        step="open"
        title="Everything is open"
        subtitle="You can manage or cancel Premium in Settings."
        above={<PremiumBadge />}
        footer={<Button label="Continue" onPress={goBack} />}
      >
        <Benefits />
      </Screen>
    );
  }
  return (
    <Screen
      title={atDiaryLimit ? 'Your free diary is full' : 'Middlewater Premium'}
      subtitle={reasons.get(reason) ?? 'More room to practise, if you would like it.'}
      closingLine="Help, crisis skills and your safety plan are always free."
    >
      {atDiaryLimit ? (
        <>
          <HelpBeforeOffer />
          <Section title="Middlewater Premium">
            <Benefits />
          </Section>
        </>
      ) : (
        <Benefits />
      )}
      {subscriber ? (
        <>
          {subscription?.unconfirmed ? <AwaitingServer /> : <Offer subscriber={subscriber} />}
          <RestoreButton subscriber={subscriber} />
        </>
      ) : (
        <Notice accent="violet" message="Purchases are not available in this version of Middlewater." />
      )}
      <Inline centred wrap>
        <Button
          label="Terms of use"
          role="link"
          look="quiet"
          accent="muted"
          onPress={() => openPage(`${apiUrl}/terms`)}
        />
        <Button
          label="Privacy policy"
          role="link"
          look="quiet"
          accent="muted"
          onPress={() => openPage(`${apiUrl}/privacy`)}
        />
      </Inline>
    </Screen>
  );
}
