import type {Moment} from '../config/moments';
import {groupBy, sumOf} from '../utils/lists';
import type {Activity} from './activity';
import {isPlayableIn} from './filters';

export const PLAN_LENGTHS = [20, 30, 45, 60, 90];

const LEAST_ACTIVITIES = 2;
const MOST_ACTIVITIES = 5;
const LEAST_FILLED = 0.75;
const PLACES = ['indoor', 'outdoor'] as const;

/** A category appears once, or twice where that is the only way to fill the time. */
const CATEGORY_CAPS = [1, 2];

export type PlanRequest = {
  /** What may be suggested, best first. */
  eligible: readonly Activity[];
  minutes: number;
  moment: Moment | null;
};

const minutesOf = (activity: Activity) =>
  activity.setupMin + activity.durationMin;
const isMessy = (activity: Activity) => activity.mess !== 'low';
const categoryOf = (activity: Activity) => activity.category;

export const planMinutes = (plan: readonly Activity[]) =>
  sumOf(plan, minutesOf);

export const fillsTheTime = (plan: readonly Activity[], minutes: number) =>
  plan.length >= LEAST_ACTIVITIES &&
  planMinutes(plan) >= minutes * LEAST_FILLED;

/** Outings and walks leave the place, and so do the car and the bath unless chosen. */
const candidatesFor = ({eligible, moment}: PlanRequest) =>
  eligible.filter(
    ({long, hazards, moments}) =>
      long !== 'outing' &&
      !hazards.includes('W-road') &&
      moments.every(own => own === moment || (own !== 'car' && own !== 'bath')),
  );

function calmness({moments, category}: Activity): number {
  if (moments.includes('energy')) {
    return 0;
  }
  if (moments.includes('bedtime')) {
    return 4;
  }
  if (moments.includes('lying-down')) {
    return 3;
  }
  return category === 'Move' ? 1 : 2;
}

const livelyFirst = (plan: readonly Activity[]) =>
  [...plan].sort((a, b) => calmness(a) - calmness(b));

type Candidate = {activity: Activity; rank: number};

/** `ranks` adds up the activities' places among the candidates: lower is better. */
type Draft = {plan: Activity[]; minutes: number; messy: number; ranks: number};

const EMPTY: Draft = {plan: [], minutes: 0, messy: 0, ranks: 0};

const draftOf = ({activity, rank}: Candidate): Draft => ({
  plan: [activity],
  minutes: minutesOf(activity),
  messy: Number(isMessy(activity)),
  ranks: rank,
});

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
      if (size <= mostActivities && minutes <= mostMinutes && messy <= 1) {
        const shape = minutes * 100 + size * 10 + messy;
        const ranks = draft.ranks + addition.ranks;
        if (ranks < (best.get(shape)?.ranks ?? Infinity)) {
          best.set(shape, {
            plan: draft.plan.concat(addition.plan),
            minutes,
            messy,
            ranks,
          });
        }
      }
    }
  }
  return [...best.values()];
}

function draftsFrom(
  candidates: readonly Candidate[],
  cap: number,
  minutes: number,
): Draft[] {
  const categories = groupBy(candidates, ({activity}) => activity.category);
  return [...categories.values()]
    .map(group =>
      group.reduce(
        (picks, next) => extend(picks, [EMPTY, draftOf(next)], cap, minutes),
        [EMPTY],
      ),
    )
    .reduce(
      (drafts, picks) => extend(drafts, picks, MOST_ACTIVITIES, minutes),
      [EMPTY],
    );
}

const lowest = (drafts: readonly Draft[], cost: (draft: Draft) => number) =>
  drafts.reduce((best, draft) => (cost(draft) < cost(best) ? draft : best));

/** The best-ranked plan that fills the time or, if none does, the longest there is. */
export function planFor(request: PlanRequest): Activity[] {
  const candidates = candidatesFor(request).map((activity, rank) => ({
    activity,
    rank,
  }));
  let drafts: Draft[] = [];
  for (const cap of CATEGORY_CAPS) {
    drafts = PLACES.flatMap(place =>
      draftsFrom(
        candidates.filter(({activity}) => isPlayableIn(activity, place)),
        cap,
        request.minutes,
      ),
    );
    const full = drafts.filter(({plan}) => fillsTheTime(plan, request.minutes));
    if (full.length > 0) {
      return livelyFirst(
        lowest(full, ({plan, ranks}) => ranks / plan.length).plan,
      );
    }
  }
  return livelyFirst(lowest(drafts, ({minutes}) => -minutes).plan);
}

/**
 * The plan with one activity replaced, and no less full; `null` if nothing can
 * take its place. Swapping again moves on down the ranking, and then round.
 */
export function swapInPlan(
  plan: readonly Activity[],
  unwanted: Activity,
  request: PlanRequest,
): Activity[] | null {
  const candidates = candidatesFor(request);
  const after = candidates.indexOf(unwanted) + 1;
  const leastMinutes = Math.min(
    planMinutes(plan),
    request.minutes * LEAST_FILLED,
  );
  const swaps = [...candidates.slice(after), ...candidates.slice(0, after)]
    .filter(candidate => !plan.includes(candidate))
    .map(candidate => plan.map(kept => (kept === unwanted ? candidate : kept)))
    .filter(
      swap =>
        planMinutes(swap) >= leastMinutes &&
        planMinutes(swap) <= request.minutes &&
        swap.filter(isMessy).length <= 1 &&
        PLACES.some(place =>
          swap.every(activity => isPlayableIn(activity, place)),
        ),
    );
  for (const cap of CATEGORY_CAPS) {
    const varied = swaps.find(swap =>
      [...groupBy(swap, categoryOf).values()].every(
        group => group.length <= cap,
      ),
    );
    if (varied) {
      return livelyFirst(varied);
    }
  }
  return null;
}
