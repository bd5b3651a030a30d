import { type Control, type FieldPathByValue, type FieldValues, useWatch } from 'react-hook-form';

import { FormTextField } from '../forms/FormTextField';
import { MIN_PASSWORD_LENGTH } from './authSchemas';
import { passwordInputProps } from './inputProps';

interface NewPasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  onSubmit(): void;
}

/** The last field of a form that sets a password. */
export function NewPasswordField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onSubmit,
}: NewPasswordFieldProps<Values, Output>) {
  const password: string = useWatch({ control, name });
  return (
    <FormTextField
      {...passwordInputProps}
      control={control}
      name={name}
      label={label}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      isHintSatisfied={password.length >= MIN_PASSWORD_LENGTH}
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
