// Ready-made lines to tick into the plan.
import { withItem, withoutItem, type PlanItem, type PlanPart } from '@middlewater/core/safetyPlan';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { planWords } from '@/content/safetyPlan';

import type { ChangePlan } from './useChangePlan';

export function Examples({ part, items, change }: { part: PlanPart; items: PlanItem[]; change: ChangePlan }) {
  return (
    <Card>
      <Column gap="xs" role="group" aria-label="Examples">
        <Text variant="small" ink="muted">
          Or tap any that fit
        </Text>
        {planWords[part].examples.map((name) => (
          <Toggle
            key={name}
            role="checkbox"
            label={name}
            on={items.some((item) => item.name === name)}
            onChange={(on) => change((plan) => (on ? withItem : withoutItem)(plan, part, { name }))}
          />
        ))}
      </Column>
    </Card>
  );
}
