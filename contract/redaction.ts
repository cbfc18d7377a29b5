const WORD = /[^\s\p{P}]+/gu;

/** A text's words in order, without those that are blacked out already. */
export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** Words with the same key are redacted together. */
export function wordKey(word: string): string {
  return word.normalize().toLowerCase();
}

/**
 * Blacks out every word whose key is given. Three stars at most hide a name's
 * length, and never take more room than the word did.
 */
export function blackOut(text: string, keys: ReadonlySet<string>): string {
  return text.replace(WORD, word =>
    keys.has(wordKey(word)) ? '*'.repeat(Math.min([...word].length, 3)) : word
  );
}
