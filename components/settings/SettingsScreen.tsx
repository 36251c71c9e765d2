// Settings, in grouped cards.
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';

import { useHelpNumbers } from '@/components/crisis/useHelpNumbers';
import { usePremium } from '@/components/data/usePremium';
import { useRecords } from '@/components/data/useRecords';
import { LockSwitch } from '@/components/lock/LockSwitch';
import { useAccess } from '@/components/premium/useAccess';
import { usePlan } from '@/components/safetyPlan/usePlan';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';

import { About } from './About';
import { DailySettings } from './DailySettings';
import { ProfileCard } from './ProfileCard';
import { SignOutDialog } from './SignOutDialog';
import { SyncCard } from './SyncCard';

export function SettingsScreen() {
  const { crisisLine, emergencyNumber } = useHelpNumbers();
  const premium = usePremium();
  const hasPlan = usePlan().status === 'written';
  const { may, ifAllowed } = useAccess();
  const hasTickets = useRecords('tickets').length > 0;
  const [isSigningOut, setSigningOut] = useState(false);
  const premiumRow = (type: 'export' | 'support') => ({
    locked: !may({ type }),
    onPress: () => ifAllowed({ type }, () => router.push(`/${type}`)),
  });

  return (
    <Screen title="Settings" closingLine={`Middlewater ${Constants.expoConfig?.version ?? ''}`}>
      <ProfileCard />
      <Section title="Every day">
        <DailySettings />
      </Section>
      <Section title="Hard moments">
        <RowGroup>
          <Row
            icon="call-outline"
            accent="blue"
            title="Crisis numbers"
            subtitle={`${crisisLine} and ${emergencyNumber}`}
            onPress={() => router.push('/settings/crisis-numbers')}
          />
          <Row
            icon="shield-checkmark-outline"
            accent="blue"
            title="Safety plan"
            subtitle={hasPlan ? 'Read, change or share it' : 'Best written when calm'}
            onPress={() => router.push(hasPlan ? '/crisis/plan' : '/safety-plan')}
          />
        </RowGroup>
      </Section>
      <BelowTheFold>
        <Section title="Your data">
          <RowGroup>
            <LockSwitch />
          </RowGroup>
          <SyncCard />
        </Section>
        <Section title="Premium features">
          <RowGroup>
            <Row
              icon="sparkles-outline"
              accent="violet"
              title="Subscription"
              subtitle={premium ? 'Manage or cancel' : 'You are on the free plan'}
              onPress={() => router.push('/subscription')}
            />
            <Row
              icon="share-outline"
              accent="violet"
              title="Export"
              subtitle="For your therapist"
              {...premiumRow('export')}
            />
            <Row
              icon="chatbubbles-outline"
              accent="violet"
              title="Priority support"
              subtitle="Help with the app"
              {...(hasTickets ? { onPress: () => router.push('/support') } : premiumRow('support'))}
            />
          </RowGroup>
        </Section>
        <Section title="About">
          <About />
        </Section>
        <Section title="Account">
          <RowGroup>
            <Row icon="log-out-outline" accent="muted" title="Sign out" onPress={() => setSigningOut(true)} />
            <Row
              icon="trash-outline"
              accent="red"
              title="Delete account"
              onPress={() => router.push('/delete-account')}
            />
          </RowGroup>
        </Section>
        {isSigningOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
      </BelowTheFold>
    </Screen>
  );
}
