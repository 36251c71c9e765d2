// A labelled field with its error beside it. A limit is shown and never cuts: pasted words are not thrown away.
import { countCharacters } from '@middlewater/core/limits';
import { use, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { radius, size, space } from '@/constants/spacing';
import { typography } from '@/constants/typography';

import { Covered } from './Covered';
import { Column } from './Layout';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  hint?: string;
  error?: string | null;
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, limit = Infinity, style, autoFocus, ...input }: Props) {
  const colors = useColors();
  const isCovered = use(Covered);
  const length = countCharacters(input.value);
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={hint}
        placeholderTextColor={colors.muted}
        // A step can appear behind the lock screen, where it must not take the keyboard.
        autoFocus={autoFocus && !isCovered}
        // The field grows instead. iOS keeps the caret above the keyboard only if it is the page that scrolls.
        scrollEnabled={!input.multiline}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.clay : colors.outline,
          },
          style,
        ]}
        {...input}
      />
      {!!error && (
        <Text role="alert" variant="label" ink="clay">
          {error}
        </Text>
      )}
      {!!hint && (
        <Text variant="small" ink="muted">
          {hint}
        </Text>
      )}
      {length > limit * 0.8 && (
        <Text variant="small" ink={length > limit ? 'clay' : 'muted'}>
          {length > limit
            ? `${length - limit} over the limit of ${limit}`
            : `${length} of ${limit} characters`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    // No line height: on iOS it pushes a single line off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: size.button,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
