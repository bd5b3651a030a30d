import { formatNumber } from '../../../lib/format';
import { SectionHeader } from '../../../ui';
import { listDependents } from '../dependencies/dependencyGraph';
import { RelatedTaskList } from './RelatedTaskList';
import type { TaskView } from './taskView';

export function BlockingSection({ view }: { view: TaskView }) {
  const dependents = listDependents(view.task.id, view.tasks);
  if (dependents.length === 0) return null;
  return (
    <>
      <SectionHeader label="Blocking" count={formatNumber(dependents.length)} />
      <RelatedTaskList view={view} tasks={dependents} />
    </>
  );
}
