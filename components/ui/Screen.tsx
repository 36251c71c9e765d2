// A page: the top bar with help, one title, one soft line, scrolling content, and the main action at the foot.
import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/spacing';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Column, Inline } from './Layout';
import { goBack } from './navigation';
import { SystemBack } from './SystemBack';
import { Text } from './Text';
import { useColors } from './theme';
import { TopBar } from './TopBar';

interface Props {
  title: string;
  subtitle?: string;
  /** A tab has Settings in the corner, a page has Back, and a root has neither. */
  kind?: 'tab' | 'page' | 'root';
  /** What a page's Back does in place of leaving, and Android's back button with it. */
  onBack?: () => void;
  /** Set where the screen is the help itself: "I'm struggling" then scrolls back to its top. */
  isHelp?: boolean;
  /** Lies behind the whole screen. */
  backdrop?: ReactNode;
  /** Stands above the title. */
  above?: ReactNode;
  /** Stands beside the title. */
  action?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  closingLine?: string;
  /** When this changes the page scrolls to its top, as for a new step. */
  step?: string | number;
  children?: ReactNode;
}

/** Apart from Screen, so that coming into view renders nothing else again. */
function Title({ children }: { children: string }) {
  return (
    <Heading level={1} takesFocus={useIsFocused()}>
      {children}
    </Heading>
  );
}

export function Screen({ title, subtitle, kind = 'page', onBack, isHelp, step, ...parts }: Props) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const shownStep = useRef(step);
  useEffect(() => {
    if (shownStep.current !== step) scroller.current?.scrollTo({ y: 0, animated: false });
    shownStep.current = step;
  }, [step]);

  return (
    <View
      role="main"
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingBottom: kind === 'tab' ? 0 : insets.bottom },
      ]}
    >
      {kind === 'page' && onBack && <SystemBack onPress={onBack} />}
      {parts.backdrop}
      {/* Android draws edge to edge, so there too the window no longer shrinks for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <TopBar onHelp={isHelp ? () => scroller.current?.scrollTo({ y: 0 }) : undefined}>
          {kind === 'page' && <IconButton icon="chevron-back" label="Go back" onPress={onBack ?? goBack} />}
          {kind === 'tab' && (
            <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
          )}
        </TopBar>
        <ScrollView
          ref={scroller}
          // So that arrow keys can scroll a page that holds only words.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content]}
        >
          {parts.above}
          <Column gap="xs">
            <Inline spread>
              <Title>{title}</Title>
              {!!parts.action && <View>{parts.action}</View>}
            </Inline>
            {!!subtitle && <Text ink="muted">{subtitle}</Text>}
          </Column>
          {parts.children}
          {!!parts.closingLine && (
            <Text variant="small" ink="muted" centred style={styles.closingLine}>
              {parts.closingLine}
            </Text>
          )}
        </ScrollView>
        {!!parts.footer && (
          <View style={[styles.column, styles.footer, { borderTopColor: colors.inset }]}>{parts.footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.widestPage, alignSelf: 'center', paddingHorizontal: space.xl },
  content: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  footer: { gap: space.sm, paddingVertical: space.md, borderTopWidth: 1 },
  closingLine: { marginTop: space.sm, paddingHorizontal: space.lg },
});
