import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { refreshQueries } from '../../api/queryClient';
import { getProjectKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/calendarDate';
import { useToday } from '../../lib/useToday';
import { DateSheet, InlineAlert } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { useUpdateProject } from '../settings/settingsMutations';

interface PastDeadlineAlertProps {
  project: Schemas['ProjectDetail'];
  style: StyleProp<ViewStyle>;
}

/** A reused brief often states a deadline that no plan can meet. */
export function PastDeadlineAlert({ project, style }: PastDeadlineAlertProps) {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateProject = useUpdateProject(project.id);
  if (!project.deadline || project.deadline >= today) return null;

  function saveDeadline(deadline: string | null) {
    const onSuccess = () => void refreshQueries(getProjectKey(project.id, 'plan'));
    updateProject.mutate({ deadline }, { onSuccess });
  }

  return (
    <>
      <InlineAlert
        tone="warning"
        message={`The deadline, ${formatDate(project.deadline)}, has already passed.`}
        action={{ label: 'Change', onPress: requireOnline(() => setIsSheetOpen(true)) }}
        style={style}
      />
      <DateSheet
        visible={isSheetOpen}
        title="Deadline"
        value={today}
        minDate={today}
        onChange={saveDeadline}
        onClear={() => saveDeadline(null)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
