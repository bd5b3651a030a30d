import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { formatDate } from '../../lib/calendarDate';
import { DateSheet, GroupedItem, GroupedList, SectionHeader } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import type { SectionProps } from './sectionProps';
import { useUpdateProject } from './settingsMutations';
import { formatWeekdays } from './weekdays';
import { WorkingDaysSheet } from './WorkingDaysSheet';

type ScheduleField = 'startDate' | 'deadline' | 'workingWeekdays';

export function ScheduleSection({ project, canEdit }: SectionProps) {
  const [editedField, setEditedField] = useState<ScheduleField | null>(null);
  const updateProject = useUpdateProject(project.id);
  const pendingUpdate = updateProject.isPending ? updateProject.variables : {};
  const startDate = pendingUpdate.startDate ?? project.startDate;
  const workingWeekdays = pendingUpdate.workingWeekdays ?? project.workingWeekdays;
  const { deadline = project.deadline } = pendingUpdate;

  const closeSheet = () => setEditedField(null);
  const getRowProps = (field: ScheduleField) =>
    canEdit && { chevron: true, onPress: requireOnline(() => setEditedField(field)) };

  return (
    <>
      <SectionHeader label="Schedule" />
      <GroupedList>
        <GroupedItem
          icon={Calendar}
          title="Start date"
          value={formatDate(startDate)}
          {...getRowProps('startDate')}
        />
        <GroupedItem
          icon={Flag}
          title="Deadline"
          subtitle={!!deadline && deadline < startDate && 'Before the start date'}
          value={deadline ? formatDate(deadline) : 'None'}
          {...getRowProps('deadline')}
        />
        <GroupedItem
          icon={CalendarCheck}
          title="Working days"
          value={formatWeekdays(workingWeekdays)}
          {...getRowProps('workingWeekdays')}
        />
      </GroupedList>
      <DateSheet
        visible={editedField === 'startDate'}
        title="Start date"
        value={startDate}
        onChange={(date) => updateProject.mutate({ startDate: date })}
        onClose={closeSheet}
      />
      <DateSheet
        visible={editedField === 'deadline'}
        title="Deadline"
        value={deadline}
        minDate={startDate}
        onChange={(date) => updateProject.mutate({ deadline: date })}
        onClear={() => updateProject.mutate({ deadline: null })}
        onClose={closeSheet}
      />
      {editedField === 'workingWeekdays' && (
        <WorkingDaysSheet
          value={workingWeekdays}
          onChange={(weekdays) => updateProject.mutate({ workingWeekdays: weekdays })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
