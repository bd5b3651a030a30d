import { StyleSheet } from 'react-native';

export const authStyles = StyleSheet.create({
  content: { paddingHorizontal: 24 },
  heading: { gap: 6 },
  form: { gap: 14, marginTop: 24 },
  submitButton: { marginTop: 10 },
});
