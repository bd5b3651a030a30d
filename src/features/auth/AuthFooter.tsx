import { StyleSheet, View } from 'react-native';

import { type Action, AppText, TextLink } from '../../ui';

/** The line at the bottom of an auth screen that leads to the other form. */
export function AuthFooter({ prompt, action }: { prompt: string; action: Action }) {
  return (
    <View style={styles.footer}>
      <AppText color="foregroundMedium">{prompt}</AppText>
      <TextLink {...action} variant="bodyMedium" />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    marginTop: 'auto',
    paddingTop: 24,
    paddingBottom: 12,
  },
});
