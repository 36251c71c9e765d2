// The first step of deleting an account: what goes, and what doesn't.
import { router } from 'expo-router';

import { usePremium } from '@/components/data/usePremium';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StepBar } from '@/components/ui/Progress';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';

export function DeletionWarning({ onContinue }: { onContinue: () => void }) {
  const premium = usePremium();
  return (
    <Screen
      title="Delete account"
      subtitle="This erases everything, for good. It can't be undone."
      above={<StepBar step={1} of={2} accent="red" />}
      footer={<Button label="Continue" look="soft" accent="red" onPress={onContinue} />}
    >
      <Notice
        icon="card-outline"
        accent="clay"
        message="Deleting does not stop payments. If you have a subscription, cancel it separately in the App Store or Google Play."
      />
      <RowGroup>
        <Row
          icon="book-outline"
          accent="muted"
          title="All you have written"
          subtitle="Diary cards, notes and your safety plan"
        />
        <Row
          icon="stats-chart-outline"
          accent="muted"
          title="All your progress"
          subtitle="Practices, quizzes and meditations"
        />
        <Row
          icon="cloud-outline"
          accent="muted"
          title="Everywhere"
          subtitle="Our server and this phone now, and your other phones when they next connect"
        />
      </RowGroup>
      {premium && (
        <RowGroup>
          <Row
            icon="sparkles-outline"
            accent="violet"
            title="Manage my subscription"
            onPress={() => router.push('/subscription')}
          />
          <Row
            icon="share-outline"
            accent="violet"
            title="Export my diary first"
            onPress={() => router.push('/export')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
