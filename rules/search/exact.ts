import type {Activity, Catalogue} from '../activity';
import {createHitFinder, indexCatalogue, MERIT, type Hits} from './hits';
import type {SearchScope} from './search';
import {ALPHABET, type WordIndex} from './wordIndex';

export type ExactSearch = {
  index: WordIndex;
  find(terms: readonly string[], scope: SearchScope): Activity[];
};

/** A linked list of positions for each sum of merits, which orders hits without a sort. */
type Chains = {first: number[]; next: number[]; count: number};

const END = -1;
const FILTERED_OUT = -1;
const NO_CHAINS: readonly number[] = new Array(2 * MERIT.matches).fill(END);

const withFewer = (one: Hits, other: Hits) =>
  other.positions.length < one.positions.length ? other : one;

/** Chains up the allowed activities that every term matches, overwriting `next`. */
function chainByMerit(
  perTerm: readonly Hits[],
  scopeMerits: readonly number[],
  next: number[],
): Chains {
  const {matches, someInTitle} = MERIT;
  const {positions} = perTerm.reduce(withFewer);
  const {merits} = perTerm[0];
  const termCount = perTerm.length;
  const first = NO_CHAINS.concat();
  let count = 0;
  // Backward, since each joins its chain at the front.
  for (let i = positions.length - 1; i >= 0; i--) {
    const position = positions[i];
    let merit = merits[position];
    for (let term = 1; term < termCount; term++) {
      const other = perTerm[term].merits[position];
      // One term is enough for `someInTitle`. The other merits need them all.
      merit = (merit & other) | ((merit | other) & someInTitle);
    }
    const fromScope = merit & matches ? scopeMerits[position] : FILTERED_OUT;
    if (fromScope !== FILTERED_OUT) {
      merit |= fromScope;
      next[position] = first[merit];
      first[merit] = position;
      count++;
    }
  }
  return {first, next, count};
}

/** The chains' activities, from the highest merit down. */
function inOrder(
  activities: readonly Activity[],
  {first, next, count}: Chains,
) {
  // Hermes copies and overwrites an array several times faster than it grows one.
  const found = activities.concat();
  found.length = count;
  for (let merit = first.length - 1, filled = 0; filled < count; merit--) {
    for (let at = first[merit]; at !== END; at = next[at]) {
      found[filled++] = activities[at];
    }
  }
  return found;
}

export function createExactSearch(catalogue: Catalogue): ExactSearch {
  const {activities} = catalogue;
  const index = indexCatalogue(catalogue);
  const hitsOf = createHitFinder(index, activities.length);
  // A first letter is the costliest term, and every query starts with one.
  ALPHABET.forEach(hitsOf);
  const links = activities.map(() => END);
  let last: {scope: SearchScope; merits: number[]} | undefined;

  /** A scope is asked about each activity once, however many keystrokes it lasts. */
  function meritsFrom(scope: SearchScope): number[] {
    if (last?.scope !== scope) {
      const meritOf = (activity: Activity) =>
        scope.fits(activity) ? MERIT.fits : 0;
      const merits = activities.map(activity =>
        scope.allowed(activity) ? meritOf(activity) : FILTERED_OUT,
      );
      last = {scope, merits};
    }
    return last.merits;
  }

  function find(terms: readonly string[], scope: SearchScope): Activity[] {
    const perTerm = terms.map(hitsOf);
    return perTerm.every(hits => hits !== null)
      ? inOrder(activities, chainByMerit(perTerm, meritsFrom(scope), links))
      : [];
  }

  return {index, find};
}
