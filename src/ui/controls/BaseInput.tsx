import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { startTransition, useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { typography } from '../../theme';
import { createStyles, useTheme } from '../foundation/ThemeProvider';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unframed, themed text input that works on a screen and in a sheet. */
export function BaseInput({
  value,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: BaseInputProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  // A sheet moves above the keyboard only for an input that registers itself as the target.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  // Props reach a sheet's content one commit late. Showing the typed text until then prevents the
  // native input from reverting to the previous `value` and moving the cursor.
  const [pendingText, setPendingText] = useState<string>();

  function handleChangeText(text: string) {
    if (sheetKeyboardState && value !== undefined) {
      setPendingText(text);
      startTransition(() => setPendingText(undefined));
    }
    onChangeText?.(text);
  }

  return (
    <TextInput
      placeholderTextColor={colors.foregroundLow}
      selectionColor={colors.selection}
      keyboardAppearance={scheme}
      {...inputProps}
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      onFocus={(event) => {
        const { target } = event.nativeEvent;
        sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target });
        onFocus?.(event);
      }}
      onBlur={(event) => {
        if (sheetKeyboardState && sheetKeyboardState.get().target === event.nativeEvent.target) {
          sheetKeyboardState.set({ ...sheetKeyboardState.get(), target: undefined });
        }
        onBlur?.(event);
      }}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.foregroundHigh,
  },
}));
