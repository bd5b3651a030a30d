import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useStore } from 'zustand';

import { formatDateWithWeekday } from '../../lib/calendarDate';
import { useToday } from '../../lib/useToday';
import { DateSheet, GroupedItem, PageChip } from '../../ui';
import { DEADLINE_KEY, setDeadline } from './summaryEditorStore';
import type { SummaryViewProps } from './SummaryRow';

export function DeadlineRow({ store, isEditable }: SummaryViewProps) {
  const today = useToday();
  const deadline = useStore(store, ({ draft }) => draft.deadline);
  const page = useStore(store, ({ draft }) => draft.deadlineCitation?.page);
  const [isPicking, setIsPicking] = useState(false);
  const title = deadline ? formatDateWithWeekday(deadline, today) : 'No deadline';
  const hasPassed = isEditable && deadline !== null && deadline < today;

  return (
    <>
      <GroupedItem
        icon={Flag}
        title={title}
        subtitle={hasPassed ? 'This date has passed. Tap to change it.' : undefined}
        variant={deadline ? 'default' : 'muted'}
        iconColor={hasPassed ? 'statusWarning' : undefined}
        accessibilityLabel={`Deadline: ${title}${hasPassed ? ', has passed' : ''}`}
        onPress={isEditable ? () => setIsPicking(true) : undefined}
        chevron={isEditable && !page}
        control={
          !!page && (
            <PageChip page={page} onPress={() => store.setState({ quoteKey: DEADLINE_KEY })} />
          )
        }
      />
      <DateSheet
        visible={isPicking}
        title="Deadline"
        value={deadline}
        onChange={(date) => setDeadline(store, date)}
        onClear={() => setDeadline(store, null)}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
