import {ActivityTile, LEAST_TILE_WIDTH} from '../../../components/ActivityCard';
import {Shelf} from '../../../components/Shelf';
import type {Activity} from '../../../rules/activity';
import {isTooOldFor} from '../../../rules/together';
import {useAges} from '../../Contexts/SuggestionsContext';
import {useOpenActivity} from '../../routes';

type Props = {
  activities: readonly Activity[];
  noteFor?(activity: Activity): string | undefined;
};

export function ActivityShelf({activities, noteFor}: Props) {
  const ages = useAges();
  const open = useOpenActivity();
  return (
    <Shelf
      gap="md"
      leastWidth={LEAST_TILE_WIDTH}
      startsWith={activities[0]?.id}>
      {activities.map((activity, place) => (
        // Keyed by place, so that a new filter redraws the cards instead of rebuilding them.
        <ActivityTile
          key={place}
          activity={activity}
          tooOld={isTooOldFor(activity, ages)}
          note={noteFor?.(activity)}
          onOpen={open}
        />
      ))}
    </Shelf>
  );
}
