import { createContext, use } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { typography, type ColorToken, type TextVariant } from '../../theme';
import { useTheme } from './ThemeProvider';

export interface AppTextProps extends TextProps {
  /** Defaults to `bodyMedium`, or to the enclosing text's variant. */
  variant?: TextVariant;
  /** Defaults to `foregroundHigh`, or to the enclosing text's colour. */
  color?: ColorToken;
  weight?: '400' | '500' | '600' | '700';
  align?: TextStyle['textAlign'];
}

const IsNestedContext = createContext(false);

export function AppText({ variant, color, weight, align, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  const resolvedVariant = variant ?? (isNested ? undefined : 'bodyMedium');
  const resolvedColor = color ?? (isNested ? undefined : 'foregroundHigh');

  return (
    <IsNestedContext value>
      <Text
        {...textProps}
        style={[
          resolvedVariant && typography[resolvedVariant],
          resolvedColor && { color: colors[resolvedColor] },
          weight && { fontWeight: weight },
          align && { textAlign: align },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
