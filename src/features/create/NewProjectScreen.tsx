import { router } from 'expo-router';

import { createId } from '../../api/ids';
import { useServices } from '../../services/services';
import { requireOnline } from '../connectivity/requireOnline';
import { DocumentStep } from './DocumentStep';
import { cancelDocument } from './documentQueries';
import { PDF_MIME_TYPE } from './failures';
import { FailureStep } from './FailureStep';
import { pickFile } from './pickFile';
import { ProgressStep } from './ProgressStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';
import { useDocumentUpload } from './useDocumentUpload';
import { useQuotaGuard } from './useQuotaGuard';
import { OFFLINE_CREATION_MESSAGE } from './useStartProject';

interface NewProjectScreenProps {
  /** Resumes an uploaded document. */
  documentId?: string;
  /** Resumes a blank summary. */
  draftId?: string;
}

/** The steps from choosing a PDF to saving its summary. They share a route, so Back leads home. */
export function NewProjectScreen({ documentId, draftId }: NewProjectScreenProps) {
  const { filePicker } = useServices();
  const { runWithinQuota } = useQuotaGuard();
  const { upload, startUpload, retryUpload, cancelUpload } = useDocumentUpload();

  function leaveFailedDocument() {
    if (!documentId) return;
    router.setParams({ documentId: undefined });
    // If this fails, the server removes the document after a day.
    cancelDocument(documentId).catch(() => undefined);
  }

  async function pickAndUploadFile() {
    const file = await pickFile(filePicker, PDF_MIME_TYPE);
    if (!file) return;
    leaveFailedDocument();
    startUpload(file);
  }

  function openBlankSummary() {
    cancelUpload();
    leaveFailedDocument();
    router.setParams({ draftId: createId() });
  }

  const actions = {
    onChooseFile: requireOnline(
      () => runWithinQuota('pdf', pickAndUploadFile),
      OFFLINE_CREATION_MESSAGE,
    ),
    onStartBlank: () => runWithinQuota('blank', openBlankSummary),
  };

  if (upload?.failure) {
    const onRetry = requireOnline(retryUpload, OFFLINE_CREATION_MESSAGE);
    const file = { fileName: upload.file.name, sizeBytes: upload.file.sizeBytes };
    return <FailureStep {...actions} file={file} failure={upload.failure} onRetry={onRetry} />;
  }
  if (upload) {
    const file = { fileName: upload.file.name, sizeBytes: upload.file.sizeBytes };
    return <ProgressStep file={file} sentFraction={upload.sentFraction} onCancel={cancelUpload} />;
  }
  if (draftId) return <ReviewStep key={draftId} id={draftId} />;
  if (documentId) return <DocumentStep key={documentId} {...actions} documentId={documentId} />;
  return <StartStep {...actions} />;
}
