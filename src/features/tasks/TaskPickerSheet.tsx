import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentProps, type ReactElement, useDeferredValue, useMemo } from 'react';

import type { Schemas } from '../../api/types';
import { ModalSheet, PlaceholderView, SearchField, SheetList } from '../../ui';
import { searchCandidates, type TaskCandidate } from './taskSearch';

interface TaskPickerSheetProps extends Pick<
  ComponentProps<typeof ModalSheet>,
  'title' | 'subtitle' | 'isDirty' | 'error' | 'footer' | 'onClose'
> {
  candidates: readonly TaskCandidate[];
  /** Replaces the search field, the list and `footer` when `candidates` is empty. */
  emptyTitle: string;
  query: string;
  onChangeQuery: (query: string) => void;
  renderTask: (task: Schemas['TaskCard']) => ReactElement;
}

/** A searchable list of tasks to choose from. Mount it to open it. */
export function TaskPickerSheet({
  candidates,
  emptyTitle,
  query,
  onChangeQuery,
  renderTask,
  footer,
  ...sheetProps
}: TaskPickerSheetProps) {
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => searchCandidates(candidates, deferredQuery),
    [candidates, deferredQuery],
  );
  const hasCandidates = candidates.length > 0;

  return (
    <ModalSheet
      {...sheetProps}
      visible
      tall
      header={
        hasCandidates && (
          <SearchField placeholder="Search tasks" value={query} onChangeText={onChangeQuery} />
        )
      }
      footer={hasCandidates && footer}
    >
      <SheetList
        items={matches}
        getKey={(task) => task.id}
        renderItem={renderTask}
        emptyView={
          hasCandidates ? (
            <PlaceholderView icon={SearchX} title="No tasks match" />
          ) : (
            <PlaceholderView
              icon={ListChecks}
              title={emptyTitle}
              message="Add a task to the project, then choose it here."
            />
          )
        }
      />
    </ModalSheet>
  );
}
