import { useQuery } from '@tanstack/react-query';

import { api } from '../../../api/client';
import { uploadFile } from '../../../api/fileTransfers';
import { getProjectKey } from '../../../api/queryKeys';
import type { Schemas } from '../../../api/types';
import type { FileTransfer, PickedFile } from '../../../services/files';

export type Output = Schemas['OutputDetail'];

export interface OutputParent {
  kind: 'task' | 'deliverable';
  id: string;
}

interface OutputUpload {
  file: PickedFile;
  fields: { id: string };
  signal: AbortSignal;
  onProgress(sentFraction: number): void;
}

export function useTaskOutputs(projectId: string, taskId: string) {
  return useQuery({
    queryKey: getProjectKey(projectId, 'task', taskId, 'outputs'),
    queryFn: ({ signal }) =>
      api.get('/tasks/{task_id}/outputs', { path: { task_id: taskId }, signal }),
  });
}

export function addLinkOutput({ kind, id }: OutputParent, body: Schemas['LinkCreation']) {
  return kind === 'task'
    ? api.post('/tasks/{task_id}/link', { path: { task_id: id }, body })
    : api.post('/deliverables/{deliverable_id}/link', { path: { deliverable_id: id }, body });
}

export function addFileOutput(
  fileTransfer: FileTransfer,
  { kind, id }: OutputParent,
  upload: OutputUpload,
) {
  return kind === 'task'
    ? uploadFile(fileTransfer, '/tasks/{task_id}/file', { path: { task_id: id }, ...upload })
    : uploadFile(fileTransfer, '/deliverables/{deliverable_id}/file', {
        path: { deliverable_id: id },
        ...upload,
      });
}
