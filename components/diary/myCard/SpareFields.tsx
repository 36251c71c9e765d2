// Fields that one tap puts on the card: the ready-made ones, or those that were retired.
import type { FieldDesign } from '@middlewater/core/ownFields';

import { useRecordStore } from '@/components/data/useRecordStore';
import { useServices } from '@/components/shell/ServicesContext';
import { IconButton } from '@/components/ui/IconButton';
import { Problem } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { saveField } from '@/services/diary/ownFields';

import { describeField } from './fieldWords';

interface Props {
  title: string;
  hint?: string;
  action: string;
  fields: readonly FieldDesign[];
}

export function SpareFields({ action, fields, ...heading }: Props) {
  const store = useRecordStore();
  const { clock } = useServices();
  const adding = useAction(async (field: FieldDesign) => {
    if (!store) return;
    await saveField(store, clock, field);
    showToast(`Added to your card: ${field.label}`);
  });
  if (fields.length === 0) return null;
  return (
    <Section {...heading}>
      <RowGroup>
        {fields.map((field) => (
          <Row
            key={field.id}
            title={field.label}
            subtitle={describeField(field)}
            trailing={
              <IconButton
                icon="add-circle-outline"
                label={`${action} ${field.label}`}
                onPress={() => adding.run(field)}
              />
            }
          />
        ))}
      </RowGroup>
      <Problem message={adding.problem} />
    </Section>
  );
}
