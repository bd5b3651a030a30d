import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../lib/format';
import { PressableButton, StickyFooter } from '../../ui';
import type { TaskView } from '../tasks/detail/taskView';
import { openComments } from './openComments';

/** The task screen's footer: a comments shortcut beside `children`, or else the Comment action. */
export function CommentsFooter({ view, children }: { view: TaskView; children?: ReactNode }) {
  const { project, task } = view;
  if (project.archived) return null;
  const isComposing = !children || task.commentCount === 0;
  const buttonProps = {
    icon: MessageSquare,
    onPress: () => openComments(project.id, task.id, { isComposing }),
  };

  return (
    <StickyFooter>
      {children ? (
        <View style={styles.row}>
          <PressableButton
            {...buttonProps}
            variant="tonal"
            label={formatNumber(task.commentCount)}
            accessibilityLabel={formatCount(task.commentCount, 'comment')}
          />
          <View style={styles.action}>{children}</View>
        </View>
      ) : (
        <PressableButton {...buttonProps} label="Comment" />
      )}
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
