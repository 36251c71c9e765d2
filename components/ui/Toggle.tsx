// A whole row that switches something on or off, drawn as a switch or as a tick box.
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/spacing';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Press } from './Press';
import { Text } from './Text';
import { useColors } from './theme';

interface Props {
  label: string;
  hint?: string;
  on: boolean;
  role?: 'switch' | 'checkbox';
  onChange: (on: boolean) => void;
}

export function Toggle({ label, hint, on, role = 'switch', onChange }: Props) {
  const colors = useColors();
  return (
    <Press role={role} aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      {role === 'checkbox' && <Icon name={on ? 'checkbox' : 'square-outline'} ink={on ? 'green' : 'muted'} />}
      <Column fill gap="xxs">
        <Text variant="strong">{label}</Text>
        {!!hint && (
          <Text variant="small" ink="muted">
            {hint}
          </Text>
        )}
      </Column>
      {role === 'switch' && (
        <View
          style={[
            styles.track,
            on && styles.trackOn,
            { backgroundColor: on ? colors.green : colors.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.card }]} />
        </View>
      )}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  track: { width: 50, padding: 3, borderRadius: radius.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.round },
});
