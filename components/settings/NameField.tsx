import { problemWith } from '@middlewater/core/fields';
import { limits } from '@middlewater/core/limits';
import { profile } from '@middlewater/core/records/profile';

import { TextField } from '@/components/ui/TextField';

export const problemWithName = (name: string) => problemWith(profile.shape.displayName, name);

interface Props {
  name: string;
  showsProblem: boolean;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

export function NameField({ name, showsProblem, onChange, onSubmit }: Props) {
  return (
    <TextField
      label="Your name"
      hint="A nickname is fine. It is only used to greet you."
      value={name}
      onChangeText={onChange}
      error={showsProblem ? problemWithName(name) : undefined}
      limit={limits.displayName}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
