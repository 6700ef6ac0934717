import {Avatar} from '../../../components/Avatar';
import {Point} from '../../../components/Point';
import {SectionCard} from '../../../components/Section';
import type {Activity} from '../../../rules/activity';
import {partFor, type Part} from '../../../rules/together';
import {usePlayers} from '../../Contexts/SuggestionsContext';
import {useToday} from '../../Contexts/TodayContext';

/** Shown when several children play together. */
export function WhoDoesWhat({activity}: {activity: Activity}) {
  const today = useToday();
  const players = usePlayers();
  const parts: Record<Part, string> = {
    'too-young': 'Too young for this one, and should sit it out.',
    steps: 'Play it as the steps say.',
    'older-part': activity.olderChild ?? '',
    outgrown: 'May have outgrown this one, but is welcome to join in.',
  };

  return (
    players.length > 1 && (
      <SectionCard emoji="👫" title="Who does what">
        {players.map(child => (
          <Point
            key={child.id}
            picture={
              <Avatar name={child.name} avatar={child.avatar} size={36} />
            }
            label={child.name}
            detail={parts[partFor(child, activity, today)]}
          />
        ))}
      </SectionCard>
    )
  );
}
