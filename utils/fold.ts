const NOT_ASCII = /[^ -~]/;
const APOSTROPHES = /['`´ʻʼ‘’‛′＇]/g;
/** Accents, and the invisible characters that come along with pasted text. */
const MARKS = /[\p{M}\p{Cf}]/gu;
const WORD = /[\p{L}\p{N}]+/gu;
const ASCII_WORD = /[a-z0-9]+/g;
const ONE_PLAIN_WORD = /^[a-z0-9]+$/;

/** Text in lower case, without accents or apostrophes. */
export function fold(text: string): string {
  const bare = text.replace(APOSTROPHES, '');
  return NOT_ASCII.test(bare)
    ? bare.normalize('NFKD').toLowerCase().replace(MARKS, '')
    : bare.toLowerCase();
}

/**
 * The folded words of a text. Unicode classes are slow on Hermes, so plain
 * text goes around them.
 */
export function wordsOf(text: string): string[] {
  if (ONE_PLAIN_WORD.test(text)) {
    return [text];
  }
  const folded = fold(text);
  return folded.match(NOT_ASCII.test(folded) ? WORD : ASCII_WORD) ?? [];
}
