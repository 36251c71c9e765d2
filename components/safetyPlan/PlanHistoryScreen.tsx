// The plan's Replaced versions, to read and to restore.
import { itemsOf, planParts } from '@middlewater/core/safetyPlan';

import { useHistoryOnShow } from '@/components/data/useHistoryOnShow';
import { useRecordStore } from '@/components/data/useRecordStore';
import { CardPart } from '@/components/diary/editor/CardPart';
import { useServices } from '@/components/shell/ServicesContext';
import { useHourCycle } from '@/components/time/useHourCycle';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { useLeave } from '@/components/ui/navigation';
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
  const versions = useHistoryOnShow('safety-plan', 'plan');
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
  const hourCycle = useHourCycle();
  const leave = useLeave();
  const restore = useAction(async () => {
    if (!store) return;
    await restorePlan(store, version, crypto.uuid());
    showToast('Plan restored');
    leave();
  });
  return (
    <CardPart title="Replaced version" hint={`Saved ${formatMoment(version.updatedAt, hourCycle)}`}>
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
    </CardPart>
  );
}
