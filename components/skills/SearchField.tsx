// A search field, with its glass and a way to clear it.
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useColors } from '@/components/ui/theme';
import { radius, size, space } from '@/constants/spacing';
import { typography } from '@/constants/typography';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (typed: string) => void;
}

export function SearchField({ label, ...input }: Props) {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.card, borderColor: colors.outline },
        ]}
        {...input}
      />
      <View style={styles.glass}>
        <Icon name="search" size={20} />
      </View>
      {!!input.value && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: size.button,
    paddingHorizontal: size.touch,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  glass: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xxs },
});
