import {
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {NO_FILTERS, type FilterState} from '../../rules/filters';
import {sameItems} from '../../utils/lists';
import {useStored} from './FamilyContext';
import {requiredContext} from './requiredContext';

const [FiltersContext, useFilters] = requiredContext<FilterState>('Filters');
const [SetterContext, useSetFilters] =
  requiredContext<Dispatch<SetStateAction<FilterState>>>('Filters');

export {useFilters, useSetFilters};

export function useResetFilters() {
  const setFilters = useSetFilters();
  return () => setFilters(NO_FILTERS);
}

/** Like `useState`, but a materials filter that was filled from the cupboard follows edits to it. */
export function useFilterState(initial: FilterState) {
  const cupboard = useStored('cupboard');
  const [filters, setFilters] = useState(initial);
  const [lastCupboard, setLastCupboard] = useState(cupboard);
  if (cupboard !== lastCupboard) {
    setLastCupboard(cupboard);
    if (
      filters.onlyWithMaterials &&
      sameItems(filters.materialIds, lastCupboard)
    ) {
      setFilters({...filters, materialIds: cupboard});
    }
  }
  return [filters, setFilters] as const;
}

/** Filters describe right now, so they are not stored: each launch starts with none. */
export function FiltersProvider({children}: PropsWithChildren) {
  const [filters, setFilters] = useFilterState(NO_FILTERS);
  return (
    <SetterContext value={setFilters}>
      <FiltersContext value={filters}>{children}</FiltersContext>
    </SetterContext>
  );
}
