import {tooOldLabel} from '../../../components/activityFacts';
import {Bullets} from '../../../components/Bullets';
import {SectionCard} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {SMALL_PARTS_AGE, YOUNGEST_AGE} from '../../../config/limits';
import type {Activity} from '../../../rules/activity';
import type {Child} from '../../../rules/records';
import {atRiskFromSmallParts, partFor} from '../../../rules/together';
import {listed} from '../../../utils/phrases';
import {useStored} from '../../Contexts/FamilyContext';
import {usePlayers} from '../../Contexts/SuggestionsContext';
import {useToday} from '../../Contexts/TodayContext';

const namesOf = (children: Child[]) => listed(children.map(({name}) => name));
const isOrAre = (children: Child[]) => (children.length > 1 ? 'are' : 'is');

/** The activity's safety reminders, led by any that are about this family in particular. */
export function Safety({activity}: {activity: Activity}) {
  const today = useToday();
  const tooYoung = usePlayers().filter(
    child => partFor(child, activity, today) === 'too-young',
  );
  const atRisk = atRiskFromSmallParts(activity, useStored('children'), today);
  const writtenFor =
    activity.ageMin > YOUNGEST_AGE
      ? tooOldLabel(activity)
      : 'Written for 12 months and up';
  return (
    <SectionCard hue="amber" emoji="🛡️" title="Play safe">
      {tooYoung.length > 0 && (
        <Text kind="strong">{`${writtenFor}. Save this one until ${namesOf(tooYoung)} ${isOrAre(tooYoung)} older.`}</Text>
      )}
      {atRisk.length > 0 && (
        <Text kind="strong">{`Keep the small pieces away from ${namesOf(atRisk)}, who ${isOrAre(atRisk)} under ${SMALL_PARTS_AGE}.`}</Text>
      )}
      <Bullets lines={activity.safety} />
    </SectionCard>
  );
}
