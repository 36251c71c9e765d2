// A message in the flow of a page, with what to do about it underneath.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Accent } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  icon?: IconName;
  accent?: Accent;
  /** A notice with a role is announced when it appears. */
  role?: 'status' | 'alert';
  children?: ReactNode;
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  accent = 'blue',
  role,
  children,
}: Props) {
  useAnnouncement(role && message);
  return (
    <View style={[styles.notice, { backgroundColor: useColors().wash[accent] }]}>
      <View role={role} style={styles.words}>
        <Icon name={icon} ink={accent} size={20} />
        <Text variant="small" fill>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Something went wrong. It is announced, and shows nothing while there is no message. */
export function Problem({ message, children }: { message: string | null | undefined; children?: ReactNode }) {
  if (!message) return null;
  return (
    <Notice message={message} icon="alert-circle-outline" accent="clay" role="alert">
      {children}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.control },
  words: { flexDirection: 'row', gap: space.sm },
});
