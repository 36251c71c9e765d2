// A quiet control beside Play: an icon over one word.
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/types/icon';

export function SideButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Press onPress={onPress} style={styles.button}>
      <Icon name={icon} />
      <Text variant="caption" ink="muted" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({ button: { width: 64, alignItems: 'center', justifyContent: 'center' } });
