import {dayWrittenIn, type Day} from '../utils/day';
import {groupBy} from '../utils/lists';
import {remembered} from '../utils/remembered';
import type {Catalogue} from './activity';
import {addPlays, NEUTRAL_RATING, type SkillTotals} from './affinity';
import type {Child, HistoryEntry} from './records';

const LOW_RATING = 2;
export const HIGH_RATING = 4;

/** One child's record with one activity. */
export type Tally = {
  /** The day of each play. */
  days: Day[];
  /** The days on which it was rated 1 or 2, if there are any. */
  lowDays: Day[] | null;
  /** How many plays were rated, and their stars in all. */
  ratings: number;
  stars: number;
  lastRated: HistoryEntry | null;
  lastRatedDay: Day;
};

export type ChildHistory = {
  total: number;
  byDay: ReadonlyMap<Day, readonly HistoryEntry[]>;
  byActivity: ReadonlyMap<string, Tally>;
  skills: SkillTotals;
};

/** The family's history, summed up by child id. Every other rule reads this. */
export type History = (childId: string) => ChildHistory;

const instantOf = (entry: HistoryEntry) => Date.parse(entry.completedAt);

function countPlay(tallies: Map<string, Tally>, activityId: string, day: Day) {
  let tally = tallies.get(activityId);
  if (tally) {
    tally.days.push(day);
  } else {
    tally = {
      days: [day],
      lowDays: null,
      ratings: 0,
      stars: 0,
      lastRated: null,
      lastRatedDay: day,
    };
    tallies.set(activityId, tally);
  }
  return tally;
}

function countRating(tally: Tally, entry: HistoryEntry, day: Day): void {
  if (entry.rating === null) {
    return;
  }
  tally.ratings += 1;
  tally.stars += entry.rating;
  if (entry.rating <= LOW_RATING) {
    (tally.lowDays ??= []).push(day);
  }
  if (
    tally.lastRated === null ||
    day > tally.lastRatedDay ||
    (day === tally.lastRatedDay &&
      instantOf(entry) >= instantOf(tally.lastRated))
  ) {
    tally.lastRated = entry;
    tally.lastRatedDay = day;
  }
}

function sumUpChild(
  entries: readonly HistoryEntry[],
  {activityById}: Catalogue,
): ChildHistory {
  const byDay = groupBy(entries, entry => dayWrittenIn(entry.completedAt));
  const byActivity = new Map<string, Tally>();
  byDay.forEach((sameDay, day) => {
    for (const entry of sameDay) {
      countRating(countPlay(byActivity, entry.activityId, day), entry, day);
    }
  });

  const skills: SkillTotals = new Map();
  byActivity.forEach(({days, ratings, stars}, activityId) => {
    const practiced = activityById.get(activityId)?.skills ?? [];
    const unrated = days.length - ratings;
    addPlays(skills, practiced, days.length, stars + unrated * NEUTRAL_RATING);
  });
  return {total: entries.length, byDay, byActivity, skills};
}

/** The only place that goes through the entries: once for each child, when first asked. */
export const sumUpHistory = (
  entries: readonly HistoryEntry[],
  catalogue: Catalogue,
): History =>
  remembered(childId =>
    sumUpChild(
      entries.filter(entry => entry.childId === childId),
      catalogue,
    ),
  );

export const historyOf = (child: Child, history: History) => history(child.id);

/** Whether this many days have gone by since every play, even one dated ahead. */
export const hasRested = ({days}: Tally, rest: number, today: Day) =>
  days.every(day => today - day >= rest);

export const playsOn = (day: Day, {byDay}: ChildHistory) =>
  byDay.get(day)?.length ?? 0;

export const daysNewestFirst = ({byDay}: ChildHistory) =>
  [...byDay.keys()].sort((a, b) => b - a);

/** Newest first; of two saved for the same instant, the later one saved. */
const entriesOn = (day: Day, {byDay}: ChildHistory) =>
  [...(byDay.get(day) ?? [])]
    .reverse()
    .sort((a, b) => instantOf(b) - instantOf(a));

/** The entries of these days in turn, stopping at the end of the day that reaches `atLeast`. */
export function entriesFrom(
  days: readonly Day[],
  past: ChildHistory,
  atLeast: number,
): HistoryEntry[] {
  const groups: HistoryEntry[][] = [];
  for (let at = 0, taken = 0; at < days.length && taken < atLeast; at++) {
    groups.push(entriesOn(days[at], past));
    taken += groups[at].length;
  }
  return groups.flat();
}
