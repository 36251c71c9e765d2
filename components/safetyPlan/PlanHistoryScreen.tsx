// The plan's Replaced versions, to read and to restore.
import { itemsOf, planParts } from '@middlewater/core/safetyPlan';
import { useEffect } from 'react';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useReplacedVersions } from '@/components/data/useReplacedVersions';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/navigation';
import { Problem } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { planWords } from '@/content/safetyPlan';
import type { Replaced } from '@/services/records/types';
import { restorePlan } from '@/services/safetyPlan/changePlan';
import { formatMoment } from '@/services/wording';

export function PlanHistoryScreen() {
  const store = useRecordStore();
  const versions = useReplacedVersions('safety-plan', 'plan');
  const hasUnseen = versions.some(({ seen }) => !seen);
  useEffect(() => {
    if (hasUnseen) store?.markHistorySeen('safety-plan', 'plan').catch(() => undefined);
  }, [store, hasUnseen]);

  return (
    <Screen
      title="Plan history"
      subtitle="If you restore a version, your present plan is kept here in its place."
    >
      {versions.map((version) => (
        <Version key={version.id} version={version} />
      ))}
      {versions.length === 0 && (
        <EmptyState
          icon="time-outline"
          title="Nothing has been replaced"
          message="If two phones change your plan at once, the earlier version is kept here."
        />
      )}
    </Screen>
  );
}

function Version({ version }: { version: Replaced<'safety-plan'> }) {
  const store = useRecordStore();
  const { crypto } = useServices();
  const restore = useAction(async () => {
    if (!store) return;
    await restorePlan(store, version, crypto.uuid());
    showToast('Plan restored');
    goBack();
  });
  return (
    <Card>
      <Column gap="xxs">
        <Heading>Replaced version</Heading>
        <Text variant="small" ink="muted">
          Saved {formatMoment(version.updatedAt)}
        </Text>
      </Column>
      {planParts
        .filter((part) => version.data[part].length > 0)
        .map((part) => (
          <Column key={part} gap="xxs">
            <Text variant="label" ink="blue">
              {planWords[part].title}
            </Text>
            <Text selectable>
              {itemsOf(version.data, part)
                .map(({ name, phone }) => (phone ? `${name}: ${phone}` : name))
                .join('\n')}
            </Text>
          </Column>
        ))}
      <Problem message={restore.problem} />
      <Button label="Restore this version" look="soft" busy={restore.busy} onPress={() => restore.run()} />
    </Card>
  );
}
