import {useDeferredValue} from 'react';
import {ActivityTile} from '../../../components/ActivityCard';
import {Shelf} from '../../../components/Shelf';
import type {Activity} from '../../../rules/activity';
import {isTooOldFor} from '../../../rules/together';
import {useAges} from '../../Contexts/SuggestionsContext';
import {useOpenActivity} from '../../routes';

const IN_SIGHT = 2;

type Props = {
  activities: readonly Activity[];
  noteFor?(activity: Activity): string | undefined;
};

export function ActivityShelf({activities, noteFor}: Props) {
  const ages = useAges();
  const open = useOpenActivity();
  // The tiles past a phone's edge follow a moment after the first screen.
  const drawn = useDeferredValue(Infinity, IN_SIGHT);
  return (
    <Shelf gap="md" startsWith={activities[0]?.id}>
      {activities.slice(0, drawn).map((activity, place) => (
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
