import type { TextSharer } from '../../src/services/textSharer';

/** Copies the text, because a desktop browser has no share sheet. */
export const clipboardTextSharer: TextSharer = {
  shareText: (text) => navigator.clipboard.writeText(text),
};
