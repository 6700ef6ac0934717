// The rules read word for word, entry by entry, sharing no code with the app.
import {TODAY_DATE} from './fixtures';

const [YEAR, MONTH] = TODAY_DATE.split('-').map(Number);

export const mean = numbers =>
  numbers.reduce((sum, number) => sum + number, 0) / numbers.length;

export const daysSince = ({completedAt}) =>
  (new Date(TODAY_DATE) - new Date(completedAt.split('T')[0])) / 86_400_000;

function ageOf({birthYear, birthMonth}) {
  const months = (YEAR - birthYear) * 12 + MONTH - birthMonth;
  return Math.min(7, Math.max(1, Math.floor(months / 12)));
}

const inRange = (child, {ageMin, ageMax}) =>
  ageMin <= ageOf(child) && ageOf(child) <= ageMax;

const inTheLast = (days, entry) =>
  daysSince(entry) >= 0 && daysSince(entry) < days;

export const playsOf = (child, activity, entries) =>
  entries.filter(
    entry => entry.childId === child.id && entry.activityId === activity.id,
  );

const isHeld = (child, activity, entries) =>
  playsOf(child, activity, entries).some(
    entry => [1, 2].includes(entry.rating) && inTheLast(30, entry),
  );

export function affinity(child, skills, {entries, activities}) {
  const ratings = entries
    .filter(entry => entry.childId === child.id)
    .filter(entry =>
      activities
        .find(({id}) => id === entry.activityId)
        ?.skills.some(skill => skills.includes(skill)),
    )
    .map(entry => entry.rating ?? 3);
  return ratings.length > 0 ? mean(ratings) : 3;
}

/** The sum of the score's parts, before jitter. */
export function points(child, activity, world) {
  const plays = playsOf(child, activity, world.entries);
  return (
    (inRange(child, activity) ? 3 : 0) +
    affinity(child, activity.skills, world) +
    (plays.length === 0 ? 2 : 0) +
    (plays.some(entry => inTheLast(7, entry)) ? -2 : 0) +
    (world.favorites.includes(activity.id) ? 1 : 0)
  );
}

export const isExcluded = (child, activity, {entries}) =>
  !inRange(child, activity) || isHeld(child, activity, entries);

export function fitsEveryone(activity, players) {
  const [youngest, ...older] = [...players].sort((a, b) => ageOf(a) - ageOf(b));
  return (
    !youngest ||
    (inRange(youngest, activity) &&
      older.every(child => inRange(child, activity) || activity.olderChild))
  );
}

const maySuggest = (activity, {players, entries, dismissals}) =>
  fitsEveryone(activity, players) &&
  players.every(
    child =>
      !isHeld(child, activity, entries) &&
      playsOf(child, activity, dismissals).length === 0,
  );

export function passesFilters(activity, filters) {
  const {durationMin, playersMin, playersMax, setting} = activity;
  const required = activity.supplies.filter(supply => !supply.optional);
  const lasts = {
    '0-10': durationMin <= 10,
    '10-30': durationMin > 10 && durationMin <= 30,
    '30-60': durationMin > 30 && durationMin <= 60,
    '60+': durationMin >= 60,
  };
  const takes = {
    1: playersMin === 1,
    2: playersMin <= 2 && playersMax >= 2,
    '3+': playersMax >= 3,
  };
  const moments = [...activity.moments, !required.length && 'nothing-needed'];
  const anyOf = (chosen, test) => chosen.length === 0 || chosen.some(test);
  const isOwned = ({materialId, alternatives}) =>
    [materialId, ...alternatives].some(id => filters.materialIds.includes(id));
  return (
    Math.max(activity.ageMin, filters.ageRange[0]) <=
      Math.min(activity.ageMax, filters.ageRange[1]) &&
    anyOf(filters.durations, duration => lasts[duration]) &&
    anyOf(filters.difficulties, level => level === activity.difficulty) &&
    anyOf(filters.mess, level => level === activity.mess) &&
    (!filters.setting || [filters.setting, 'either'].includes(setting)) &&
    (!filters.players || takes[filters.players]) &&
    (!filters.moment || moments.includes(filters.moment)) &&
    (!filters.onlyWithMaterials || required.every(isOwned))
  );
}

export const isEligible = (activity, world) =>
  maySuggest(activity, world) && passesFilters(activity, world.filters);
