import {MAX_SEARCH_LENGTH} from '../../config/limits';
import {wordsOf} from '../../utils/fold';
import type {Activity, Catalogue} from '../activity';
import {createExactSearch, type ExactSearch} from './exact';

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

export function createSearch(catalogue: Catalogue) {
  let exactSearch: ExactSearch | undefined;
  const exact = () => (exactSearch ??= createExactSearch(catalogue));

  return {
    prepare(): void {
      exact();
    },
    find(query: string, scope: SearchScope): SearchResult | null {
      const terms = wordsOf(query.slice(0, MAX_SEARCH_LENGTH));
      if (terms.length === 0) {
        return null;
      }
      return {
        exact: exact().find(terms, scope),
        terms,
        close: null,
        leftOut: null,
      };
    },
  };
}
