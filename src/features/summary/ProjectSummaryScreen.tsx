import { useMutation, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { api } from '../../api/client';
import { useProject } from '../../api/queries';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getProjectKey, getProjectPrefix, getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import {
  AppBar,
  ConfirmSheet,
  PressableButton,
  Screen,
  showSnackbar,
  StickyFooter,
} from '../../ui';
import { useUserId } from '../auth/sessionStore';
import { OfflineBanner } from '../connectivity/OfflineBanner';
import { QueryContent } from '../connectivity/QueryContent';
import { goBack } from '../shell/navigation';
import { createDraft, hasSameContent } from './summaryDraft';
import { SummaryEditor } from './SummaryEditor';
import { submitDraft, useSummaryEditorStore } from './summaryEditorStore';
import { SummarySkeleton } from './SummarySkeleton';
import { createSummaryUpdate } from './summaryUpdate';

// The deliverables topic covers both a saved summary and a change to one deliverable.
const getSummaryKey = (projectId: string) => getProjectKey(projectId, 'deliverables', 'summary');

export function ProjectSummaryScreen({ projectId }: { projectId: string }) {
  const projectQuery = useProject(projectId);
  const summaryQuery = useQuery({
    queryKey: getSummaryKey(projectId),
    queryFn: ({ signal }) =>
      api.get('/projects/{project_id}/summary', { path: { project_id: projectId }, signal }),
    // The name and the deadline can also change under the project topic.
    refetchOnMount: 'always',
  });
  return (
    <Screen>
      <AppBar title="Summary" subtitle={projectQuery.data?.name} onBack={goBack} />
      <OfflineBanner updatedAt={summaryQuery.dataUpdatedAt} />
      <QueryContent query={projectQuery} subject="this project" skeleton={<SummarySkeleton />}>
        {(project) => (
          <QueryContent query={summaryQuery} subject="the summary" skeleton={<SummarySkeleton />}>
            {(saved) => <SummaryForm project={project} saved={saved} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

interface SummaryFormProps {
  project: Schemas['ProjectDetail'];
  saved: Schemas['SavedSummary'];
}

function getReadOnlyReason(project: Schemas['ProjectDetail'], userId: string) {
  if (project.ownerId !== userId) return 'Only the owner can edit the summary.';
  return project.archived ? 'This project is archived. Restore it to make changes.' : undefined;
}

function SummaryForm({ project, saved }: SummaryFormProps) {
  const navigation = useNavigation();
  const readOnlyReason = getReadOnlyReason(project, useUserId());
  const savedDraft = useMemo(() => createDraft(saved.summary, saved.deliverableIds), [saved]);
  const store = useSummaryEditorStore(savedDraft);
  const isDirty = useStore(store, ({ draft, baseDraft }) => draft !== baseDraft);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useEffect(() => store.setState({ protectedKeys: saved.protectedDeliverableIds }), [store, saved]);

  usePreventRemove(isDirty, ({ data }) => {
    const { draft, baseDraft } = store.getState();
    if (hasSameContent(draft, baseDraft)) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const saveSummary = useMutation({
    // Reads the store, so that the snackbar's Retry sends what is on screen.
    mutationFn: async () => {
      const { draft, baseDraft } = store.getState();
      const path = { project_id: project.id };
      const body = createSummaryUpdate(draft, baseDraft);
      return { draft, result: await api.put('/projects/{project_id}/summary', { path, body }) };
    },
    onSuccess({ draft, result }) {
      store.setState({ baseDraft: draft });
      queryClient.setQueryData(getSummaryKey(project.id), result);
      void refreshQueries(getProjectPrefix(project.id));
      void refreshQueries(getUserKey('projects'));
      showSnackbar({ message: 'Summary saved', tone: 'success' });
    },
  });

  return (
    <>
      <SummaryEditor store={store} source={saved.source} readOnlyReason={readOnlyReason} />
      {!readOnlyReason && (
        <StickyFooter>
          <PressableButton
            label="Save"
            disabled={!isDirty}
            busy={saveSummary.isPending}
            onPress={() => submitDraft(store) && saveSummary.mutate()}
          />
        </StickyFooter>
      )}
      <ConfirmSheet
        visible={blockedAction !== null}
        title="Discard your changes?"
        message="Your edits to the summary haven’t been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        destructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}
