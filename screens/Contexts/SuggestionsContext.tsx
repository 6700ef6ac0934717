import {useDeferredValue, useMemo, type PropsWithChildren} from 'react';
import {exploreRows, type ExploreRows} from '../../rules/explore';
import {sumUpHistory} from '../../rules/history';
import {rankFor, type Audience} from '../../rules/ranking';
import {agesOf, playersOf} from '../../rules/together';
import {useStored} from './FamilyContext';
import {useFilters} from './FiltersContext';
import {requiredContext} from './requiredContext';
import {useCatalogue} from './ServicesContext';
import {useToday} from './TodayContext';

const [AudienceContext, useAudience] = requiredContext<Audience>('Audience');
const [RowsContext, useRows] = requiredContext<ExploreRows>('Rows');

export {useAudience, useRows};

export function usePlayers() {
  const children = useStored('children');
  const {selectedChildId, companionIds} = useStored('settings');
  return useMemo(
    () => playersOf(children, selectedChildId, companionIds),
    [children, selectedChildId, companionIds],
  );
}

export function useAges() {
  const players = usePlayers();
  const today = useToday();
  return useMemo(() => agesOf(players, today), [players, today]);
}

/** Three stages, each redone only when its own inputs change: sum up, rank, filter. */
export function SuggestionsProvider({children}: PropsWithChildren) {
  const catalogue = useCatalogue();
  const today = useToday();
  const filters = useFilters();
  const players = usePlayers();
  // These change while Explore is out of sight, so its rows can catch up after the tap.
  const entries = useDeferredValue(useStored('history'));
  const pins = useDeferredValue(useStored('favorites'));
  const dismissals = useDeferredValue(useStored('dismissals'));

  const history = useMemo(
    () => sumUpHistory(entries, catalogue),
    [entries, catalogue],
  );
  const audience = useMemo(() => {
    const favorites = new Set(pins.map(pin => pin.activityId).reverse());
    return {players, history, favorites, dismissals, today};
  }, [players, history, pins, dismissals, today]);
  const ranked = useMemo(
    () => rankFor(audience, catalogue.activities),
    [audience, catalogue],
  );
  const rows = useMemo(
    () => exploreRows(catalogue, ranked, audience, filters),
    [catalogue, ranked, audience, filters],
  );

  return (
    <AudienceContext value={audience}>
      <RowsContext value={rows}>{children}</RowsContext>
    </AudienceContext>
  );
}
