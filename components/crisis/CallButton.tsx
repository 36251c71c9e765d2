// One large button that calls a number. The number is repeated beneath, where selecting it can't swallow a tap.
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { radius, space } from '@/constants/spacing';

import { useReachOut } from './useReachOut';

interface Props {
  name: string;
  number: string;
  accent: 'blue' | 'red';
}

export function CallButton({ name, number, accent }: Props) {
  const { call, problem } = useReachOut();
  return (
    <Column gap="xs">
      <Press
        onPress={() => call(number)}
        accessibilityHint={name}
        style={[styles.button, { backgroundColor: useColors()[accent] }]}
      >
        <Icon name="call" ink="onAccent" size={22} />
        <Text variant="heading" ink="onAccent" centred>
          Call {number}
        </Text>
      </Press>
      <Text variant="small" ink="muted" centred selectable>
        {name}: {number}
      </Text>
      <Problem message={problem} />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
});
