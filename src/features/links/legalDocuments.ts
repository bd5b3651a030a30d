import type { Schemas } from '../../api/types';
import { openLink } from './openLink';

export const LEGAL_DOCUMENT_TITLES: Record<Schemas['LegalDocument'], string> = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
};

export function openLegalDocument(apiUrl: string, document: Schemas['LegalDocument']): void {
  openLink(`${apiUrl}/legal/${document}`);
}
