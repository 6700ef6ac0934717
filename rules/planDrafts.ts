import {groupBy, sumOf} from '../utils/lists';
import type {Activity} from './activity';
import {isPlayableIn} from './filters';

const MOST_ACTIVITIES = 5;
const MOST_MESSY = 1;
const PLACES = ['indoor', 'outdoor'] as const;

/** `ranks` adds up the newcomers' places among the candidates: lower is better. */
export type Draft = {
  plan: readonly Activity[];
  minutes: number;
  messy: number;
  ranks: number;
};

type Limits = {minutes: number; perCategory: number};

export const planMinutes = (plan: readonly Activity[]) =>
  sumOf(plan, ({setupMin, durationMin}) => setupMin + durationMin);

const draftOf = (plan: readonly Activity[], ranks = 0): Draft => ({
  plan,
  minutes: planMinutes(plan),
  messy: sumOf(plan, ({mess}) => (mess === 'low' ? 0 : 1)),
  ranks,
});

const EMPTY = draftOf([]);

/**
 * Each draft joined with each addition, within the limits. Drafts of the same
 * size, length and mess can be finished in the same ways, so only the best of
 * them is kept. That bounds the search, and it still misses no plan.
 */
function extend(
  drafts: readonly Draft[],
  additions: readonly Draft[],
  mostActivities: number,
  mostMinutes: number,
): Draft[] {
  const best = new Map<number, Draft>();
  for (const draft of drafts) {
    for (const addition of additions) {
      const size = draft.plan.length + addition.plan.length;
      const minutes = draft.minutes + addition.minutes;
      const messy = draft.messy + addition.messy;
      if (
        size <= mostActivities &&
        minutes <= mostMinutes &&
        messy <= MOST_MESSY
      ) {
        const shape = minutes * 100 + size * 10 + messy;
        const ranks = draft.ranks + addition.ranks;
        if (ranks < (best.get(shape)?.ranks ?? Infinity)) {
          const plan = draft.plan.concat(addition.plan);
          best.set(shape, {plan, minutes, messy, ranks});
        }
      }
    }
  }
  return [...best.values()];
}

/** The ways to take up to `room` of one category's activities. */
const picksFrom = (singles: readonly Draft[], room: number, minutes: number) =>
  singles.reduce(
    (picks, next) => extend(picks, [EMPTY, next], room, minutes),
    [EMPTY],
  );

function draftsInOnePlace(
  kept: readonly Activity[],
  singles: readonly Draft[],
  {minutes, perCategory}: Limits,
): Draft[] {
  let drafts = [draftOf(kept)];
  groupBy(singles, ({plan}) => plan[0].category).forEach((group, category) => {
    const room =
      perCategory - kept.filter(other => other.category === category).length;
    if (room > 0) {
      const picks = picksFrom(group, room, minutes);
      drafts = extend(drafts, picks, MOST_ACTIVITIES, minutes);
    }
  });
  return drafts;
}

/** The plans that add at least one candidate to `kept`: the best-ranked of each shape. */
export function draftsFrom(
  kept: readonly Activity[],
  candidates: readonly Activity[],
  limits: Limits,
): Draft[] {
  const singles = candidates.map((activity, rank) => draftOf([activity], rank));
  return PLACES.filter(place => kept.every(one => isPlayableIn(one, place)))
    .flatMap(place =>
      draftsInOnePlace(
        kept,
        singles.filter(({plan}) => isPlayableIn(plan[0], place)),
        limits,
      ),
    )
    .filter(({plan}) => plan.length > kept.length);
}
