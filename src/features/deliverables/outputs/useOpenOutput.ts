import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../../api/errorMessages';
import { shareFile } from '../../../api/fileTransfers';
import { useServices } from '../../../services/services';
import { showSnackbar } from '../../../ui';
import { openLink } from '../../links/openLink';
import type { Output } from './outputQueries';

/** Opens a link in the browser, or downloads a file and opens the share sheet for it. */
export function useOpenOutput({ id, name, url }: Output) {
  const { fileTransfer } = useServices();
  const download = useMutation({
    mutationFn: () =>
      shareFile(fileTransfer, '/outputs/{output_id}/file', {
        path: { output_id: id },
        fileName: name,
      }),
    meta: { handlesErrors: true },
    onError(error) {
      const action = { label: 'Retry', onPress: openOutput };
      showSnackbar({ message: getErrorMessage(error), tone: 'error', action });
    },
  });

  function openOutput(): void {
    if (url) openLink(url);
    else if (!download.isPending) download.mutate();
  }

  return { openOutput, isDownloading: download.isPending };
}
