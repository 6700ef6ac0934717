import {fold, wordsOf} from '../../utils/fold';
import {CONDITIONS, soft, type Condition} from './conditions';
import type {Dictionary} from './dictionary';
import type {Lexicon, Meaning} from './lexicon';
import {picturesIn, wordsForPicture} from './pictures';
import {forAges, spaceNumbers, takeQuantities} from './quantities';
import {createSpeller} from './spelling';
import type {Topic} from './topics';
import type {LeftOut} from './vocabulary/leftOut';

/** What a query asks for. */
export type Wishes = {
  topics: Topic[];
  conditions: Condition[];
  /** Topics that were ruled out, as in "no paint". */
  without: Topic[];
  /** The words that named a condition. Activities that use them too come first. */
  hints: string[][];
  leftOut: string | null;
  /** Some words meant nothing to us, so a faint match is not to be trusted. */
  doubtful: boolean;
};

/** A word we don't know has no meaning. */
type Phrase = {words: string[]; meaning?: Meaning; picture?: string};

const LONGEST_PHRASE = 6;
/** More words than this are a pasted page, and the rest go unread. */
const MOST_WORDS = 24;
const PLAIN_WORD: Meaning = {kind: 'topic', senses: []};

function insteadOf({said, instead}: LeftOut): Topic {
  const theme = {name: instead.split(',')[0], said, words: instead};
  return {words: [], senses: [{theme, nearness: 1}]};
}

const opposite = ({label, degree}: Condition) =>
  soft(`not ${label}`, activity => degree(activity) < 0.5);

function addWish(
  wishes: Wishes,
  {words, meaning, picture}: Phrase,
  negated: boolean,
) {
  if (meaning?.kind === 'topic') {
    wishes[negated ? 'without' : 'topics'].push({
      words,
      senses: meaning.senses,
      picture,
    });
  } else if (meaning?.kind === 'condition') {
    const {condition} = meaning;
    // "Not tired at bedtime" and "hates the bath" rule no moment out.
    if (negated && !condition.firm) {
      wishes.conditions.push(opposite(condition));
    } else if (!wishes.conditions.includes(condition)) {
      wishes.conditions.push(condition);
      wishes.hints.push(words);
    }
  } else if (meaning?.kind === 'leftOut' && !negated && !wishes.leftOut) {
    wishes.leftOut = meaning.thing.why;
    wishes.topics.push(insteadOf(meaning.thing));
    wishes.hints.push(words);
  }
}

function wishesOf(
  phrases: readonly Phrase[],
  years: number[],
  times: Condition[],
): Wishes {
  const ages = years.concat(
    phrases.flatMap(({meaning}) =>
      meaning?.kind === 'ages' ? meaning.ages : [],
    ),
  );
  const wishes: Wishes = {
    topics: [],
    conditions: ages.length > 0 ? [forAges(ages), ...times] : times,
    without: [],
    hints: [],
    leftOut: null,
    doubtful: phrases.some(({meaning}) => !meaning),
  };
  let negated = false;
  phrases.forEach((phrase, i) => {
    addWish(wishes, phrase, negated);
    const kind = phrase.meaning?.kind;
    // A negation reaches over fillers, and over the "or" of "no glue or paint".
    const carriesOn = kind === 'filler' || phrases[i + 1]?.words[0] === 'or';
    negated = kind === 'negation' || (negated && carriesOn);
  });
  const isOpen = wishes.topics.length + wishes.conditions.length === 0;
  if (
    isOpen &&
    !wishes.doubtful &&
    phrases.some(({meaning}) => meaning?.kind === 'anything')
  ) {
    wishes.conditions.push(CONDITIONS.easy, CONDITIONS.noSetup);
  }
  return wishes;
}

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

  /** Null when too little of the query makes sense. */
  return function read(query: string): Wishes | null {
    const {words, guesses} = respell(
      wordsOf(spaceNumbers(fold(query))).slice(0, MOST_WORDS),
    );
    const {ages, times, rest} = takeQuantities(words);
    // One or two stray letters are a word that is still being typed.
    const phrases = phrasesOf(rest).filter(
      ({words: [word], meaning}) =>
        word.length > 2 || (meaning && meaning !== PLAIN_WORD),
    );
    const unknown = phrases.filter(({meaning}) => !meaning).length;
    if (unknown + guesses / 2 > words.length - unknown) {
      return null;
    }
    const wishes = wishesOf(phrases, ages, [...times]);
    // Beside words that say what is wanted, an emoji is only decoration.
    const pictures =
      wishes.topics.length + wishes.hints.length > 0
        ? []
        : [...new Set(picturesIn(query))].slice(0, MOST_WORDS);
    return pictures.length > 0
      ? wishesOf([...phrases, ...pictures.map(phraseOfPicture)], ages, times)
      : wishes;
  };
}
