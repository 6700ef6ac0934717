import {doubleMetaphone} from 'double-metaphone';
import {distance} from 'fastest-levenshtein';
import {areSideBySide, isOnOneRow} from './keyboard';
import {SAME_START} from './vocabulary/spellings';
import {ALPHABET, type WordIndex} from './wordIndex';

/** What an unknown word may have been meant as. The lowest cost wins. */
type Guess = {words: string[]; cost: number};

/** In slips of one letter. A slip costs half if the word sounds right or is expected. */
const COST = {
  unfinished: 0.3,
  swapped: 0.8,
  firstLetter: 1.3,
  runTogether: 1.2,
  plural: 0.2,
  soundsAlike: -0.1,
  rarity: 0.2,
  suitsNeighbor: -2,
};

/** By a word's count of sounds. The fewer it has, the more words share them by chance. */
const SLIPS_BY_SOUNDS = [0, 0, 1, 2];
const MOST_SLIPS = 4;
/** Up to this many letters, a word is often one slip from another by chance. */
const SHORT = 4;

const has = (names: WordIndex, word: string) =>
  names.piecesWith(word).length > 0;

/** Short words get no slack: nearly any three letters are one slip from a word. */
const slipsAllowed = ({length}: string) =>
  Math.min(Math.floor(length / SHORT), 2);

/** A word that sounds right may be spelled further off: "dynosore". */
const slipsAllowedBySound = ({length}: string, sound: string) =>
  length < SHORT
    ? 0
    : Math.min(
        Math.floor(length / 2) - (length < 6 ? 1 : 0),
        SLIPS_BY_SOUNDS[sound.length] ?? MOST_SLIPS,
      );

/** A short word may lack a letter, or have the key beside the right one. Any other slip is chance. */
function isLikelySlip(typed: string, word: string): boolean {
  if (typed.length > SHORT || word.length > typed.length) {
    return true;
  }
  const at = [...typed].findIndex((letter, i) => letter !== word[i]);
  return word.length === typed.length && areSideBySide(typed[at], word[at]);
}

function misspelled(typed: string, names: WordIndex): Guess[] {
  const [sound] = doubleMetaphone(typed);
  const allowedBySound = slipsAllowedBySound(typed, sound);
  const guesses: Guess[] = [];
  for (const start of [typed[0], ...(SAME_START[typed[0]] ?? [])]) {
    const allowed = start === typed[0] ? slipsAllowed(typed) : 0;
    names.startingWith(start).forEach(word => {
      const slips =
        Math.abs(word.length - typed.length) > 2
          ? Infinity
          : distance(typed, word);
      if (slips <= allowedBySound && doubleMetaphone(word)[0] === sound) {
        guesses.push({words: [word], cost: slips / 2 + COST.soundsAlike});
      } else if (slips <= allowed && isLikelySlip(typed, word)) {
        guesses.push({words: [word], cost: slips});
      }
    });
  }
  return guesses;
}

/** Two letters swapped, or a wrong, missing or extra first letter. */
function mistyped(typed: string, names: WordIndex): Guess[] {
  const known = (words: string[], cost: number) =>
    words.filter(word => has(names, word)).map(word => ({words: [word], cost}));
  const tail = typed.slice(1);
  const swaps = [...tail].map(
    (letter, i) => typed.slice(0, i) + letter + typed[i] + typed.slice(i + 2),
  );
  const starts =
    typed.length <= SHORT
      ? []
      : ALPHABET.flatMap(letter => [letter + tail, letter + typed]).concat(
          tail,
        );
  return [...known(swaps, COST.swapped), ...known(starts, COST.firstLetter)];
}

/** Up to four known words of three letters or more, typed without their spaces. */
function separate(typed: string, names: WordIndex, most = 4): string[] | null {
  if (has(names, typed)) {
    return [typed];
  }
  for (let cut = typed.length - 3; most > 1 && cut >= 3; cut--) {
    const head = typed.slice(0, cut);
    const rest =
      has(names, head) && separate(typed.slice(cut), names, most - 1);
    if (rest) {
      return [head, ...rest];
    }
  }
  return null;
}

const finished = (typed: string, names: WordIndex): Guess[] =>
  names
    .startingWith(typed)
    .map(word => ({words: [word], cost: COST.unfinished + word.length / 100}));

/** A word that its neighbor expects may be further off: "green lite", "car wsh". */
function expectedHere(typed: string, expected: ReadonlySet<string>): Guess[] {
  const [sound] = doubleMetaphone(typed);
  return [...expected]
    .map(word => ({words: [word], cost: distance(typed, word)}))
    .filter(
      ({words, cost}) =>
        cost <= typed.length / 3 ||
        (cost <= 3 && doubleMetaphone(words[0]).includes(sound)),
    )
    .map(({words, cost}) => ({words, cost: cost / 2}));
}

const slipped = (typed: string, names: WordIndex) => [
  ...misspelled(typed, names),
  ...mistyped(typed, names),
];

/** The catalogue may know only the singular: "ryhmes" is a slip from "rhyme". */
function slippedInAnyNumber(typed: string, names: WordIndex): Guess[] {
  const guesses = slipped(typed, names);
  if (!/.{5}s$/.test(typed) || guesses.some(({cost}) => cost <= 1)) {
    return guesses;
  }
  const singular = slipped(typed.slice(0, -1), names);
  return guesses.concat(
    singular.map(({words, cost}) => ({words, cost: cost + COST.plural})),
  );
}

const isMash = (typed: string) => typed.length <= SHORT && isOnOneRow(typed);

type Context = {
  isLast: boolean;
  /** The words that are known to stand beside this one's neighbors. */
  expected: ReadonlySet<string>;
  makeSense(words: readonly string[]): boolean;
};

/** The known word or words that an unknown one most likely stands for. */
export function guess(
  typed: string,
  names: WordIndex,
  {isLast, expected, makeSense}: Context,
): string[] | null {
  const parts = separate(typed, names);
  const guesses = [
    ...(isLast ? finished(typed, names) : []),
    ...(isMash(typed) ? [] : slippedInAnyNumber(typed, names)),
    ...expectedHere(typed, expected),
    ...(parts && makeSense(parts)
      ? [{words: parts, cost: COST.runTogether}]
      : []),
  ];
  let best: Guess | null = null;
  for (const {words, cost} of guesses) {
    // Between equals, the word that more names use.
    const rarity = COST.rarity / names.piecesWith(words[0]).length;
    const total =
      cost + rarity + (expected.has(words[0]) ? COST.suitsNeighbor : 0);
    if (!best || total < best.cost) {
      best = {words, cost: total};
    }
  }
  return best?.words ?? null;
}
