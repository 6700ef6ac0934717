import {syllable} from 'syllable';
import {sumOf} from '../../utils/lists';

const SENTENCE_BREAK =
  /(?<=[.!?]["')]*)(?<!\.\.\.|\b(?:Mrs?|Ms|Dr)\.)\s+(?=["'(]?[A-Z\d])/;

export const wordsOf = (text: string): string[] =>
  text.match(/[\p{L}\d]+(?:['./-][\p{L}\d]+)*/gu) ?? [];

export const sentencesOf = (text: string) => text.split(SENTENCE_BREAK);

/** Quoted speech belongs to the sentence that quotes it. */
export const countSentences = (text: string) =>
  sentencesOf(text.replace(/"[^"]*"/g, quote => quote.replace(/\s/g, '')))
    .length;

/** The Flesch-Kincaid grade of the texts, taken together. */
export function readingGrade(texts: string[]): number {
  const sentences = texts.flatMap(sentencesOf).length;
  const words = texts.flatMap(wordsOf);
  const syllables = sumOf(words, word => syllable(word) || 1);
  return (
    0.39 * (words.length / sentences) +
    11.8 * (syllables / words.length) -
    15.59
  );
}
