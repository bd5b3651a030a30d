import Archive from 'lucide-react-native/icons/archive';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { InlineAlert } from '../../ui';
import { useUserId } from '../auth/sessionStore';

export function ArchivedNotice({ ownerId }: { ownerId: string }) {
  const isOwner = useUserId() === ownerId;
  return (
    <InlineAlert
      icon={Archive}
      title="Archived"
      titleDetail="read-only"
      message={isOwner ? 'Restore it in Settings to make changes.' : 'The owner can restore it.'}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screenMargin, marginTop: 10 },
});
