import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { formatCount } from '../../lib/format';
import { GroupedItem, GroupedList, PressableSurface, SectionHeader } from '../../ui';
import { UnloadedRow } from '../connectivity/UnloadedRow';
import { useDraft } from '../messages/draftStore';
import type { TaskView } from '../tasks/detail/taskView';
import { useComments } from './commentQueries';
import { CommentRow } from './CommentRow';
import { openComments } from './openComments';

const PREVIEW_COMMENT_COUNT = 3;
const PREVIEW_LINE_COUNT = 4;

/** The latest comments on the task's screen. Any of them opens the whole thread. */
export function TaskCommentsSection({ view }: { view: TaskView }) {
  const { project, task } = view;
  const hasDraft = useDraft(task.id) !== undefined;
  const action = {
    ...(hasDraft
      ? { label: 'Continue draft', icon: Pencil }
      : { label: 'Add', accessibilityLabel: 'Add a comment', icon: Plus }),
    onPress: () => openComments(project.id, task.id, { isComposing: true }),
  };
  return (
    <>
      <SectionHeader
        label="Comments"
        count={task.commentCount || undefined}
        action={project.archived ? undefined : action}
      />
      {task.commentCount > 0 ? (
        <LatestComments view={view} />
      ) : (
        <GroupedList>
          <GroupedItem variant="muted" title="No comments yet" />
        </GroupedList>
      )}
    </>
  );
}

function LatestComments({ view: { project, task } }: { view: TaskView }) {
  const query = useComments(project.id, task.id);
  if (!query.data) return <UnloadedRow query={query} subject="comments" />;

  const openThread = () => openComments(project.id, task.id);
  const earlierCount = task.commentCount - PREVIEW_COMMENT_COUNT;
  return (
    <GroupedList>
      {earlierCount > 0 && (
        <GroupedItem
          title={`Show ${formatCount(earlierCount, 'earlier comment')}`}
          onPress={openThread}
        />
      )}
      {query.data
        .slice(0, PREVIEW_COMMENT_COUNT)
        .reverse()
        .map((comment) => (
          <PressableSurface key={comment.id} onPress={openThread}>
            <CommentRow comment={comment} lineCount={PREVIEW_LINE_COUNT} />
          </PressableSurface>
        ))}
    </GroupedList>
  );
}
