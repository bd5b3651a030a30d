// Unicode gives these letters no decomposition, but people type them without their stroke.
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };
const NEEDS_REPLACEMENT = /[^ -~]|"/;

/** Removes case and accents, and replaces the curly quotes that a phone's keyboard types. */
export function normalizeSearchText(text: string): string {
  // Hermes calls into the platform for `normalize`, which adds up over the titles of a large board.
  if (!NEEDS_REPLACEMENT.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıß]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[‘’“”"]/g, "'");
}

/** Returns a test for whether a normalized text contains every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}
