import { View, type ViewProps } from 'react-native';

import { useColors } from './theme';

export function Divider({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[{ height: 1, backgroundColor: useColors().inset }, style]} />;
}
