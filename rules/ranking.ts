import type {Day} from '../utils/day';
import type {Activity} from './activity';
import {playAge} from './age';
import type {History} from './history';
import type {Child, Dismissal} from './records';
import {appealFor, EXCLUDED, jitterFor, scoreFor, type Score} from './scoring';
import {agesOf, fitsAges} from './together';

/** Who suggestions are for, and all that is known of them. */
export type Audience = {
  players: readonly Child[];
  history: History;
  /** Ids of the pinned activities, the newest pin first. */
  favorites: ReadonlySet<string>;
  dismissals: readonly Dismissal[];
  today: Day;
};

/** Ids of the activities that any of the players has marked "Not for us". */
export const dismissedBy = (
  players: readonly Child[],
  dismissals: readonly Dismissal[],
) =>
  new Set(
    dismissals
      .filter(({childId}) => players.some(({id}) => id === childId))
      .map(({activityId}) => activityId),
  );

function meanScorer({players, history, favorites, today}: Audience) {
  const ages = players.map(child => playAge(child, today));
  return (activity: Activity): Score => {
    let total = 0;
    for (let at = 0; at < players.length; at++) {
      const scorer = ages[at] > activity.ageMax ? appealFor : scoreFor;
      const score = scorer(players[at], activity, history, favorites, today);
      if (score === EXCLUDED) {
        return EXCLUDED;
      }
      total += score;
    }
    return total / players.length;
  };
}

/**
 * Everything that may be suggested to the players, best first. With no child,
 * that is the whole catalogue in the day's own order.
 */
export function rankFor(
  audience: Audience,
  activities: readonly Activity[],
): Activity[] {
  const {players, dismissals, today} = audience;
  const ages = agesOf(players, today);
  const dismissed = dismissedBy(players, dismissals);
  const scoreOf = ages
    ? meanScorer(audience)
    : ({id}: Activity) => jitterFor('', id, today);

  const scored: {activity: Activity; score: number}[] = [];
  for (const activity of activities) {
    if (fitsAges(activity, ages) && !dismissed.has(activity.id)) {
      const score = scoreOf(activity);
      if (score !== EXCLUDED) {
        scored.push({activity, score});
      }
    }
  }
  return scored.sort((a, b) => b.score - a.score).map(({activity}) => activity);
}
