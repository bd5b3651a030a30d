import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '../../api/client';
import { createId } from '../../api/ids';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { requireOnline } from '../connectivity/requireOnline';
import { type ExportFormat, exportListQueryOptions, type ExportState } from './exportQueries';

/** Makes `started` the newest export of the list, in place of the one that it replaces. */
function addToList(started: ExportState): void {
  const { queryKey } = exportListQueryOptions;
  queryClient.setQueryData(queryKey, (list) => ({
    exports: [
      started,
      ...(list?.exports ?? []).filter(
        ({ projectId, format }) => projectId !== started.projectId || format !== started.format,
      ),
    ],
  }));
  // A small export can finish, and its event arrive, before this response does.
  void refreshQueries(queryKey);
}

/**
 * The state of `ExportSheet` for one project or, for a null `projectId`, the whole account.
 * The server keeps the export, so it continues while no screen shows it.
 */
export function useExport(projectId: string | null) {
  const listQuery = useQuery(exportListQueryOptions);
  const [openFormat, setOpenFormat] = useState<ExportFormat | null>(null);
  const creation = useMutation({
    mutationFn: ({ id, format }: { id: string; format: ExportFormat }) =>
      api.post('/exports', { body: { id, projectId, format } }),
    meta: { handlesErrors: true },
    onSuccess: addToList,
  });

  const exports = listQuery.data?.exports.filter((item) => item.projectId === projectId) ?? [];
  const findExport = (format: ExportFormat | null) =>
    exports.find((item) => item.format === format);

  function startExport(format: ExportFormat): void {
    setOpenFormat(format);
    creation.mutate({ id: createId(), format });
  }

  /** Shows the export in `format`, and starts one unless it is pending or ready. */
  function showExport(format: ExportFormat): void {
    const status = findExport(format)?.status;
    if (status === undefined || status === 'failed') return startExport(format);
    creation.reset();
    setOpenFormat(format);
  }

  return {
    projectId,
    latestExport: exports[0],
    /** Null while the sheet is closed. */
    openFormat,
    openExport: findExport(openFormat),
    isStarting: creation.isPending,
    startError: creation.error,
    startExport: requireOnline(startExport),
    showExport: requireOnline(showExport),
    closeSheet: () => setOpenFormat(null),
  };
}

export type ExportController = ReturnType<typeof useExport>;
