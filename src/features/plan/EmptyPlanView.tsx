import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import type { Schemas } from '../../api/types';
import { PlaceholderView } from '../../ui';

interface EmptyPlanViewProps {
  projectId: string;
  plan: Schemas['PlanDetail'];
  onRegenerate: () => void;
  onAdd: () => void;
}

export function EmptyPlanView({ projectId, plan, onRegenerate, onAdd }: EmptyPlanViewProps) {
  const addAction = { label: 'Add task', onPress: onAdd };
  if (plan.existingTaskCount > 0 && !plan.isEdited) {
    return (
      <PlaceholderView
        icon={ListChecks}
        title="Nothing new to plan"
        message="Your tasks already cover the summary. Add a deliverable to plan more work."
        action={{
          label: 'Edit summary',
          onPress: () => router.replace(`/projects/${projectId}/summary`),
        }}
        secondaryAction={addAction}
      />
    );
  }
  return (
    <PlaceholderView
      icon={ListChecks}
      title="No tasks in this plan"
      message="Generate it again, or add a task yourself."
      action={{ label: 'Regenerate', icon: RotateCw, onPress: onRegenerate }}
      secondaryAction={addAction}
    />
  );
}
