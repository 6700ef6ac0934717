import {DICE_CLEARANCE, DiceButton} from '../components/Dice';
import {Page} from '../components/Page';
import {SearchField} from '../components/SearchField';
import {activeFilterCount} from '../rules/filters';
import {useFilters, useResetFilters} from './Contexts/FiltersContext';
import {useSearch} from './hooks/useSearch';
import {useOpenActivity, useStack} from './routes';
import {Browse} from './sections/explore/Browse';
import {ExploreHeader} from './sections/explore/ExploreHeader';
import {MomentChips} from './sections/explore/MomentChips';
import {SearchResults} from './sections/SearchResults';

export function ExploreScreen() {
  const stack = useStack();
  const open = useOpenActivity();
  const filters = useFilters();
  const resetFilters = useResetFilters();
  const {outcome, field, clear} = useSearch(filters);

  // The filters go first, since the words may match without them. With none on, the words go.
  const clearFilters = activeFilterCount(filters) > 0 ? resetFilters : clear;

  return (
    <Page>
      <ExploreHeader searchField={<SearchField {...field} />} />
      <DiceButton onPress={() => stack.navigate('Random')} />
      {outcome ? (
        <SearchResults
          outcome={outcome}
          above={<MomentChips />}
          clearance={DICE_CLEARANCE}
          wayOut={{label: 'Clear filters', onPress: clearFilters}}
          onOpen={open}
        />
      ) : (
        <Browse />
      )}
    </Page>
  );
}
