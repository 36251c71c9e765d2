// One prompt of the builder: what is in that part already, a field to add more, and examples.
import { holdsContacts, itemsOf, type PlanItem, type PlanPart } from '@middlewater/core/safetyPlan';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Problem } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { planWords } from '@/content/safetyPlan';

import { EditItemSheet } from './EditItemSheet';
import { Examples } from './Examples';
import { ItemFields } from './ItemFields';
import { useChangePlan } from './useChangePlan';
import { useItemForm } from './useItemForm';
import { usePlan } from './usePlan';

interface Props {
  part: PlanPart;
  progress?: ReactNode;
  isLast: boolean;
  onBack?: () => void;
  onNext: () => void;
}

export function BuilderStep({ part, progress, isLast, onBack, onNext }: Props) {
  const { question, hint, examples } = planWords[part];
  const items = itemsOf(usePlan().plan, part);
  const { change, problem } = useChangePlan();
  const form = useItemForm(part, change);
  const [edited, setEdited] = useState<PlanItem>();
  // A ticked example shows only as its tick, so that the list doesn't move under a thumb.
  const listed = items.filter(({ name }) => holdsContacts(part) || !examples.includes(name));
  const onward = items.length > 0 || form.hasWords ? 'Next' : 'Skip for now';

  async function moveOn() {
    if (!form.hasWords || (await form.submit())) onNext();
  }

  const footer = (
    <>
      <Problem message={problem} />
      <Button label={isLast ? 'Done' : onward} onPress={moveOn} />
    </>
  );

  return (
    <Screen
      title={question}
      subtitle={hint}
      step={part}
      above={progress}
      onBack={onBack}
      footer={footer}
      closingLine="Your plan is saved as you go."
    >
      {listed.length > 0 && (
        <RowGroup>
          {listed.map((item, index) => (
            <Row
              key={index}
              title={item.name}
              subtitle={item.phone}
              trailing={<Icon name="create-outline" size={20} />}
              onPress={() => setEdited(item)}
            />
          ))}
        </RowGroup>
      )}
      <Card>
        <ItemFields form={form} />
        <Button label="Add" icon="add" look="soft" onPress={form.submit} />
      </Card>
      {!holdsContacts(part) && <Examples part={part} items={items} change={change} />}
      {edited && <EditItemSheet part={part} item={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
