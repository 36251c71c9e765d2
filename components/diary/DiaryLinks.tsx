// The quiet ways from the Diary tab to the week, the person's own card and their chain analyses.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Layout';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';

const links = [
  { href: '/week', label: 'My week', icon: 'grid-outline' },
  { href: '/my-card', label: 'My diary card', icon: 'options-outline' },
  { href: '/chains', label: 'Chain analysis', icon: 'link-outline' },
] as const;

export function DiaryLinks() {
  return (
    <Inline wrap gap="xs">
      {links.map(({ href, label, icon }) => (
        <Press key={href} onPress={() => router.push(href)} style={styles.link}>
          <Icon name={icon} ink="green" size={22} />
          <Text variant="label" ink="green" centred>
            {label}
          </Text>
        </Press>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, minWidth: '25%', alignItems: 'center', gap: space.xxs, paddingVertical: space.xs },
});
