// Puts the lock screen in its children's place. They stay mounted with their data, so locking loses nothing.
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Concealed } from '@/components/data/Concealed';
import { Covered } from '@/components/ui/Covered';

import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

export function BehindLock({ children }: { children: ReactNode }) {
  const { isLocked } = useAppLock();
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={isLocked ? styles.hidden : styles.shown}>
        <Concealed value={false}>
          <Covered value={isLocked}>{children}</Covered>
        </Concealed>
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: Platform.select({
    // Under `display: 'none'` iOS recycles the native views, and a page loses how far it was scrolled.
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    // Elsewhere, a keyboard could still tab to what is only transparent.
    default: { display: 'none' },
  }),
});
