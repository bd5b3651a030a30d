import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../foundation/ThemeProvider';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.strokeDivider }, style]} />;
}
