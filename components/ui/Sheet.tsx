// A panel over the foot of a screen. Keep what is typed in it in the screen's state: it steps aside for Crisis.
import { useIsFocused } from 'expo-router';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '@/constants/spacing';

import { Covered } from './Covered';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { useColors } from './theme';
import { TopBar } from './TopBar';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet({ open, ...rest }: SheetProps) {
  const isCovered = use(Covered);
  return open && !isCovered && <OpenSheet {...rest} />;
}

function OpenSheet({ title, onClose, footer, children }: Omit<SheetProps, 'open'>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={styles.front}>
          <TopBar />
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View
          style={[
            styles.front,
            styles.panel,
            { backgroundColor: colors.page, paddingBottom: insets.bottom + space.md },
          ]}
        >
          <Inline spread style={styles.header}>
            <Heading takesFocus>{title}</Heading>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {!!footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'space-between' },
  // The scrim lies behind. It is neither first nor last in order, since Tab lands there as it wraps round.
  front: { zIndex: 1 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.widestPage,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.md },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
});
