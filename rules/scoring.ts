import type {Day} from '../utils/day';
import {fractionFor} from '../utils/hash';
import type {Activity} from './activity';
import {affinityFor} from './affinity';
import {isInRange, playAge} from './age';
import {historyOf, type History, type Tally} from './history';
import type {Child} from './records';

export const EXCLUDED = 'excluded';
export type Score = number | typeof EXCLUDED;

const AGE_FIT = 3;
const NOVELTY = {new: 2, rested: 0, recent: -2};
const FAVORITE_BONUS = 1;
const MAX_JITTER = 0.5;
export const RECENT_DAYS = 7;
const HOLD_DAYS = 30;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function anyWithin(days: readonly Day[], window: number, today: Day) {
  for (const day of days) {
    if (day <= today && today - day < window) {
      return true;
    }
  }
  return false;
}

function noveltyOf(tally: Tally | undefined, today: Day) {
  if (!tally) {
    return 'new';
  }
  return anyWithin(tally.days, RECENT_DAYS, today) ? 'recent' : 'rested';
}

/**
 * Steady for a day. Stepping by the golden ratio moves each activity far from
 * where it was yesterday, so that ties really reshuffle.
 */
export function jitterFor(
  childId: string,
  activityId: string,
  today: Day,
): number {
  const start = fractionFor(childId, activityId);
  return ((start + today * GOLDEN_RATIO) % 1) * MAX_JITTER;
}

type Scorer = (
  child: Child,
  activity: Activity,
  history: History,
  favorites: ReadonlySet<string>,
  today: Day,
) => Score;

/** Every part of the score but age: what an older child's part is judged by. */
export const appealFor: Scorer = (
  child,
  activity,
  history,
  favorites,
  today,
) => {
  const {byActivity, skills} = historyOf(child, history);
  const tally = byActivity.get(activity.id);
  if (tally?.lowDays && anyWithin(tally.lowDays, HOLD_DAYS, today)) {
    return EXCLUDED;
  }
  return (
    affinityFor(skills, activity.skills) +
    NOVELTY[noveltyOf(tally, today)] +
    (favorites.has(activity.id) ? FAVORITE_BONUS : 0) +
    jitterFor(child.id, activity.id, today)
  );
};

export const scoreFor: Scorer = (
  child,
  activity,
  history,
  favorites,
  today,
) => {
  if (!isInRange(activity, playAge(child, today))) {
    return EXCLUDED;
  }
  const appeal = appealFor(child, activity, history, favorites, today);
  return appeal === EXCLUDED ? EXCLUDED : AGE_FIT + appeal;
};
