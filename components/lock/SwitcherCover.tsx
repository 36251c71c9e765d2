// A blank page for iOS's app switcher. The system's blur lies under an open sheet, and this lies over it.
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { IconTile } from '@/components/ui/IconTile';
import { useColors } from '@/components/ui/theme';

export function SwitcherCover() {
  return (
    <FullWindowOverlay>
      <View testID="switcher-cover" style={[styles.cover, { backgroundColor: useColors().page }]}>
        <IconTile name="lock-closed-outline" />
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ cover: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
