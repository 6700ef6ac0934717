import type {Moment} from '../config/moments';
import type {Activity} from './activity';
import {draftsFrom, planMinutes, type Draft} from './planDrafts';

export {planMinutes};

export const PLAN_LENGTHS = [20, 30, 45, 60, 90];

const LEAST_ACTIVITIES = 2;
const LEAST_FILLED = 0.75;

/** A category appears once, or twice where that is the only way to fill the time. */
const CATEGORY_CAPS = [1, 2];

type PlanRequest = {
  /** What may be suggested, best first. */
  eligible: readonly Activity[];
  minutes: number;
  moment: Moment | null;
};

const isFull = (size: number, filled: number, minutes: number) =>
  size >= LEAST_ACTIVITIES && filled >= minutes * LEAST_FILLED;

export const fillsTheTime = (plan: readonly Activity[], minutes: number) =>
  isFull(plan.length, planMinutes(plan), minutes);

/**
 * Outings and walks leave the place, and so do the bath and the car unless
 * chosen. A car game also written for the chosen moment, as I Spy is for
 * waiting, needs no car there. A plan is for now, so it can't count on the weather.
 */
const candidatesFor = ({eligible, moment}: PlanRequest) =>
  eligible.filter(
    ({long, weather, hazards, moments}) =>
      !weather &&
      long !== 'outing' &&
      !hazards.includes('W-road') &&
      (!moments.includes('bath') || moment === 'bath') &&
      (!moments.includes('car') || moments.some(own => own === moment)),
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

/** The ways to go on from `kept`: only those that fill the time, if any does. */
function completions(
  kept: readonly Activity[],
  candidates: readonly Activity[],
  minutes: number,
): {drafts: Draft[]; full: boolean} {
  let drafts: Draft[] = [];
  for (const perCategory of CATEGORY_CAPS) {
    drafts = draftsFrom(kept, candidates, {minutes, perCategory});
    const full = drafts.filter(draft =>
      isFull(draft.plan.length, draft.minutes, minutes),
    );
    if (full.length > 0) {
      return {drafts: full, full: true};
    }
  }
  return {drafts, full: false};
}

/** The plan of the draft that costs least, lively before calm. */
function choose(drafts: readonly Draft[], cost: (draft: Draft) => number) {
  if (drafts.length === 0) {
    return null;
  }
  const {plan} = drafts.reduce((best, draft) =>
    cost(draft) < cost(best) ? draft : best,
  );
  return [...plan].sort((a, b) => calmness(a) - calmness(b));
}

const meanRank = ({plan, ranks}: Draft) => ranks / plan.length;

/** The best-ranked plan that fills the time or, if none does, the longest there is. */
export function planFor(request: PlanRequest): Activity[] {
  const candidates = candidatesFor(request);
  const {drafts, full} = completions([], candidates, request.minutes);
  const longestThenBest = (draft: Draft) =>
    meanRank(draft) - draft.minutes * candidates.length;
  return choose(drafts, full ? meanRank : longestThenBest) ?? [];
}

/**
 * The plan with one activity replaced, by several where no single one keeps it
 * full; `null` if nothing can take its place. Swapping again moves on down the
 * ranking, and then around.
 */
export function swapInPlan(
  plan: readonly Activity[],
  unwanted: Activity,
  request: PlanRequest,
): Activity[] | null {
  const candidates = candidatesFor(request);
  const after = candidates.indexOf(unwanted) + 1;
  const {drafts, full} = completions(
    plan.filter(activity => activity !== unwanted),
    [...candidates.slice(after), ...candidates.slice(0, after)].filter(
      candidate => !plan.includes(candidate),
    ),
    request.minutes,
  );
  const fewestThenBest = (draft: Draft) =>
    meanRank(draft) + draft.plan.length * candidates.length;
  return full || !fillsTheTime(plan, request.minutes)
    ? choose(drafts, fewestThenBest)
    : null;
}
