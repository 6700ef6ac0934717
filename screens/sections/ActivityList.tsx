import type {ReactNode} from 'react';
import {ActivityCard} from '../../components/ActivityCard';
import {Announced} from '../../components/Announced';
import {PageList} from '../../components/PageList';
import {useCardColumns} from '../../components/useRoom';
import type {Activity} from '../../rules/activity';
import {isTooOldFor} from '../../rules/together';
import {activityCount} from '../../utils/phrases';
import {useAges} from '../Contexts/SuggestionsContext';

export function ListSize({activities}: {activities: readonly Activity[]}) {
  return (
    <Announced kind="label" muted>
      {activityCount(activities.length)}
    </Announced>
  );
}

type Props = {
  activities: readonly Activity[];
  above: ReactNode;
  below?: ReactNode;
  clearance?: number;
  showing?: string;
  /** What a card shows beyond the activity's own facts. */
  extrasFor?(activity: Activity): {
    note?: string;
    terms?: string[];
    excerpt?: string | null;
  };
  onOpen(activity: Activity): void;
};

/** A page of activity cards, with those too old for the players marked. */
export function ActivityList({activities, extrasFor, onOpen, ...page}: Props) {
  const ages = useAges();
  return (
    <PageList
      items={activities}
      columns={useCardColumns()}
      renderItem={(activity, place) => (
        <ActivityCard
          key={place}
          activity={activity}
          tooOld={isTooOldFor(activity, ages)}
          onOpen={onOpen}
          {...extrasFor?.(activity)}
        />
      )}
      {...page}
    />
  );
}
