// Hermes has no Intl.Segmenter, so these patterns match one user-perceived character.
const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;
const SYMBOL_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\S)*/u;
/** Hangul, kana and Han characters, which are too wide to show in pairs. */
const WIDE_LETTER_PATTERN = /[\u1100-\u11FF\u3040-\u9FFF\uAC00-\uD7AF\u{20000}-\u{3FFFF}]/u;

function convertToUpperCase(letter: string): string {
  const upperCase = letter.toUpperCase();
  // Some letters expand, as "ß" does to "SS".
  return upperCase.length === letter.length ? upperCase : letter;
}

/** Returns the initials of the first and last word, or the first symbol of a name without letters. */
export function getInitials(name: string, maxCount: 1 | 2): string {
  const [first, ...rest] = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => LETTER_PATTERN.exec(word)?.[0] ?? [])
    .map(convertToUpperCase);
  if (first === undefined) return SYMBOL_PATTERN.exec(name)?.[0] ?? '?';

  const pair = first + (rest.at(-1) ?? '');
  return maxCount === 1 || WIDE_LETTER_PATTERN.test(pair) ? first : pair;
}

/** Returns an index below `colorCount` that depends only on `userId`. */
export function getAvatarColorIndex(userId: string, colorCount: number): number {
  let hash = 0;
  for (let index = 0; index < userId.length; index += 1) {
    hash = (Math.imul(hash, 31) + userId.charCodeAt(index)) >>> 0;
  }
  return hash % colorCount;
}
