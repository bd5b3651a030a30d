import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '../../../api/apiError';
import { getErrorMessage } from '../../../api/errorMessages';
import { fieldLimits } from '../../../api/generated/fieldLimits';
import { createId } from '../../../api/ids';
import type { Schemas } from '../../../api/types';
import { formatFileSize } from '../../../lib/format';
import type { PickedFile } from '../../../services/files';
import { useServices } from '../../../services/services';
import { pickFile } from '../../create/pickFile';
import { addFileOutput, type OutputParent } from './outputQueries';

export const MAX_OUTPUT_BYTES = fieldLimits.OutputUpload.file.maxLength;

/** Uploads a file as soon as it is picked. Unmounting cancels an unfinished upload. */
export function useOutputUpload(
  parent: OutputParent,
  onAdded: (change: Schemas['ProjectChange']) => void,
) {
  const { filePicker, fileTransfer } = useServices();
  const [selection, setSelection] = useState<{ id: string; file: PickedFile }>();
  const [sentFraction, setSentFraction] = useState(0);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const request = useMutation({
    mutationFn({ id, file }: { id: string; file: PickedFile }) {
      controller.current = new AbortController();
      setSentFraction(0);
      const { signal } = controller.current;
      return addFileOutput(fileTransfer, parent, {
        file,
        fields: { id },
        signal,
        onProgress: setSentFraction,
      });
    },
    meta: { handlesErrors: true },
    onSuccess: onAdded,
  });
  const isTooLarge =
    isFileTooLarge(selection?.file) || hasErrorCode(request.error, 'payload_too_large');
  const requestMessage = request.isError ? getErrorMessage(request.error) : undefined;

  return {
    file: selection?.file,
    sentFraction,
    isUploading: request.isPending,
    errorMessage: isTooLarge
      ? `This file is over ${formatFileSize(MAX_OUTPUT_BYTES)}.`
      : requestMessage,
    canRetry: request.isError && !isTooLarge,
    async pickFile() {
      const file = await pickFile(filePicker);
      if (!file) return;
      const nextSelection = { id: createId(), file };
      setSelection(nextSelection);
      if (!isFileTooLarge(file)) request.mutate(nextSelection);
    },
    /** Sends the same file under the same id, so that the server stores it once. */
    retryUpload() {
      if (selection) request.mutate(selection);
    },
    cancelUpload() {
      controller.current?.abort();
      request.reset();
      setSelection(undefined);
    },
  };
}

function isFileTooLarge(file: PickedFile | undefined): boolean {
  return (file?.sizeBytes ?? 0) > MAX_OUTPUT_BYTES;
}

export type OutputUploadState = ReturnType<typeof useOutputUpload>;
