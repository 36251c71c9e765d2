// Adds a field, or renames or retires one. How it is measured can't change later, or its history would mean something else.
import { problemWith } from '@middlewater/core/fields';
import { limits } from '@middlewater/core/limits';
import { problemWithName, type FieldDesign } from '@middlewater/core/ownFields';
import { diaryField } from '@middlewater/core/records/diary';
import { useState } from 'react';

import { useLocalValue } from '@/components/data/useLocalValue';
import { useRecordStore } from '@/components/data/useRecordStore';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/components/ui/useAction';
import { saveField } from '@/services/diary/ownFields';

import { useOwnFields } from '../useMeasures';
import { groupNames, measureNames } from './fieldWords';

export const newField: FieldDesign = { id: 'new', label: '', group: 'emotion', measure: 'scale' };

const groups = diaryField.shape.group.options.map((value) => ({ value, label: groupNames[value] }));
const measures = diaryField.shape.measure.options.map((value) => ({ value, label: measureNames[value] }));

export function FieldSheet({ field, onClose }: { field: FieldDesign; onClose: () => void }) {
  const store = useRecordStore();
  const { clock, crypto } = useServices();
  const [typed, setForm] = useLocalValue<FieldDesign>(`diary-field/${field.id}`);
  const [hasTried, setTried] = useState(false);
  const form = typed ?? field;
  const isNew = field === newField;
  const measure = form.group === 'other' ? form.measure : 'scale';
  const unit = (measure === 'number' && form.unit?.trim()) || undefined;
  const nameProblem = problemWithName(form, useOwnFields());
  const unitProblem = problemWith(diaryField.shape.unit, unit);

  const saving = useAction(async (design: FieldDesign, retired: boolean) => {
    if (!store) return;
    await saveField(store, clock, design, retired);
    setForm(null);
    onClose();
  });
  function submit() {
    setTried(!!nameProblem);
    if (nameProblem || unitProblem) return;
    void saving.run({ ...form, id: isNew ? crypto.uuid() : field.id, measure, unit }, false);
  }

  return (
    <Sheet
      open
      title={isNew ? 'Add your own' : 'Rename or retire'}
      onClose={onClose}
      footer={
        <>
          <Problem message={saving.problem} />
          <Button label={isNew ? 'Add to my card' : 'Save name'} busy={saving.busy} onPress={submit} />
        </>
      }
    >
      <TextField
        label="Name"
        value={form.label}
        limit={limits.fieldLabel}
        hint={isNew ? undefined : 'Renamed or retired, it keeps its history.'}
        error={hasTried ? nameProblem : undefined}
        onChangeText={(label) => setForm({ ...form, label })}
      />
      {isNew ? (
        <Column gap="xs">
          <Text variant="label" aria-hidden>
            What is it?
          </Text>
          <Choice
            label="What is it?"
            options={groups}
            value={form.group}
            onChange={(group) => setForm({ ...form, group })}
          />
        </Column>
      ) : (
        <Button
          label="Retire from my card"
          icon="archive-outline"
          look="soft"
          accent="muted"
          onPress={() => saving.run(field, true)}
        />
      )}
      {isNew && form.group === 'other' && (
        <Column gap="xs">
          <Text variant="label" aria-hidden>
            How is it measured?
          </Text>
          <Choice
            label="How is it measured?"
            options={measures}
            value={measure}
            onChange={(chosen) => setForm({ ...form, measure: chosen })}
          />
        </Column>
      )}
      {isNew && measure === 'number' && (
        <TextField
          label="Unit (optional)"
          placeholder="hours, steps, cups"
          autoCapitalize="none"
          value={form.unit ?? ''}
          error={unitProblem}
          onChangeText={(text) => setForm({ ...form, unit: text })}
        />
      )}
    </Sheet>
  );
}
