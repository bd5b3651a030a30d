import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { Screen, triggerHaptic } from '../../ui';
import { QueryContent } from '../connectivity/QueryContent';
import { SummarySkeleton } from '../summary/SummarySkeleton';
import {
  analyzeDocument,
  cacheDocument,
  cancelDocument,
  getDocumentQueryOptions,
} from './documentQueries';
import { describeDocumentFailure } from './failures';
import { FailureStep } from './FailureStep';
import { NewProjectBar } from './NewProjectBar';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import type { StartActions } from './StartStep';
import { useQuotaGuard } from './useQuotaGuard';

/** Follows an uploaded document to its summary or its failure. */
export function DocumentStep({ documentId, ...actions }: StartActions & { documentId: string }) {
  const { handleQuotaError } = useQuotaGuard();
  const query = useQuery(getDocumentQueryOptions(documentId));
  // Saving or canceling removes the document from the server before this screen closes.
  const [document, setDocument] = useState(query.data);
  if (query.data && query.data !== document) setDocument(query.data);
  useAnalysisOutcome(document?.status);

  const retry = useMutation({
    mutationFn: () => analyzeDocument(documentId),
    onSuccess: cacheDocument,
    onError: (error): void => handleQuotaError(error, () => retry.mutate()),
  });
  const cancel = useMutation({
    mutationFn: () => cancelDocument(documentId),
    onError: () => void query.refetch(),
  });

  function cancelAnalysis() {
    cancel.mutate(undefined, { onSuccess: () => router.setParams({ documentId: undefined }) });
  }

  if (document?.summary) return <ReviewStep id={documentId} document={document} />;
  if (!document || (query.isError && !query.data && cancel.isIdle)) {
    return (
      <Screen>
        <NewProjectBar />
        <QueryContent query={query} subject="this document" skeleton={<SummarySkeleton />}>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }
  if (document.status === 'analyzing') {
    return (
      <ProgressStep
        file={document}
        stage={document.stage ?? 'reading_pages'}
        isCanceling={cancel.isPending}
        onCancel={cancelAnalysis}
      />
    );
  }
  return (
    <FailureStep
      {...actions}
      file={document}
      failure={describeDocumentFailure(document)}
      isScan={document.error === 'no_text'}
      isRetrying={retry.isPending}
      onRetry={() => retry.mutate()}
    />
  );
}

/** Signals the end of an analysis, and reloads the quota that it may have used. */
function useAnalysisOutcome(status: Schemas['DocumentStatus'] | undefined): void {
  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current === 'analyzing' && status !== 'analyzing') {
      triggerHaptic(status === 'done' ? 'operationSucceeded' : 'operationFailed');
      void refreshQueries(getUserKey('account'));
    }
    previousStatus.current = status;
  }, [status]);
}
