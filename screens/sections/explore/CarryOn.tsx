import {Banner} from '../../../components/Banner';
import {RoundButton} from '../../../components/Button';
import {useTheme} from '../../../components/useTheme';
import type {Activity} from '../../../rules/activity';
import {unfinished} from '../../../rules/progress';
import {isTooOldFor} from '../../../rules/together';
import {useStored} from '../../Contexts/FamilyContext';
import {useCatalogue} from '../../Contexts/ServicesContext';
import {useAges} from '../../Contexts/SuggestionsContext';
import {useToday} from '../../Contexts/TodayContext';
import {useProgress} from '../../hooks/useProgress';
import {useStack} from '../../routes';

function Offer({activity}: {activity: Activity}) {
  const stack = useStack();
  const {text} = useTheme();
  const {progress, forget} = useProgress(activity.id);
  const {upNext} = progress;
  return (
    <Banner
      hue="green"
      emoji={activity.emoji}
      title="Carry on playing"
      detail={
        upNext?.length
          ? `${activity.title}, then ${upNext.length} more`
          : activity.title
      }
      aside={
        <RoundButton
          icon="close"
          label={`Stop playing ${activity.title}`}
          color={text}
          onPress={forget}
        />
      }
      onPress={() =>
        stack.navigate('Play', {activityId: activity.id, upNext, resume: true})
      }
    />
  );
}

/** Offers to pick up what was left unfinished today. */
export function CarryOn() {
  const {activityById} = useCatalogue();
  const ages = useAges();
  const left = unfinished(useStored('progress'), useToday());
  const activity = left && activityById.get(left.activityId);
  return (
    activity && !isTooOldFor(activity, ages) && <Offer activity={activity} />
  );
}
