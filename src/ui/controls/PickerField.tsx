import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '../foundation/AppText';
import { Icon, type IconComponent } from '../foundation/Icon';
import { FormField, useFieldFrameStyles, type FormFieldProps } from './FormField';

interface PickerFieldProps extends Omit<FormFieldProps, 'children'> {
  label: string;
  value: string | null;
  placeholder?: string;
  icon?: IconComponent;
  /** Outlines the field as invalid when its error is shown elsewhere. */
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like a text field and opens a picker, such as `DateSheet`. */
export function PickerField({
  value,
  placeholder = 'Choose',
  icon,
  isInvalid = false,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const frameStyles = useFieldFrameStyles();
  return (
    <FormField {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}, ${value ?? placeholder}`}
        onPress={() => onPress()}
        style={({ pressed }) => [
          frameStyles.frame,
          (isInvalid || !!fieldProps.error) && frameStyles.invalid,
          pressed && frameStyles.pressed,
        ]}
      >
        {icon && <Icon icon={icon} size={16} />}
        <AppText
          variant="bodyLarge"
          color={value ? 'foregroundHigh' : 'foregroundLow'}
          style={styles.value}
        >
          {value ?? placeholder}
        </AppText>
      </Pressable>
    </FormField>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingRight: 8, paddingVertical: 6 } });
