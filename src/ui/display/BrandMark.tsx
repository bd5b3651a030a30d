import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../foundation/ThemeProvider';

const VERTICAL_BARS = [
  'M400 240v-44a36 36 0 0 1 72 0v44zM400 408h72v208h-72zM400 784h72v44a36 36 0 0 1-72 0z',
  'M552 428V196a36 36 0 0 1 72 0v232zM552 596h72v232a36 36 0 0 1-72 0z',
].join('');

const HORIZONTAL_BARS = [
  'M200 258h334v132H200a44 44 0 0 1-44-44v-44a44 44 0 0 1 44-44z',
  'M642 258h26a44 44 0 0 1 44 44v44a44 44 0 0 1-44 44h-26z',
  'M382 446H278a44 44 0 0 0-44 44v44a44 44 0 0 0 44 44h104z',
  'M490 446h256a44 44 0 0 1 44 44v44a44 44 0 0 1-44 44H490z',
  'M356 634h178v132H356a44 44 0 0 1-44-44v-44a44 44 0 0 1 44-44z',
  'M642 634h182a44 44 0 0 1 44 44v44a44 44 0 0 1-44 44H642z',
].join('');

export function BrandMark({ size = 24 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="156 156 712 712">
        <Path d={VERTICAL_BARS} fill={colors.selection} />
        <Path d={HORIZONTAL_BARS} fill={colors.actionFill} />
      </Svg>
    </View>
  );
}
