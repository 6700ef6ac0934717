import {SKILL_PASTIMES} from '../config/pastimes';
import type {Activity} from './activity';
import {affinityFor, NEUTRAL_RATING} from './affinity';
import {hasRested, HIGH_RATING, historyOf, type ChildHistory} from './history';
import type {Audience} from './ranking';
import {RECENT_DAYS} from './scoring';

/** A skill that the child rates highly, if their ratings lifted this activity's score. */
const enjoyedSkill = (activity: Activity, {skills}: ChildHistory) =>
  affinityFor(skills, activity.skills) > NEUTRAL_RATING
    ? activity.skills.find(skill => affinityFor(skills, [skill]) >= HIGH_RATING)
    : undefined;

/** A few true words on why the activity scored well. */
export function reasonFor(
  activity: Activity,
  {players, history, today}: Audience,
): string {
  if (players.length === 0) {
    return `Today's pick from ${activity.category}`;
  }
  for (const child of players) {
    const skill = enjoyedSkill(activity, historyOf(child, history));
    if (skill) {
      return `${child.name} enjoys ${SKILL_PASTIMES[skill]}`;
    }
  }

  const tallies = players.map(child =>
    historyOf(child, history).byActivity.get(activity.id),
  );
  const newcomers = players.filter((_, at) => !tallies[at]);
  const everyone = players.length === 1 ? players[0].name : 'everyone';
  if (newcomers.length === players.length) {
    return `New for ${everyone}`;
  }
  if (newcomers.length > 0) {
    return `New for ${newcomers[0].name}`;
  }
  return tallies.every(tally => !tally || hasRested(tally, RECENT_DAYS, today))
    ? 'Not played lately'
    : `A good fit for ${everyone}`;
}
