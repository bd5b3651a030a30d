import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { typography } from '../../theme';
import { Icon } from './Icon';

/** An icon centred on the first line of the `labelLarge` text beside it, at any text size. */
export function FirstLineIcon(iconProps: ComponentProps<typeof Icon>) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.line, { height: typography.labelLarge.lineHeight * fontScale }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'flex-start', justifyContent: 'center' } });
