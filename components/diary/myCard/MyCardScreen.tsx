// My diary card: what a person adds to the nine fields that every card has.
import { standardMeasures } from '@middlewater/core/diaryMeasures';
import {
  cardIsFull,
  hasRoom,
  problemWithName,
  readyMadeFields,
  type FieldDesign,
} from '@middlewater/core/ownFields';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

import { groupTitles } from '../measureLook';
import { useOwnFields } from '../useMeasures';
import { FieldSheet, newField } from './FieldSheet';
import { describeField } from './fieldWords';
import { SpareFields } from './SpareFields';

export function MyCardScreen() {
  const fields = useOwnFields();
  const [editing, setEditing] = useState<FieldDesign>();
  const inUse = fields.filter(({ retired }) => !retired);
  const unused = readyMadeFields.filter(
    (ready) => !fields.some(({ id }) => id === ready.id) && !problemWithName(ready, fields),
  );
  return (
    <Screen
      title="My diary card"
      subtitle="Make it fit what you're working on."
      footer={
        hasRoom(fields) && <Button label="Add your own" icon="add" onPress={() => setEditing(newField)} />
      }
    >
      {!hasRoom(fields) && <Notice message={cardIsFull} />}
      {inUse.length > 0 && (
        <Section title="Added by you">
          <RowGroup>
            {inUse.map((field) => (
              <Row
                key={field.id}
                title={field.label}
                subtitle={describeField(field)}
                onPress={() => setEditing(field)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <SpareFields title="Ready to add" action="Add" fields={unused} />
      <SpareFields
        title="Retired"
        hint="Off your card, with their history kept."
        action="Bring back"
        fields={fields.filter(({ retired }) => retired)}
      />
      <Section title="On every card">
        <Card>
          {(['emotion', 'urge'] as const).map((group) => (
            <Column key={group} gap="xxs">
              <Text variant="strong">{groupTitles[group]}</Text>
              <Text variant="small" ink="muted">
                {standardMeasures
                  .flatMap((measure) => (measure.group === group ? measure.label : []))
                  .join(' · ')}
              </Text>
            </Column>
          ))}
        </Card>
      </Section>
      {editing && <FieldSheet field={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
