import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { typography } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FormField, useFieldFrameStyles, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';

export interface TextFieldProps
  extends Omit<BaseInputProps, 'style' | 'children'>, Omit<FormFieldProps, 'children'> {
  /** The visible label and the default accessible name. */
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A labelled input. With `secureTextEntry` it adds a button that reveals the text. */
export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  isHintSatisfied,
  leading,
  trailing,
  style,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const frameStyles = useFieldFrameStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormField
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      isHintSatisfied={isHintSatisfied}
      style={style}
    >
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          !!error && frameStyles.invalid,
        ]}
      >
        {leading}
        <BaseInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            size={18}
            accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 46, paddingRight: 12 },
  multiline: {
    minHeight: 74,
    maxHeight: 180,
    paddingTop: 12,
    paddingBottom: 12,
    lineHeight: typography.bodyLarge.lineHeight,
    textAlignVertical: 'top',
  },
});
