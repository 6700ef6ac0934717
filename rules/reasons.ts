import {SKILL_PASTIMES} from '../config/pastimes';
import type {Activity} from './activity';
import {affinityFor, NEUTRAL_RATING} from './affinity';
import {HIGH_RATING, historyOf, type ChildHistory} from './history';
import type {Audience} from './ranking';
import {noveltyOf} from './scoring';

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

  const novelty = players.map(child =>
    noveltyOf(historyOf(child, history).byActivity.get(activity.id), today),
  );
  const everyone = players.length === 1 ? players[0].name : 'everyone';
  if (novelty.every(kind => kind === 'new')) {
    return `New for ${everyone}`;
  }
  if (novelty.includes('new')) {
    return `New for ${players[novelty.indexOf('new')].name}`;
  }
  return novelty.includes('recent')
    ? `A good fit for ${everyone}`
    : 'Not played lately';
}
