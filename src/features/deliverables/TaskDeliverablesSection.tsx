import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';

import { useProject } from '../../api/queries';
import { GroupedItem, GroupedList, SectionHeader, StatusTag } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { UnloadedRow } from '../connectivity/UnloadedRow';
import { DeliverablePickerSheet } from './DeliverablePickerSheet';
import { useDeliverables } from './deliverableQueries';
import { DeliverableSheet } from './DeliverableSheet';
import { DELIVERABLE_STATUSES } from './deliverableText';

export interface TaskSectionProps {
  projectId: string;
  taskId: string;
  canEdit: boolean;
}

export function TaskDeliverablesSection({ projectId, taskId, canEdit }: TaskSectionProps) {
  const { data: project } = useProject(projectId);
  const query = useDeliverables(projectId);
  const [openId, setOpenId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const deliverables = query.data ?? [];
  const linked = deliverables.filter(({ taskIds }) => taskIds.includes(taskId));
  const openDeliverable = deliverables.find(({ id }) => id === openId);
  const editAction = {
    label: 'Edit',
    accessibilityLabel: 'Edit this task’s deliverables',
    onPress: requireOnline(() => setIsPickerOpen(true)),
  };

  return (
    <>
      <SectionHeader
        label="Deliverables"
        count={linked.length || undefined}
        action={canEdit && deliverables.length > 0 ? editAction : undefined}
      />
      {query.data ? (
        <GroupedList>
          {linked.length === 0 && <GroupedItem variant="muted" title="Not part of a deliverable" />}
          {linked.map(({ id, name, status }) => {
            const { label, symbol } = DELIVERABLE_STATUSES[status];
            return (
              <GroupedItem
                key={id}
                icon={Package}
                title={name}
                trailing={<StatusTag status={symbol} label={label} />}
                onPress={() => setOpenId(id)}
              />
            );
          })}
        </GroupedList>
      ) : (
        <UnloadedRow query={query} subject="deliverables" />
      )}
      {project && openDeliverable && (
        <DeliverableSheet
          project={project}
          deliverable={openDeliverable}
          onClose={() => setOpenId(undefined)}
        />
      )}
      {isPickerOpen && (
        <DeliverablePickerSheet
          taskId={taskId}
          deliverables={deliverables}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
