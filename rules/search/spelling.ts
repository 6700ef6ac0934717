import type {Dictionary} from './dictionary';
import {guess} from './guess';
import type {Lexicon} from './lexicon';
import {listOf} from './vocabulary/list';
import {SOUND_ALIKES} from './vocabulary/synonyms';

/** Only English words of a plausible length are worth a guess. */
const GUESSABLE = /^[a-z]{3,24}$/;

export function createSpeller(dictionary: Dictionary, lexicon: Lexicon) {
  const {names, formsOf} = dictionary;
  const soundAlikes = new Map(
    SOUND_ALIKES.map(listOf).flatMap(group =>
      group.map(word => [word, group] as const),
    ),
  );

  const isKnown = (word: string) =>
    lexicon.meaningOf([word]) !== undefined || formsOf(word).length > 0;

  /** Whether some title, keyword or phrase has the two words side by side. */
  function goTogether(first?: string, second?: string): boolean {
    if (!first || !second) {
      return false;
    }
    const seconds = formsOf(second);
    return formsOf(first).some(form =>
      names
        .piecesWith(form)
        .some(({words}) => seconds.includes(words[words.indexOf(form) + 1])),
    );
  }

  /** How many of the words are one word typed apart, as in "hop scotch". */
  function splitLength(words: readonly string[]): number {
    const isSplit = (count: number) =>
      count <= words.length &&
      // "A round" and "for t" are two words, whatever they spell together.
      words[0].length > 2 &&
      words[count - 1].length > 1 &&
      formsOf(words.slice(0, count).join('')).length > 0 &&
      !goTogether(words[0], words[1]);
    return [3, 2].find(isSplit) ?? 1;
  }

  function alikesOf(word: string): string[] {
    const plural = !soundAlikes.has(word) && word.endsWith('s');
    const group = soundAlikes.get(plural ? word.slice(0, -1) : word) ?? [];
    return plural ? group.map(alike => `${alike}s`) : group;
  }

  /** Turns typed words into known ones where it can, and counts its guesses. */
  return function respell(typed: readonly string[]) {
    const words: string[] = [];
    let guesses = 0;
    for (let next = 0; next < typed.length;) {
      const start = next;
      next += splitLength(typed.slice(start, start + 3));
      const word = typed.slice(start, next).join('');
      const [before, after] = [words[words.length - 1], typed[next]];
      const suitsNeighbor = (meant: string) =>
        goTogether(before, meant) || goTogether(meant, after);

      const alike = alikesOf(word).find(suitsNeighbor);
      if (alike && !suitsNeighbor(word)) {
        words.push(alike);
      } else if (isKnown(word) || !GUESSABLE.test(word)) {
        words.push(word);
      } else {
        const meant = guess(word, names, {isLast: !after, suitsNeighbor});
        words.push(...(meant ?? [word]));
        guesses += meant ? 1 : 0;
      }
    }
    return {words, guesses};
  };
}
