// The five tabs. An icon is filled when chosen and outlined otherwise.
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { space } from '@/constants/spacing';

const tabs = [
  { route: 'index', label: 'Home', icon: 'home' },
  { route: 'skills', label: 'Skills', icon: 'compass' },
  { route: 'diary', label: 'Diary', icon: 'book' },
  { route: 'meditate', label: 'Meditate', icon: 'water' },
  { route: 'progress', label: 'Progress', icon: 'stats-chart' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderTopColor: colors.inset, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tab
            key={tab.route}
            tab={tab}
            chosen={state.routes[state.index]?.name === tab.route}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  tab: (typeof tabs)[number];
  chosen: boolean;
  onOpen: (route: string) => void;
}

function Tab({ tab: { route, label, icon }, chosen, onOpen }: TabProps) {
  const ink = chosen ? 'green' : 'muted';
  return (
    <Press role="tab" aria-selected={chosen} onPress={() => onOpen(route)} style={styles.tab}>
      <Icon name={chosen ? icon : `${icon}-outline`} ink={ink} />
      <Text variant="caption" ink={ink} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    outlineOffset: -space.xxs,
  },
});
