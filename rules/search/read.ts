import {fold, wordsOf} from '../../utils/fold';
import type {Dictionary} from './dictionary';
import type {Lexicon, Meaning} from './lexicon';
import {picturesIn, wordsForPicture} from './pictures';
import {spaceNumbers, takeQuantities} from './quantities';
import {createSpeller} from './spelling';
import {wishesOf, type Phrase, type Wishes} from './wishes';
import {FIELD} from './wordIndex';

const LONGEST_PHRASE = 6;
/** More words than this are a pasted page, and the rest go unread. */
const MOST_WORDS = 24;
const PLAIN_WORD: Meaning = {kind: 'topic', senses: []};

const saysWhat = ({meaning}: Phrase) =>
  meaning?.kind === 'topic' ||
  meaning?.kind === 'condition' ||
  meaning?.kind === 'leftOut';

export function createReader(dictionary: Dictionary, lexicon: Lexicon) {
  const {names, formsOf} = dictionary;
  const respell = createSpeller(dictionary, lexicon);

  /** The meaning of the same words with other endings: "burning energy". */
  function inflectedMeaning(words: readonly string[]): Meaning | undefined {
    for (const form of formsOf(words[0])) {
      for (const {words: name} of names.piecesWith(form)) {
        const isSame =
          name.length === words.length &&
          name.every((word, i) => formsOf(words[i]).includes(word));
        const meaning = isSame ? lexicon.meaningOf(name) : undefined;
        // An ending can change a lone word's sense: "parking" is not "park".
        if (meaning && (words.length > 1 || meaning.kind === 'topic')) {
          return meaning;
        }
      }
    }
  }

  /** The longest phrase that the words begin with. */
  function firstPhrase(from: readonly string[]): Phrase {
    for (
      let count = Math.min(from.length, LONGEST_PHRASE);
      count > 0;
      count--
    ) {
      const words = from.slice(0, count);
      const meaning = lexicon.meaningOf(words) ?? inflectedMeaning(words);
      if (meaning) {
        return {words, meaning};
      }
    }
    return {
      words: [from[0]],
      meaning: formsOf(from[0]).length > 0 ? PLAIN_WORD : undefined,
    };
  }

  function phrasesOf(words: readonly string[]): Phrase[] {
    if (words.length === 0) {
      return [];
    }
    const first = firstPhrase(words);
    return [first, ...phrasesOf(words.slice(first.words.length))];
  }

  function phraseOfPicture(picture: string): Phrase {
    const words = wordsForPicture(picture);
    return {words, meaning: lexicon.meaningOf(words) ?? PLAIN_WORD, picture};
  }

  const isInATitle = (words: readonly string[]) =>
    [...dictionary.fieldsWith(words).values()].some(
      fields => fields & FIELD.title,
    );

  /** Beside an unknown word, one that no title or table has is no better: "tax return". */
  const countUnknown = (phrases: readonly Phrase[]) =>
    phrases.every(({meaning}) => meaning)
      ? 0
      : phrases.filter(
          ({words, meaning}) =>
            !meaning ||
            (meaning === PLAIN_WORD &&
              !formsOf(words[0]).some(form => isInATitle([form]))),
        ).length;

  /** A misspelled title is that game, even "Doctor's Office", which reads as a place. */
  const isTitle = (words: readonly string[]) =>
    words.length > 1 &&
    names
      .piecesWith(words[0])
      .some(name => name.words.join() === words.join()) &&
    isInATitle(words);

  /** Null when too little of the query makes sense. */
  return function read(query: string): Wishes | null {
    const {words, guesses} = respell(
      wordsOf(spaceNumbers(fold(query))).slice(0, MOST_WORDS),
    );
    if (guesses > 0 && isTitle(words)) {
      return wishesOf([{words, meaning: PLAIN_WORD}], {ages: [], times: []});
    }
    const {quantities, rest} = takeQuantities(words);
    // One or two stray letters are a word that is still being typed.
    const phrases = phrasesOf(rest).filter(
      ({words: [word], meaning}) =>
        word.length > 2 || (meaning && meaning !== PLAIN_WORD),
    );
    const unknown = countUnknown(phrases);
    const understood = words.length - unknown - guesses / 2;
    if (unknown > understood) {
      return null;
    }
    // Beside words that say what is wanted, an emoji is only decoration.
    const pictures = phrases.some(saysWhat)
      ? []
      : [...new Set(picturesIn(query))].slice(0, MOST_WORDS);
    return wishesOf([...phrases, ...pictures.map(phraseOfPicture)], quantities);
  };
}
