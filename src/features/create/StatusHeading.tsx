import { StyleSheet, View } from 'react-native';

import { AppText, useAnnouncement } from '../../ui';
import { DocumentIllustration, type IllustrationKind } from './DocumentIllustration';

interface StatusHeadingProps {
  illustration: IllustrationKind;
  title: string;
  message: string;
}

export function StatusHeading({ illustration, title, message }: StatusHeadingProps) {
  useAnnouncement(`${title} ${message}`);
  return (
    <View style={styles.heading}>
      <DocumentIllustration kind={illustration} />
      <AppText role="heading" variant="headlineSmall" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="foregroundMedium" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, paddingTop: 24, paddingBottom: 14, paddingHorizontal: 16 },
  title: { marginTop: 16 },
});
