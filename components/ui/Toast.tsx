// A short message that passes by itself. It outlives the screen that raised it and never takes a tap.
import { use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Concealed } from '@/components/data/Concealed';
import { radius, size, space } from '@/constants/spacing';

import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export const showToast = (message: string) => useToast.setState({ toast: { message } });
export const hideToast = () => useToast.setState({ toast: null });

const readingTime = (message: string) => 2500 + message.length * 50;

export function ToastHost() {
  // Behind the app lock, a toast waits.
  const isConcealed = use(Concealed);
  const toast = useToast((state) => (isConcealed ? null : state.toast));
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, readingTime(toast.message));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { marginBottom: insets.bottom }]}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text variant="label" ink="onAccent" centred>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    // Clear of the tab bar, and of a screen's main action.
    bottom: size.button + space.xxl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingVertical: space.md,
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
  },
});
