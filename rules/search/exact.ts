import {MOMENTS} from '../../config/moments';
import type {Activity, Catalogue} from '../activity';
import {remembered} from './remembered';
import type {SearchScope} from './search';
import {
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

/** What each shortcoming adds to a hit's rank. Each outweighs all those after it. */
const NOT_IN_TITLE = 16;
const NOT_FITTING = 8;
const NOT_ITS_MOMENT = 4;
const NO_WORD_IN_TITLE = 2;
const ONLY_A_PREFIX = 1;
const RANKS = 32;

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
  // Hermes grows an array several times slower than it overwrites one.
  const shelves = Array.from({length: RANKS}, (): Activity[] => []);

  /** Puts each hit on the shelf for its rank, and returns how many each holds. */
  function shelve(
    terms: readonly string[],
    perTerm: Hits[],
    {allowed, fits}: SearchScope,
  ) {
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
      while (left !== 0) {
        const bit = left & -left;
        left ^= bit;
        const activity = activities[block * 32 + 31 - Math.clz32(bit)];
        if (allowed(activity)) {
          const rank =
            (title & bit ? 0 : NOT_IN_TITLE) +
            (fits(activity) ? 0 : NOT_FITTING) +
            (moment & bit ? 0 : NOT_ITS_MOMENT) +
            (partTitle & bit ? 0 : NO_WORD_IN_TITLE) +
            (whole & bit ? 0 : ONLY_A_PREFIX);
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
