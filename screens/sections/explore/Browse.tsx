import {memo, useDeferredValue} from 'react';
import {DICE_CLEARANCE} from '../../../components/Dice';
import type {ExploreRows} from '../../../rules/explore';
import {useRows} from '../../Contexts/SuggestionsContext';
import {useOpenActivity} from '../../routes';
import {ActivityList} from '../ActivityList';
import {NothingMatchesFilters} from '../FilterStatus';
import {TroubleNotices} from '../TroubleNotices';
import {CarryOn} from './CarryOn';
import {ForYou} from './ForYou';
import {MomentChips} from './MomentChips';
import {MoreRows} from './MoreRows';

const Top = memo(() => (
  <>
    <TroubleNotices />
    <MomentChips />
    <CarryOn />
    {useRows().all.length > 0 ? <ForYou /> : <NothingMatchesFilters />}
  </>
));

const Rows = memo(({rows}: {rows: ExploreRows | null}) => (
  <ActivityList
    activities={rows?.all ?? []}
    clearance={DICE_CLEARANCE}
    onOpen={useOpenActivity()}
    above={
      <>
        <Top />
        {rows && <MoreRows rows={rows} />}
      </>
    }
  />
));

/** Explore with nothing typed. The top is drawn first; what lies below follows without holding up a tap. */
export const Browse = memo(() => (
  <Rows rows={useDeferredValue<ExploreRows | null>(useRows(), null)} />
));
