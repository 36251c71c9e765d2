// An icon on a pale square of its accent.
import { StyleSheet, View } from 'react-native';

import type { Accent } from '@/constants/colors';
import { radius, size } from '@/constants/spacing';
import type { IconName } from '@/types/icon';

import { Icon } from './Icon';
import { useColors } from './theme';

export function IconTile({ name, accent = 'green' }: { name: IconName; accent?: Accent }) {
  return (
    <View style={[styles.tile, { backgroundColor: useColors().wash[accent] }]}>
      <Icon name={name} ink={accent} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
