import {MOMENTS} from '../../config/moments';
import type {Activity, Catalogue} from '../activity';
import {remembered} from './remembered';
import type {SearchScope} from './search';
import {
  ALPHABET,
  FIELD,
  FIELD_BITS,
  indexWords,
  type Piece,
  type WordIndex,
} from './wordIndex';

export type ExactSearch = {
  index: WordIndex;
  find(terms: readonly string[], scope: SearchScope): Activity[];
};

/** Bitsets over the catalogue, saying where one term begins a word. */
type Hits = {
  title: Int32Array;
  body: Int32Array;
  moment: Int32Array;
  wholeWord: Int32Array;
};

/** How far each merit moves a hit up. Each outweighs all those after it. */
const ALL_IN_TITLE = 16;
const FITS = 8;
const NAMES_ITS_MOMENT = 4;
const SOME_IN_TITLE = 2;
const WHOLE_WORDS = 1;
const RANKS = 32;
const LAST_RANK = RANKS - 1;

/** Shorter terms, such as "a" and "the", begin a word in too many titles. */
const TELLING_LENGTH = 4;

const BODY = FIELD.description | FIELD.skill | FIELD.supply;

const indexCatalogue = ({activities, materialById}: Catalogue) =>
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

function mark({title, body, moment}: Hits, pieces: readonly Piece[]) {
  for (let p = 0; p < pieces.length; p++) {
    const {places} = pieces[p];
    for (let i = 0, count = places.length; i < count; i++) {
      const place = places[i];
      const position = place >> FIELD_BITS;
      const bits = place & BODY ? body : place & FIELD.title ? title : moment;
      bits[position >> 5] |= 1 << position;
    }
  }
}

function lookUp(term: string, index: WordIndex, blocks: number): Hits | null {
  const words = index.startingWith(term);
  if (words.length === 0) {
    return null;
  }
  const hits = {
    title: new Int32Array(blocks),
    body: new Int32Array(blocks),
    moment: new Int32Array(blocks),
    wholeWord: new Int32Array(blocks),
  };
  for (let i = 0; i < words.length; i++) {
    mark(hits, index.piecesWith(words[i]));
    // The term itself sorts first, so only its own places are marked so far.
    for (let block = 0; words[i] === term && block < blocks; block++) {
      hits.wholeWord[block] = hits.title[block] | hits.body[block];
    }
  }
  return hits;
}

export function createExactSearch(catalogue: Catalogue): ExactSearch {
  const {activities} = catalogue;
  const index = indexCatalogue(catalogue);
  const blocks = Math.ceil(activities.length / 32);
  // Each keystroke repeats the words before it.
  const hitsOf = remembered(term => lookUp(term, index, blocks));
  // A first letter is the costliest term, and every query starts with one.
  ALPHABET.forEach(hitsOf);
  // Hermes grows an array several times slower than it overwrites one.
  const shelves = Array.from({length: RANKS}, (): Activity[] => []);

  /** Puts each hit on the shelf for its rank, and returns how many each holds. */
  function shelve(
    terms: readonly string[],
    perTerm: Hits[],
    {allowed, fits}: SearchScope,
  ) {
    const {clz32} = Math;
    const counts = new Int32Array(RANKS);
    for (let block = 0; block < blocks; block++) {
      let left = -1;
      let title = -1;
      let moment = -1;
      let whole = -1;
      let partTitle = 0;
      for (let i = 0; i < perTerm.length; i++) {
        const hits = perTerm[i];
        const inTitle = hits.title[block];
        left &= inTitle | hits.body[block];
        title &= inTitle;
        moment &= hits.moment[block];
        whole &= hits.wholeWord[block];
        partTitle |= terms[i].length >= TELLING_LENGTH ? inTitle : 0;
      }
      const favored = title | moment | partTitle | whole;
      const last = block * 32 + 31;
      while (left !== 0) {
        const bit = left & -left;
        left ^= bit;
        const activity = activities[last - clz32(bit)];
        if (allowed(activity)) {
          let rank = fits(activity) ? LAST_RANK - FITS : LAST_RANK;
          if (favored & bit) {
            rank -=
              (title & bit ? ALL_IN_TITLE : 0) +
              (moment & bit ? NAMES_ITS_MOMENT : 0) +
              (partTitle & bit ? SOME_IN_TITLE : 0) +
              (whole & bit ? WHOLE_WORDS : 0);
          }
          shelves[rank][counts[rank]++] = activity;
        }
      }
    }
    return counts;
  }

  function find(terms: readonly string[], scope: SearchScope): Activity[] {
    const perTerm = terms.map(hitsOf);
    let found: Activity[] = [];
    if (perTerm.every(hits => hits !== null)) {
      const counts = shelve(terms, perTerm, scope);
      for (let rank = 0; rank < RANKS; rank++) {
        if (counts[rank] > 0) {
          found = found.concat(shelves[rank].slice(0, counts[rank]));
        }
      }
    }
    return found;
  }

  return {index, find};
}
