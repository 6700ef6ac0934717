import {DICE_CLEARANCE, DiceButton} from '../components/Dice';
import {Page} from '../components/Page';
import {useRoomForArt} from '../components/useRoom';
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
  // A short screen with its keyboard up has room for the results and little else.
  const resultsOnly = !useRoomForArt() && outcome !== null;

  // The filters go first, since the words may match without them. With none on, the words go.
  const wayOut =
    activeFilterCount(filters) > 0
      ? {label: 'Clear filters', onPress: resetFilters}
      : {label: 'Clear filters and search', onPress: clear};

  return (
    <Page>
      <ExploreHeader bare={resultsOnly} {...field} />
      {!resultsOnly && <DiceButton onPress={() => stack.navigate('Random')} />}
      {outcome ? (
        <SearchResults
          outcome={outcome}
          above={<MomentChips />}
          clearance={DICE_CLEARANCE}
          wayOut={wayOut}
          onOpen={open}
        />
      ) : (
        <Browse />
      )}
    </Page>
  );
}
