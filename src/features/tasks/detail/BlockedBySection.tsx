import { GroupedItem, GroupedList, SectionHeader } from '../../../ui';
import { requireOnline } from '../../connectivity/requireOnline';
import { listDependencies } from '../taskRules';
import { RelatedTaskList } from './RelatedTaskList';
import type { TaskView } from './taskView';

export function BlockedBySection({ view, onEdit }: { view: TaskView; onEdit: () => void }) {
  const dependencies = listDependencies(view.task, view.tasksById);
  const editAction = {
    label: 'Edit',
    accessibilityLabel: 'Edit what blocks this task',
    onPress: requireOnline(onEdit),
  };

  return (
    <>
      <SectionHeader
        label="Blocked by"
        count={dependencies.length || undefined}
        action={view.canEdit ? editAction : undefined}
      />
      {dependencies.length > 0 ? (
        <RelatedTaskList view={view} tasks={dependencies} />
      ) : (
        <GroupedList>
          <GroupedItem variant="muted" title="Nothing blocks this task" />
        </GroupedList>
      )}
    </>
  );
}
