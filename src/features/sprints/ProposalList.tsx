import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState } from 'react';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/calendarDate';
import { formatCount } from '../../lib/format';
import { GroupedItem, Icon, PlaceholderView, SheetList, Tag, UserAvatar } from '../../ui';
import { findAssignee } from '../tasks/assignees';
import { indexTasks } from '../tasks/taskRules';
import { formatSprintDates } from './sprintText';

type Proposal = Schemas['SprintProposal'];
type TaskCard = Schemas['TaskCard'];

interface ProposalListProps {
  proposals: readonly Proposal[];
  tasks: readonly TaskCard[];
  members: readonly Schemas['ProjectMember'][];
}

const ProposedTaskRow = memo(function ProposedTaskRow({
  task,
  members,
}: Pick<ProposalListProps, 'members'> & { task: TaskCard }) {
  return (
    <GroupedItem
      variant="muted"
      title={task.title}
      value={task.dueDate ? formatDate(task.dueDate) : undefined}
      valueColor="foregroundLow"
      leading={<UserAvatar user={findAssignee(members, task.assigneeId)} size={22} />}
    />
  );
});

/** The proposed sprints. One at a time lists its tasks. */
export function ProposalList({ proposals, tasks, members }: ProposalListProps) {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(0);
  const tasksById = indexTasks(tasks);
  const rows = proposals.flatMap((proposal, index): (Proposal | TaskCard)[] =>
    index === expandedIndex
      ? [proposal, ...proposal.taskIds.flatMap((id) => tasksById.get(id) ?? [])]
      : [proposal],
  );

  function renderProposal(proposal: Proposal) {
    const index = proposals.indexOf(proposal);
    const isExpanded = index === expandedIndex;
    const taskCount = formatCount(proposal.taskIds.length, proposal.isNew ? 'task' : 'more task');
    return (
      <GroupedItem
        title={proposal.name}
        titleAccessory={proposal.isNew && <Tag label="New" color="selection" />}
        subtitle={`${formatSprintDates(proposal)} · ${taskCount}`}
        expanded={isExpanded}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="foregroundLow" />
        }
        onPress={() => setExpandedIndex(isExpanded ? null : index)}
      />
    );
  }

  return (
    <SheetList
      items={rows}
      getKey={(row) => row.id}
      renderItem={(row) =>
        'taskIds' in row ? renderProposal(row) : <ProposedTaskRow task={row} members={members} />
      }
      emptyView={
        <PlaceholderView
          icon={CalendarCheck}
          title="Nothing to plan"
          message="Every open task with dates is already in a sprint."
        />
      }
    />
  );
}
