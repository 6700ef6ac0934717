import {MOMENTS} from '../../config/moments';
import type {Activity, Catalogue} from '../activity';
import type {SearchScope} from './search';
import {FIELD, FIELD_BITS, indexWords, type WordIndex} from './wordIndex';

export type ExactSearch = {
  index: WordIndex;
  find(terms: readonly string[], scope: SearchScope): Activity[];
};

/** Bitsets over the catalogue, saying where one term begins a word. */
type Hits = {
  anywhere: Int32Array;
  title: Int32Array;
  wholeWord: Int32Array;
  moment: Int32Array;
};

/** Shorter terms, such as "a" and "the", begin a word in too many titles. */
const TELLING_LENGTH = 4;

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

function mark(hits: Hits, places: readonly number[], isWholeWord: boolean) {
  const {anywhere, title, wholeWord, moment} = hits;
  for (let i = 0; i < places.length; i++) {
    const place = places[i];
    const position = place >> FIELD_BITS;
    const block = position >> 5;
    const bit = 1 << position;
    if (place & FIELD.moment) {
      moment[block] |= bit;
      continue;
    }
    anywhere[block] |= bit;
    if (place & FIELD.title) {
      title[block] |= bit;
    }
    if (isWholeWord) {
      wholeWord[block] |= bit;
    }
  }
}

export function createExactSearch(catalogue: Catalogue): ExactSearch {
  const {activities} = catalogue;
  const index = indexCatalogue(catalogue);
  const blocks = Math.ceil(activities.length / 32);
  const hitsByTerm = new Map<string, Hits>();

  function hitsOf(term: string): Hits | null {
    const known = hitsByTerm.get(term);
    if (known) {
      return known;
    }
    const words = index.startingWith(term);
    if (words.length === 0) {
      return null;
    }
    const hits = {
      anywhere: new Int32Array(blocks),
      title: new Int32Array(blocks),
      wholeWord: new Int32Array(blocks),
      moment: new Int32Array(blocks),
    };
    for (const word of words) {
      for (const {places} of index.piecesWith(word)) {
        mark(hits, places, word === term);
      }
    }
    hitsByTerm.set(term, hits);
    return hits;
  }

  function find(terms: readonly string[], scope: SearchScope): Activity[] {
    const perTerm = terms.map(hitsOf);
    if (!perTerm.every(hits => hits !== null)) {
      return [];
    }
    const ranks: Activity[][] = [];
    for (let block = 0; block < blocks; block++) {
      let left = -1;
      let title = -1;
      let moment = -1;
      let whole = -1;
      let partTitle = 0;
      for (let i = 0; i < perTerm.length; i++) {
        const hits = perTerm[i];
        left &= hits.anywhere[block];
        title &= hits.title[block];
        moment &= hits.moment[block];
        whole &= hits.wholeWord[block];
        if (terms[i].length >= TELLING_LENGTH) {
          partTitle |= hits.title[block];
        }
      }
      while (left !== 0) {
        const bit = left & -left;
        left ^= bit;
        const activity = activities[block * 32 + 31 - Math.clz32(bit)];
        if (scope.allowed(activity)) {
          const rank =
            (title & bit ? 0 : 16) +
            (scope.fits(activity) ? 0 : 8) +
            (moment & bit ? 0 : 4) +
            (partTitle & bit ? 0 : 2) +
            (whole & bit ? 0 : 1);
          (ranks[rank] ??= []).push(activity);
        }
      }
    }
    return ranks.flat();
  }

  return {index, find};
}
