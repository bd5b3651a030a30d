import { fieldLimits } from '../../api/generated/fieldLimits';

export const MAX_DOCUMENT_BYTES = fieldLimits.DocumentUpload.file.maxLength;
/** A citation can name any page, so its limit is the document's. */
export const MAX_PAGE_COUNT = fieldLimits.Citation.page.maximum;
