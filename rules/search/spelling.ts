import type {Dictionary} from './dictionary';
import {guess} from './guess';
import type {Lexicon} from './lexicon';
import {listOf} from './vocabulary/list';
import {SOUND_ALIKES, US_WORDS} from './vocabulary/spellings';

/** Only English words of a plausible length are worth a guess. */
const GUESSABLE = /^[a-z]{3,24}$/;

/** What a table holds for a word, or for its singular, made plural again. */
function lookUp(word: string, table: ReadonlyMap<string, string[]>): string[] {
  const singular = word.endsWith('s')
    ? table.get(word.slice(0, -1))
    : undefined;
  return table.get(word) ?? singular?.map(found => `${found}s`) ?? [];
}

export function createSpeller(dictionary: Dictionary, lexicon: Lexicon) {
  const {names, formsOf} = dictionary;
  const soundAlikes = new Map(
    SOUND_ALIKES.map(listOf).flatMap(group =>
      group.map(word => [word, group] as const),
    ),
  );

  const usWords = new Map(
    Object.entries(US_WORDS).map(([british, us]) => [british, [us]]),
  );

  const isKnown = (word: string) =>
    lexicon.meaningOf([word]) !== undefined || formsOf(word).length > 0;

  const isFiller = (word: string) =>
    lexicon.meaningOf([word])?.kind === 'filler';

  /** The words that some title, keyword or phrase has just before (-1) or after (1) this one. */
  const beside = (word: string | undefined, side: -1 | 1): string[] =>
    !word || isFiller(word)
      ? []
      : formsOf(word)
          .flatMap(form =>
            names
              .piecesWith(form)
              .map(({words}) => words[words.indexOf(form) + side]),
          )
          .filter(Boolean);

  const goTogether = (first: string, second: string) =>
    beside(first, 1).some(word => formsOf(second).includes(word));

  /** "Simon says" and "bath games" do, and "bit coin" doesn't. */
  const makeSense = (words: readonly string[]) =>
    goTogether(words[0], words[1]) ||
    words.some(word => lexicon.meaningOf([word])?.kind === 'anything') ||
    words.every(word => lexicon.meaningOf([word]));

  /** The first word, rejoined if it was typed apart, as in "hop scotch" or "card bored". */
  function firstWord([first, second, third]: readonly string[]): [
    word: string,
    parts: number,
  ] {
    // "A round" and "for t" are two words, whatever they spell together.
    if (first.length < 3 || !second || second.length < 2) {
      return [first, 1];
    }
    if (
      third &&
      formsOf(first + second + third).length > 0 &&
      !goTogether(first, second)
    ) {
      return [first + second + third, 3];
    }
    // A filler joins no sound-alike, or "the sea" would become "these".
    const alikes = isFiller(first) ? [] : lookUp(second, soundAlikes);
    const joined = [second, ...alikes]
      .map(end => first + end)
      .find(word => formsOf(word).length > 0);
    return joined && !goTogether(first, second) ? [joined, 2] : [first, 1];
  }

  /** Turns typed words into known ones where it can, and counts its guesses. */
  return function respell(typed: readonly string[]) {
    const words: string[] = [];
    let guesses = 0;
    for (let next = 0; next < typed.length;) {
      const [joined, parts] = firstWord(typed.slice(next));
      next += parts;
      const [word = joined] = lookUp(joined, usWords);
      const alikes = lookUp(word, soundAlikes);
      const needsGuess = !isKnown(word) && GUESSABLE.test(word);
      if (!needsGuess && alikes.length === 0) {
        words.push(
          ...(formsOf(word).length > 0 ? [word] : lexicon.spaced(word)),
        );
        continue;
      }
      const expected = new Set([
        ...beside(words[words.length - 1], 1),
        ...beside(typed[next], -1),
      ]);
      const suited = [word, ...alikes].find(alike =>
        formsOf(alike).some(form => expected.has(form)),
      );
      const isLast = next === typed.length;
      const guessed =
        needsGuess && !suited
          ? guess(word, names, {isLast, expected, makeSense})
          : null;
      words.push(...(guessed ?? [suited ?? word]));
      guesses += guessed ? 1 : 0;
    }
    return {words, guesses};
  };
}
