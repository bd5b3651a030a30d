import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';

import { api } from '../../api/client';
import { getProjectQueryOptions } from '../../api/queries';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { AppBar, PressableButton, Screen, StickyFooter } from '../../ui';
import { requireOnline } from '../connectivity/requireOnline';
import { goBack } from '../shell/navigation';
import { BLANK_DRAFT, createDraft, toSummary } from '../summary/summaryDraft';
import { SummaryEditor } from '../summary/SummaryEditor';
import { submitDraft, useSummaryEditorStore } from '../summary/summaryEditorStore';
import { uncacheDocument } from './documentQueries';
import { type DraftAutosave, startDraftAutosave } from './draftAutosave';
import { readDraft } from './draftStore';
import { CREATION_STEP_COUNT } from './NewProjectBar';
import { useQuotaGuard } from './useQuotaGuard';
import { OFFLINE_CREATION_MESSAGE } from './useStartProject';

interface ReviewStepProps {
  /** The draft's id. It becomes the project's id, so no retry creates a second project. */
  id: string;
  /** Absent for a blank summary. */
  document?: Schemas['DocumentDetail'];
}

export function ReviewStep({ id, document }: ReviewStepProps) {
  const navigation = useNavigation();
  const { handleQuotaError } = useQuotaGuard();
  const summary = document?.summary;
  const isBlank = !document;
  const savedDraft = useMemo(
    () => readDraft(id) ?? (summary ? createDraft(summary) : BLANK_DRAFT),
    [id, summary],
  );
  const store = useSummaryEditorStore(savedDraft);

  const autosave = useRef<DraftAutosave>(null);
  useEffect(() => {
    autosave.current = startDraftAutosave(store, id, isBlank);
    return autosave.current.stop;
  }, [store, id, isBlank]);

  const createProject = useMutation({
    // Reads the store, so that the snackbar's Retry sends what is on screen.
    mutationFn: () =>
      api.post('/projects', {
        body: { id, summary: toSummary(store.getState().draft), documentId: document?.id ?? null },
      }),
    onSuccess(project) {
      autosave.current?.discard();
      uncacheDocument(id);
      queryClient.setQueryData(getProjectQueryOptions(project.id).queryKey, project);
      void refreshQueries(getUserKey('account'));
      void refreshQueries(getUserKey('projects'));
      if (navigation.isFocused()) router.replace(`/projects/${project.id}/team?flow=create`);
    },
    onError: (error): void => handleQuotaError(error, () => createProject.mutate()),
  });

  return (
    <Screen>
      <AppBar
        title={isBlank ? 'Write a summary' : 'Review summary'}
        onBack={goBack}
        step={{ current: 2, total: CREATION_STEP_COUNT }}
      />
      <SummaryEditor store={store} source={document ?? null} />
      <StickyFooter>
        <PressableButton
          label="Save and create project"
          busy={createProject.isPending}
          onPress={requireOnline(
            () => submitDraft(store) && createProject.mutate(),
            OFFLINE_CREATION_MESSAGE,
          )}
        />
      </StickyFooter>
    </Screen>
  );
}
