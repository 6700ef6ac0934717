import {CATEGORY_NAMES, SKILLS} from '../config/categories';
import {addDays, mondayOf, partsOf, type Day} from '../utils/day';
import {range, sumOf} from '../utils/lists';
import {SETTINGS, type Activity, type Catalogue} from './activity';
import {timesPracticed} from './affinity';
import {yearsOld} from './age';
import {HIGH_RATING, playsOn, type ChildHistory} from './history';
import type {Child} from './records';

const TOP = 3;
const WEEKS = 8;

/** Whole percentages that add up to 100: the largest remainders round up. */
function percentages(counts: readonly number[]): number[] {
  const total = sumOf(counts, count => count);
  if (total === 0) {
    return counts.map(() => 0);
  }
  const exact = counts.map(count => (count * 100) / total);
  const roundedUp = range(counts.length)
    .sort((a, b) => (exact[b] % 1) - (exact[a] % 1))
    .slice(0, 100 - sumOf(exact, Math.floor));
  return exact.map(
    (share, at) => Math.floor(share) + (roundedUp.includes(at) ? 1 : 0),
  );
}

/** The first three in this order, without sorting all the rest. */
function topOf<T>(items: readonly T[], order: (a: T, b: T) => number): T[] {
  let top: T[] = [];
  for (const item of items) {
    if (top.length < TOP || order(item, top[TOP - 1]) < 0) {
      top = [...top, item].sort(order).slice(0, TOP);
    }
  }
  return top;
}

const practicedSkills = ({skills}: ChildHistory) =>
  SKILLS.map(skill => ({skill, plays: timesPracticed(skills, skill)})).filter(
    ({plays}) => plays > 0,
  );

const playsByWeek = (past: ChildHistory, today: Day) =>
  range(WEEKS, 1 - WEEKS).map(weeks => {
    const monday = addDays(mondayOf(today), weeks * 7);
    const days = range(7).map(weekday => addDays(monday, weekday));
    return {monday, plays: sumOf(days, day => playsOn(day, past))};
  });

const zeroFor = <Key extends string>(keys: readonly Key[]) =>
  Object.fromEntries(keys.map(key => [key, 0])) as Record<Key, number>;

export type Insights = ReturnType<typeof insightsOf>;

/** An activity that has left the catalogue still counts in the average and the weeks. */
export function insightsOf(
  past: ChildHistory,
  {activityById}: Catalogue,
  today: Day,
) {
  const byCategory = zeroFor(CATEGORY_NAMES);
  const bySetting = zeroFor(SETTINGS);
  const loved: {activity: Activity; rating: number; plays: number}[] = [];
  let allRatings = 0;
  let allStars = 0;
  past.byActivity.forEach(({days, ratings, stars}, id) => {
    allRatings += ratings;
    allStars += stars;
    const activity = activityById.get(id);
    if (activity) {
      byCategory[activity.category] += days.length;
      bySetting[activity.setting] += days.length;
      if (ratings > 0 && stars / ratings >= HIGH_RATING) {
        loved.push({activity, rating: stars / ratings, plays: days.length});
      }
    }
  });

  const shares = percentages(SETTINGS.map(setting => bySetting[setting]));
  return {
    topSkills: topOf(practicedSkills(past), (a, b) => b.plays - a.plays),
    settings: SETTINGS.map((setting, at) => ({setting, percent: shares[at]})),
    averageRating: allRatings > 0 ? allStars / allRatings : null,
    untried: CATEGORY_NAMES.filter(category => byCategory[category] === 0),
    categories: CATEGORY_NAMES.map(category => ({
      category,
      plays: byCategory[category],
    })),
    weeks: playsByWeek(past, today),
    mostLoved: topOf(loved, (a, b) => b.rating - a.rating || b.plays - a.plays),
  };
}

/** In the child's birthday month, the activities that start at their new age. */
export function newlyInRange(
  child: Child,
  activities: readonly Activity[],
  today: Day,
): Activity[] {
  const age = yearsOld(child, today);
  return partsOf(today).month === child.birthMonth
    ? activities.filter(({ageMin}) => ageMin === age)
    : [];
}
