import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Schemas } from '../../api/types';
import { GroupedItem, GroupedList, ModalSheet, TextLink } from '../../ui';

interface CoverageSheetProps {
  plan: Schemas['PlanDetail'];
  onCover: (deliverable: Schemas['PlanDeliverable']) => void;
  onClose: () => void;
}

/** Mount it to open it. */
export function CoverageSheet({ plan, onCover, onClose }: CoverageSheetProps) {
  const uncovered = plan.deliverables.filter(({ isCovered }) => !isCovered);
  const covered = plan.deliverables.filter(({ isCovered }) => isCovered);

  function describeTasks(deliverableId: string): string {
    const tasks = plan.tasks.filter(({ deliverableIds }) => deliverableIds.includes(deliverableId));
    return tasks.map(({ title }) => title).join(' · ') || 'Already has a task in the project';
  }

  return (
    <ModalSheet
      visible
      title="Deliverables"
      subtitle="The tasks that work on each one"
      onClose={onClose}
    >
      <GroupedList>
        {uncovered.map((deliverable) => (
          <GroupedItem
            key={deliverable.id}
            icon={TriangleAlert}
            iconColor="statusWarning"
            title={deliverable.name}
            subtitle="No task yet"
            control={
              <TextLink
                label="Add task"
                accessibilityLabel={`Add a task for ${deliverable.name}`}
                onPress={() => onCover(deliverable)}
              />
            }
          />
        ))}
        {covered.map(({ id, name }) => (
          <GroupedItem
            key={id}
            icon={CircleCheck}
            iconColor="statusDone"
            title={name}
            subtitle={describeTasks(id)}
          />
        ))}
      </GroupedList>
    </ModalSheet>
  );
}
