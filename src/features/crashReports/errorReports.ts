import type { MutationCacheNotifyEvent, QueryCacheNotifyEvent } from '@tanstack/react-query';
import { CancelledError } from '@tanstack/react-query';

import { ApiError } from '../../api/apiError';
import { queryClient } from '../../api/queryClient';
import { redactError } from '../../lib/redactError';
import type { CrashReporter } from '../../services/crashReporter';

/** Reports a non-fatal error, without its message. It never rejects. */
export async function reportError(crashReporter: CrashReporter, error: unknown): Promise<void> {
  try {
    await crashReporter.recordError(redactError(error));
  } catch {
    // A report that cannot be recorded is dropped.
  }
}

/** Reports queries and mutations that fail because of the app's own code, not the API. */
export function startErrorReports(crashReporter: CrashReporter): () => void {
  function handleEvent(event: QueryCacheNotifyEvent | MutationCacheNotifyEvent) {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const error: unknown = event.action.error;
    if (error instanceof ApiError || error instanceof CancelledError) return;
    void reportError(crashReporter, error);
  }

  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe(handleEvent);
  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(handleEvent);
  return () => {
    unsubscribeFromQueries();
    unsubscribeFromMutations();
  };
}
