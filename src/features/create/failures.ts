import { hasErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { formatFileSize } from '../../lib/format';
import type { PickedFile } from '../../services/files';
import { MAX_DOCUMENT_BYTES, MAX_PAGE_COUNT } from './documentLimits';

export const PDF_MIME_TYPE = 'application/pdf';
const UNREADABLE_TITLE = 'Couldn’t read this document';
const UNUSABLE_TITLE = 'Couldn’t use this file';

export interface Failure {
  title: string;
  message: string;
  /** The file was refused before any analysis, so the main action picks another one. */
  needsAnotherFile?: boolean;
}

type DocumentError = NonNullable<Schemas['DocumentDetail']['error']>;

const OVERSIZED_MESSAGE = `This file is over ${formatFileSize(MAX_DOCUMENT_BYTES)}. Compress it, or export only the pages you need.`;

const DOCUMENT_ERROR_MESSAGES: Record<DocumentError, string> = {
  no_text:
    'It looks like a scan, so there is no text to read. Export a PDF from the original and try again.',
  password_required: 'It needs a password. Save a copy without one.',
  damaged: 'The file is damaged or incomplete.',
  not_pdf: 'This file isn’t a PDF.',
  too_many_pages: `This document has more than ${MAX_PAGE_COUNT} pages. Export only the pages you need.`,
  file_too_large: OVERSIZED_MESSAGE,
  too_much_content:
    'Its pages are too complex to read. Export it again without large drawings, or with fewer pages.',
  timeout: 'Reading it took too long. Try again, or export fewer pages.',
  engine_failed: 'Something went wrong while reading it.',
  summary_quota_exceeded: 'You’ve used all your free PDF summaries.',
};

const OVERSIZED_FAILURE: Failure = {
  title: UNUSABLE_TITLE,
  message: OVERSIZED_MESSAGE,
  needsAnotherFile: true,
};

/** Returns why `file` is not worth uploading. A file of unknown type or size is left to the server. */
export function checkFile({ name, mimeType, sizeBytes }: PickedFile): Failure | null {
  const mayBePdf = /\.pdf$/i.test(name) || /pdf|octet-stream/i.test(mimeType) || !mimeType;
  if (!mayBePdf)
    return { title: UNUSABLE_TITLE, message: 'Choose a PDF file.', needsAnotherFile: true };
  return (sizeBytes ?? 0) > MAX_DOCUMENT_BYTES ? OVERSIZED_FAILURE : null;
}

export function describeUploadFailure(error: unknown): Failure {
  if (hasErrorCode(error, 'payload_too_large')) return OVERSIZED_FAILURE;
  return { title: 'Upload failed', message: getErrorMessage(error) };
}

/** Describes a document that has no summary and no running analysis. */
export function describeDocumentFailure({ error }: Schemas['DocumentOverview']): Failure {
  if (error) return { title: UNREADABLE_TITLE, message: DOCUMENT_ERROR_MESSAGES[error] };
  return { title: 'The analysis didn’t start', message: 'Your file is uploaded. Try again.' };
}
