/** As typed, with Hangul composed and runs of space made one. */
export function tidyName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

/** What two spellings of one name have in common. */
export function normalizeName(text: string): string {
  return tidyName(text).toLowerCase().replace(/ /g, '');
}

/** Counts as SQLite does: an emoji is one character. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** False when either is missing. */
export function isSameName(
  a: string | null | undefined,
  b: string | null | undefined,
): boolean {
  return a && b ? normalizeName(a) === normalizeName(b) : false;
}
