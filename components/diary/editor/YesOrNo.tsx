// A question with its two answers beside it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/ui/Layout';
import { Segments } from '@/components/ui/Segments';
import { size } from '@/constants/spacing';

const options = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
];

interface Props {
  label: string;
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  /** The question as it is shown. */
  children: ReactNode;
}

export function YesOrNo({ label, value, onChange, children }: Props) {
  return (
    <Inline wrap spread>
      {children}
      <View style={styles.answers}>
        <Segments label={label} options={options} value={value} onChange={(yes) => onChange(yes === true)} />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ answers: { minWidth: 3 * size.touch } });
