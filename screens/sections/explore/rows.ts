import type {Activity} from '../../../rules/activity';
import {oneThingShort} from '../../../rules/supplies';
import {uncapitalized} from '../../../utils/phrases';
import {useFilters} from '../../Contexts/FiltersContext';
import {useMaterialLabel} from '../../Contexts/ServicesContext';
import type {RowName} from '../../routes';

export const ROW_TITLES: Record<RowName, string> = {
  quick: 'Quick Activities',
  favorites: 'Favorites',
  playAgain: 'Play again',
  nearlyThere: 'One thing short',
};

/** Names the one thing that the materials filter lacks for an activity. */
export function useShortageNote() {
  const labelOf = useMaterialLabel();
  const owned = new Set(useFilters().materialIds);
  return (activity: Activity) => {
    const missing = oneThingShort(activity, owned);
    return missing
      ? `Just needs ${uncapitalized(labelOf(missing))}`
      : undefined;
  };
}
