import {MAX_SEARCH_LENGTH} from '../../config/limits';
import {wordsOf} from '../../utils/fold';
import type {Activity, Catalogue} from '../activity';
import {createCloseSearch, type CloseSearch} from './close';
import {createExactSearch, type ExactSearch} from './exact';
import {mayNameLeftOut} from './lexicon';
import {picturesIn} from './pictures';

export type SearchScope = {
  /** The filters. */
  allowed(activity: Activity): boolean;
  /** The chosen children's ages. */
  fits(activity: Activity): boolean;
};

export type SearchResult = {
  exact: Activity[];
  /** Folded prefixes to highlight. */
  terms: string[];
  close: {activities: Activity[]; reading: string; terms: string[]} | null;
  /** Why the thing searched for is left out of the catalogue. */
  leftOut: string | null;
};

/** With this many exact hits, close matches would only be noise. */
const ENOUGH_EXACT = 5;
const NOTHING_CLOSE = {close: null, leftOut: null};

/** Creating a search is free: its indexes are built on first use, or by `prepare`. */
export function createSearch(catalogue: Catalogue) {
  let builtExact: ExactSearch | undefined;
  let builtClose: CloseSearch | undefined;
  const exactSearch = () => (builtExact ??= createExactSearch(catalogue));
  const closeSearch = () =>
    (builtClose ??= createCloseSearch(catalogue, exactSearch().index));

  function closeTo(
    query: string,
    terms: string[],
    exact: Activity[],
    scope: SearchScope,
  ) {
    const isFew = exact.length < ENOUGH_EXACT;
    const namesLeftOut = mayNameLeftOut(terms);
    if (!isFew && !namesLeftOut) {
      return NOTHING_CLOSE;
    }
    const found = closeSearch()(query, scope, exact);
    // "Pea" on its way to "peace" has hits, and is no cause for a line on peanuts.
    const stands = found.leftOut ? namesLeftOut || exact.length === 0 : isFew;
    return stands ? found : NOTHING_CLOSE;
  }

  return {
    prepare(): void {
      closeSearch();
    },

    /** Null when the query holds no word or emoji, which means the whole list. */
    find(typed: string, scope: SearchScope): SearchResult | null {
      const query = typed.slice(0, MAX_SEARCH_LENGTH);
      const terms = wordsOf(query);
      if (terms.length === 0 && picturesIn(query).length === 0) {
        return null;
      }
      const exact = terms.length > 0 ? exactSearch().find(terms, scope) : [];
      return {exact, terms, ...closeTo(query, terms, exact, scope)};
    },
  };
}
