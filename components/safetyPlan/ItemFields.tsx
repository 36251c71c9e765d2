// The fields of one item: a line of words, or a name and a number.
import { limits } from '@middlewater/core/limits';
import { holdsContacts } from '@middlewater/core/safetyPlan';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Inline } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { planWords } from '@/content/safetyPlan';

import type { ItemForm } from './useItemForm';

export function ItemFields({ form: { part, typed, errors, type, submit } }: { form: ItemForm }) {
  const phoneField = useRef<TextInput>(null);
  const { field, examples } = planWords[part];
  const nameField = {
    label: field,
    value: typed.name,
    error: errors?.name,
    submitBehavior: 'submit',
    onChangeText: (name: string) => type({ name }),
  } as const;

  if (!holdsContacts(part)) {
    return <TextField {...nameField} limit={limits.planLine} enterKeyHint="done" onSubmitEditing={submit} />;
  }

  function startWith(name: string) {
    type({ name });
    phoneField.current?.focus();
  }

  return (
    <>
      <TextField
        {...nameField}
        limit={limits.displayName}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => phoneField.current?.focus()}
      />
      {!typed.name && (
        <Inline wrap role="group" aria-label="Examples">
          {examples.map((name) => (
            <Chip key={name} role="button" label={name} onPress={() => startWith(name)} />
          ))}
        </Inline>
      )}
      <TextField
        ref={phoneField}
        label="Phone number (optional)"
        value={typed.phone ?? ''}
        error={errors?.phone}
        inputMode="tel"
        autoComplete="off"
        onChangeText={(phone) => type({ phone })}
        onSubmitEditing={submit}
      />
    </>
  );
}
