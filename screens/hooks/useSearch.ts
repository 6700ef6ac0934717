import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {MAX_SEARCH_LENGTH} from '../../config/limits';
import {matcherFor, type FilterState} from '../../rules/filters';
import type {SearchResult, SearchScope} from '../../rules/search/search';
import {fitsAges} from '../../rules/together';
import {useServices} from '../Contexts/ServicesContext';
import {useAges} from '../Contexts/SuggestionsContext';

/** The index is built once the screen is up and before a thumb has reached the field. */
const INDEX_DELAY_MS = 600;

export type SearchOutcome = SearchResult | 'too-long';

/** Results trail the typing, so that a letter always shows at once. */
export function useSearch(filters: FilterState) {
  const {search} = useServices();
  const ages = useAges();
  const [query, setQuery] = useState('');
  const settled = useDeferredValue(query).trim();

  const scope = useMemo(
    (): SearchScope => ({
      allowed: matcherFor(filters),
      fits: activity => fitsAges(activity, ages),
    }),
    [filters, ages],
  );
  const outcome = useMemo(
    (): SearchOutcome | null =>
      settled.length > MAX_SEARCH_LENGTH
        ? 'too-long'
        : search.find(settled, scope),
    [search, settled, scope],
  );

  useEffect(() => {
    const timer = setTimeout(search.prepare, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search]);

  return {
    outcome,
    field: {query, onChange: setQuery},
    clear: () => setQuery(''),
  };
}
