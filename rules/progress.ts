import {dayOf, dayWrittenIn, timestampOf, type Day} from '../utils/day';
import type {Activity} from './activity';
import type {Progress} from './records';

const EYES_ON_THE_CHILD = ['W-water', 'W-heat', 'W-road'];

/** Near water, heat or roads, the parent reads everything first and then taps nothing. */
export const needsPhoneAway = ({hazards}: Activity) =>
  hazards.some(hazard => EYES_ON_THE_CHILD.includes(hazard));

const madeOn = (today: Day, all: readonly Progress[]) =>
  all.filter(({updatedAt}) => dayWrittenIn(updatedAt) === today);

export const progressWith = (
  activityId: string,
  all: readonly Progress[],
  today: Day,
): Progress =>
  madeOn(today, all).find(progress => progress.activityId === activityId) ?? {
    activityId,
    updatedAt: '',
    supplies: [],
    steps: [],
    started: false,
  };

export const withoutProgress = (
  all: readonly Progress[],
  activityId: string,
) =>
  all.some(progress => progress.activityId === activityId)
    ? all.filter(progress => progress.activityId !== activityId)
    : all;

export type ProgressChange = (current: Progress) => Partial<Progress>;

/** Puts the changed record last, and lets go of those from earlier days. */
export function withProgress(
  all: readonly Progress[],
  activityId: string,
  change: ProgressChange,
  now: Date,
): Progress[] {
  const today = dayOf(now);
  const current = progressWith(activityId, all, today);
  return [
    ...withoutProgress(madeOn(today, all), activityId),
    {...current, ...change(current), updatedAt: timestampOf(now)},
  ];
}

/** Forgets a completed activity. If it was part of a plan, the next one takes the plan over. */
export function afterCompleting(
  all: readonly Progress[],
  activityId: string,
  now: Date,
) {
  const [next, ...upNext] =
    progressWith(activityId, all, dayOf(now)).upNext ?? [];
  const others = withoutProgress(all, activityId);
  return next ? withProgress(others, next, () => ({upNext}), now) : others;
}

const isUnderWay = ({started, supplies, steps, upNext}: Progress) =>
  started || upNext !== undefined || supplies.length + steps.length > 0;

/** What the family was last in the middle of today. */
export const unfinished = (all: readonly Progress[], today: Day) =>
  madeOn(today, all).filter(isUnderWay).pop();

/** The first step without a tick, or the last step when all have one. */
export function nextStep({steps}: Activity, progress: Progress): number {
  const open = steps.findIndex((_, step) => !progress.steps.includes(step));
  return open === -1 ? steps.length - 1 : open;
}
