// The bar above every screen and sheet. It keeps "I'm struggling" in one place, clear of content and keyboard.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/components/shell/ServicesContext';
import { radius, size, space } from '@/constants/spacing';

import { Icon } from './Icon';
import { Press } from './Press';
import { Text } from './Text';
import { useColors } from './theme';

const openCrisis = () => router.push('/crisis');

export function TopBar({ children, onHelp = openCrisis }: { children?: ReactNode; onHelp?: () => void }) {
  const { haptics } = useServices();
  const colors = useColors();
  const askForHelp = () => {
    onHelp();
    Keyboard.dismiss();
    haptics.nudge();
  };
  return (
    <View style={[styles.bar, { marginTop: useSafeAreaInsets().top }]}>
      {children}
      <Press onPress={askForHelp} style={[styles.help, { backgroundColor: colors.blue }]}>
        <Icon name="help-buoy-outline" ink="onAccent" size={20} />
        <Text variant="label" ink="onAccent" maxFontSizeMultiplier={2}>
          {"I'm struggling"}
        </Text>
      </Press>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: size.topBar,
    paddingLeft: space.sm,
    paddingRight: space.xl,
    pointerEvents: 'box-none',
  },
  help: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginLeft: 'auto',
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.round,
  },
});
