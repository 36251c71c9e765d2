// Small marks of state: a pill of words, and the lock on what takes premium.
import { StyleSheet, View } from 'react-native';

import type { Accent } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';

export function Badge({
  label,
  icon,
  accent = 'muted',
}: {
  label: string;
  icon?: IconName;
  accent?: Accent;
}) {
  return (
    <View style={[styles.pill, { backgroundColor: useColors().wash[accent] }]}>
      {icon && <Icon name={icon} ink={accent} size={14} />}
      <Text variant="caption" ink={accent}>
        {label}
      </Text>
    </View>
  );
}

export function LockBadge() {
  return (
    <View
      accessible
      role="img"
      aria-label="Locked"
      style={[styles.lock, { backgroundColor: useColors().wash.muted }]}
    >
      <Icon name="lock-closed" size={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  lock: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
