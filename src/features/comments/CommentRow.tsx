import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '../../lib/time';
import { AppText, IconButton, UserAvatar } from '../../ui';
import { decodeMentions, DELETED_USER_NAME } from '../messages/mentionText';
import { MessageText } from '../messages/MessageText';
import type { Comment } from './commentQueries';

interface CommentRowProps {
  comment: Comment;
  /** Shortens the text. Without it the whole text shows and can be selected. */
  lineCount?: number;
  onOpenMenu?: () => void;
}

export function CommentRow({ comment, lineCount, onOpenMenu }: CommentRowProps) {
  const { author, createdAt, editedAt } = comment;
  return (
    <View style={styles.row}>
      <UserAvatar user={author} size={30} />
      <View style={styles.content}>
        <View style={[styles.heading, onOpenMenu && styles.headingWithMenu]}>
          <AppText variant="labelLarge" weight="600" numberOfLines={1} style={styles.name}>
            {author?.displayName ?? DELETED_USER_NAME}
          </AppText>
          <AppText variant="labelMedium" color="foregroundLow">
            {formatDateTime(createdAt) + (editedAt ? ' · edited' : '')}
          </AppText>
        </View>
        <MessageText
          content={decodeMentions(comment)}
          numberOfLines={lineCount}
          selectable={lineCount === undefined}
        />
      </View>
      {onOpenMenu && (
        <View style={styles.menu}>
          <IconButton
            icon={Ellipsis}
            size={16}
            color="foregroundLow"
            accessibilityLabel="Comment actions"
            onPress={onOpenMenu}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 14, paddingVertical: 9 },
  content: { flex: 1, gap: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  headingWithMenu: { paddingRight: 32 },
  name: { flexShrink: 1 },
  menu: { position: 'absolute', top: -4, right: 4 },
});
