import {dayWrittenIn, type Day} from '../utils/day';
import {groupBy} from '../utils/lists';
import type {Catalogue} from './activity';
import {addPlays, NEUTRAL_RATING, type SkillTotals} from './affinity';
import type {Child, HistoryEntry} from './records';

const LOW_RATING = 2;
export const HIGH_RATING = 4;

/** One child's record with one activity. */
export type Tally = {
  /** The day of each play. */
  days: Day[];
  /** The days on which it was rated 1 or 2. */
  lowDays: Day[];
  /** How many plays were rated, and their stars in all. */
  ratings: number;
  stars: number;
  lastRated: HistoryEntry | null;
  lastRatedDay: number;
};

export type ChildHistory = {
  total: number;
  byDay: ReadonlyMap<Day, readonly HistoryEntry[]>;
  byActivity: ReadonlyMap<string, Tally>;
  skills: SkillTotals;
};

/** The family's history, summed up by child id. Every other rule reads this. */
export type History = ReadonlyMap<string, ChildHistory>;

const instantOf = (entry: HistoryEntry) => Date.parse(entry.completedAt);

function count(tally: Tally, entry: HistoryEntry, day: Day): void {
  tally.days.push(day);
  if (entry.rating === null) {
    return;
  }
  tally.ratings += 1;
  tally.stars += entry.rating;
  if (entry.rating <= LOW_RATING) {
    tally.lowDays.push(day);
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
  const byDay = new Map<Day, HistoryEntry[]>();
  const byActivity = new Map<string, Tally>();
  // Grouping by the written date first means each date is parsed only once.
  groupBy(entries, entry => entry.completedAt.slice(0, 10)).forEach(
    (sameDay, date) => {
      const day = dayWrittenIn(date);
      byDay.set(day, sameDay);
      sameDay.forEach(entry => {
        let tally = byActivity.get(entry.activityId);
        if (!tally) {
          tally = {
            days: [],
            lowDays: [],
            ratings: 0,
            stars: 0,
            lastRated: null,
            lastRatedDay: 0,
          };
          byActivity.set(entry.activityId, tally);
        }
        count(tally, entry, day);
      });
    },
  );

  const skills: SkillTotals = new Map();
  byActivity.forEach(({days, ratings, stars}, activityId) => {
    addPlays(skills, activityById.get(activityId)?.skills ?? [], {
      plays: days.length,
      stars: stars + (days.length - ratings) * NEUTRAL_RATING,
    });
  });
  return {total: entries.length, byDay, byActivity, skills};
}

/** The only place that goes through the entries. */
export function sumUpHistory(
  entries: readonly HistoryEntry[],
  catalogue: Catalogue,
): History {
  const byChild = [...groupBy(entries, entry => entry.childId)];
  return new Map(
    byChild.map(([childId, own]) => [childId, sumUpChild(own, catalogue)]),
  );
}

const NOTHING_YET: ChildHistory = {
  total: 0,
  byDay: new Map(),
  byActivity: new Map(),
  skills: new Map(),
};

export const historyOf = (child: Child, history: History) =>
  history.get(child.id) ?? NOTHING_YET;

/** Whether this many days have gone by since every play, even one dated ahead. */
export const hasRested = (tally: Tally | undefined, days: number, today: Day) =>
  !tally || tally.days.every(day => today - day >= days);

export const daysNewestFirst = ({byDay}: ChildHistory) =>
  [...byDay.keys()].sort((a, b) => b - a);

/** Newest first; of two saved for the same instant, the later one saved. */
export const entriesOn = (day: Day, {byDay}: ChildHistory) =>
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
