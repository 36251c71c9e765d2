// A list row: icon, title, subtitle, chevron. Rows stand in a RowGroup.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Accent } from '@/constants/colors';
import { space } from '@/constants/spacing';
import type { IconName } from '@/types/icon';

import { LockBadge } from './Badge';
import { Icon } from './Icon';
import { Press } from './Press';
import { RowIcon } from './RowIcon';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
  locked?: boolean;
  /** Shown under the subtitle. */
  children?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ title, subtitle, icon, accent, locked, children, trailing, ...press }: Props) {
  const Surface = press.onPress ? Press : View;
  return (
    <Surface style={styles.row} {...press}>
      {icon && <RowIcon name={icon} accent={accent} />}
      <View style={styles.words}>
        <Text variant="strong" ink={accent === 'red' ? 'red' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" ink="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {locked ? <LockBadge /> : (trailing ?? (press.onPress && <Icon name="chevron-forward" size={18} />))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    // The group clips whatever lies outside a row.
    outlineOffset: -space.xs,
  },
  words: { flex: 1, gap: space.xxs },
});
