import {
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {NO_FILTERS, type FilterState} from '../../rules/filters';
import {requiredContext} from './requiredContext';

const [FiltersContext, useFilters] = requiredContext<FilterState>('Filters');
const [SetterContext, useSetFilters] =
  requiredContext<Dispatch<SetStateAction<FilterState>>>('Filters');

export {useFilters, useSetFilters};

export function useResetFilters() {
  const setFilters = useSetFilters();
  return () => setFilters(NO_FILTERS);
}

/** Filters describe right now, so they are not stored: each launch starts with none. */
export function FiltersProvider({children}: PropsWithChildren) {
  const [filters, setFilters] = useState(NO_FILTERS);
  return (
    <SetterContext value={setFilters}>
      <FiltersContext value={filters}>{children}</FiltersContext>
    </SetterContext>
  );
}
