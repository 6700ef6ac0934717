import {MOMENTS} from '../../config/moments';
import {range} from '../../utils/lists';
import {remembered} from '../../utils/remembered';
import type {Catalogue} from '../activity';
import {FIELD, FIELD_BITS, indexWords, type WordIndex} from './wordIndex';

/**
 * What can be said for an activity, one bit each. The higher their sum, the
 * earlier its place, so each outweighs all those after it.
 */
export const MERIT = {
  matches: 32,
  allInTitle: 16,
  fits: 8,
  namesItsMoment: 4,
  someInTitle: 2,
  wholeWords: 1,
};

/** Where one term begins a word. */
export type Hits = {
  /** The activities that it matches, in the catalogue's order. */
  positions: number[];
  /** The merits that it gives every activity, by position. */
  merits: Uint8Array;
};

/** Shorter terms, such as "a" and "the", begin a word in too many titles. */
const TELLING_LENGTH = 4;

export const indexCatalogue = ({activities, materialById}: Catalogue) =>
  indexWords(({addName, addProse}) =>
    activities.forEach((activity, position) => {
      const at = position << FIELD_BITS;
      addProse(activity.title, at | FIELD.title);
      addProse(activity.description, at | FIELD.description);
      activity.skills.forEach(skill => addName(skill, at | FIELD.skill));
      activity.supplies.forEach(({label, materialId}) => {
        addProse(label, at | FIELD.supply);
        addName(materialById.get(materialId)?.label ?? '', at | FIELD.supply);
      });
      // A moment's name orders hits and never makes one.
      activity.moments.forEach(moment =>
        addName(MOMENTS[moment].label, at | FIELD.moment),
      );
    }),
  );

/** Gives a term's merits to each activity with one of the words that it begins. */
function award(
  merits: Uint8Array,
  term: string,
  words: readonly string[],
  {piecesWith}: WordIndex,
) {
  // Metro turns each use of an import into a call, so none is left in the loops.
  const fieldBits = FIELD_BITS;
  const {title, moment} = FIELD;
  const {matches, allInTitle, someInTitle, wholeWords, namesItsMoment} = MERIT;
  const forTitle =
    allInTitle | (term.length >= TELLING_LENGTH ? someInTitle : 0);
  for (let word = words.length - 1; word >= 0; word--) {
    const inBody = matches | (words[word] === term ? wholeWords : 0);
    const inTitle = inBody | forTitle;
    const pieces = piecesWith(words[word]);
    for (let piece = pieces.length - 1; piece >= 0; piece--) {
      const {places} = pieces[piece];
      for (let i = places.length - 1; i >= 0; i--) {
        const place = places[i];
        merits[place >> fieldBits] |=
          place & title ? inTitle : place & moment ? namesItsMoment : inBody;
      }
    }
  }
}

/** As `filter`, without its call for every item. */
function matching(candidates: readonly number[], merits: Uint8Array): number[] {
  const {matches} = MERIT;
  const kept = candidates.concat();
  let count = 0;
  for (let i = 0, total = candidates.length; i < total; i++) {
    const position = candidates[i];
    if (merits[position] & matches) {
      kept[count++] = position;
    }
  }
  kept.length = count;
  return kept;
}

/** Looks terms up among `size` activities. One that begins no word gives null. */
export function createHitFinder(index: WordIndex, size: number) {
  const everyPosition = range(size);

  const hitsOf = remembered((term): Hits | null => {
    const words = index.startingWith(term);
    if (words.length === 0) {
      return null;
    }
    const merits = new Uint8Array(size);
    award(merits, term, words, index);
    // One more letter can only narrow what the keystroke before it found.
    const before = term.length > 1 ? hitsOf(term.slice(0, -1)) : null;
    return {
      positions: matching(before?.positions ?? everyPosition, merits),
      merits,
    };
  });
  return hitsOf;
}
