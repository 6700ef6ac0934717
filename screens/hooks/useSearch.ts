import {useDeferredValue, useMemo, useState} from 'react';
import {MAX_SEARCH_LENGTH} from '../../config/limits';
import {matcherFor, type FilterState} from '../../rules/filters';
import type {SearchResult} from '../../rules/search/search';
import {fitsAges} from '../../rules/together';
import {useServices} from '../Contexts/ServicesContext';
import {useAges} from '../Contexts/SuggestionsContext';

export type SearchOutcome = SearchResult | 'too-long';

/** Results trail the typing, so that a letter always shows at once. */
export function useSearch(filters: FilterState) {
  const {search} = useServices();
  const ages = useAges();
  const [query, setQuery] = useState('');
  const settled = useDeferredValue(query).trim();

  const outcome = useMemo(
    (): SearchOutcome | null =>
      settled.length > MAX_SEARCH_LENGTH
        ? 'too-long'
        : search.find(settled, {
            allowed: matcherFor(filters),
            fits: activity => fitsAges(activity, ages),
          }),
    [search, settled, filters, ages],
  );

  // The index is built while the keyboard slides up, and never at launch.
  const onFocus = () => setTimeout(search.prepare, 0);

  return {
    outcome,
    field: {query, onChange: setQuery, onFocus},
    clear: () => setQuery(''),
  };
}
