// What shows when a screen crashes. It uses neither the router nor Screen, since either may be what crashed.
import type { ErrorBoundaryProps } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSession } from '@/components/data/useSession';
import { useServices } from '@/components/shell/ServicesContext';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Heading } from '@/components/ui/Heading';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { size, space } from '@/constants/spacing';
import { helpNumbers } from '@/services/crisis/numbers';

import { Lifelines } from './Lifelines';

function unlessBroken<Value>(read: () => Value) {
  try {
    return read();
  } catch {
    return null;
  }
}

export function CrashPage({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const services = useServices();
  const session = useSession();
  const [numbers] = useState(() => {
    const region = unlessBroken(() => services.region());
    const own = unlessBroken(() => helpNumbers(session.state.getState().store?.profile() ?? {}, region));
    return own ?? helpNumbers({}, region);
  });

  return (
    <SafeAreaView role="main" style={[styles.page, { backgroundColor: useColors().page }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="xs">
          <Heading level={1}>Something went wrong</Heading>
          <Text ink="muted">
            {"It's nothing you did, and what you've saved is safe. If you need someone, help is still here."}
          </Text>
        </Column>
        <Lifelines numbers={numbers} />
        <Divider />
        <Button label="Try again" icon="refresh" look="soft" onPress={retry} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.widestPage,
    gap: space.lg,
    padding: space.xl,
  },
});
