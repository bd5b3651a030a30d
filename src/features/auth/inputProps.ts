import type { TextInputProps } from 'react-native';

/** The keyboard and autofill hints of the account's email field. */
export const emailInputProps = {
  keyboardType: 'email-address',
  autoComplete: 'email',
  // iOS pairs a password with the `username` field when it saves or fills a login.
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const nameInputProps = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextInputProps;

export const passwordInputProps = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const codeInputProps = {
  keyboardType: 'number-pad',
  autoComplete: 'one-time-code',
} satisfies TextInputProps;
