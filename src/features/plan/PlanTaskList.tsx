import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { GroupedCell, RecyclingList, SectionHeader, useContentPadding } from '../../ui';
import { listPhaseNames } from '../tasks/phaseOrder';
import { buildListItems, type PlanListItem } from './planRules';
import { PlanTaskRow, type TaskAction } from './PlanTaskRow';

interface PlanTaskListProps {
  project: Schemas['ProjectDetail'];
  tasks: readonly Schemas['PlanTask'][];
  header: ReactElement;
  onAdd: (phase: string) => void;
  onAction: (action: TaskAction, task: Schemas['PlanTask']) => void;
}

export function PlanTaskList({ project, tasks, header, onAdd, onAction }: PlanTaskListProps) {
  const [expandedId, setExpandedId] = useState<string>();
  const contentPadding = useContentPadding();
  const items = useMemo(
    () => buildListItems(tasks, listPhaseNames(project.summary.phases, tasks)),
    [project, tasks],
  );

  function renderItem({ item }: { item: PlanListItem }) {
    if (item.kind === 'phase') {
      const label = item.phase || 'No phase';
      return (
        <SectionHeader
          label={label}
          color="foregroundHigh"
          count={formatCount(item.taskCount, 'task')}
          action={{
            label: 'Add',
            icon: Plus,
            accessibilityLabel: `Add a task to ${label}`,
            onPress: () => onAdd(item.phase),
          }}
        />
      );
    }
    const { task, isFirst, isLast } = item;
    return (
      <GroupedCell isFirst={isFirst} isLast={isLast}>
        <PlanTaskRow
          task={task}
          members={project.members}
          planTasks={task.id === expandedId ? tasks : undefined}
          onExpand={setExpandedId}
          onAction={onAction}
        />
      </GroupedCell>
    );
  }

  return (
    <RecyclingList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      ListHeaderComponent={header}
      // An edit reorders the rows; following the first visible one would scroll the list away.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}
