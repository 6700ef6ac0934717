/**
 * The tables in this folder write their phrases folded (lower case, no
 * apostrophes or hyphens) with commas between them. Plurals, and the joined or
 * split form of a phrase, need no entry of their own.
 */
export const listOf = (phrases: string) =>
  phrases.split(',').map(phrase => phrase.trim());
