import {catalogueOf} from '../../rules/activity';
import {exploreRows} from '../../rules/explore';
import {NO_FILTERS} from '../../rules/filters';
import {historyOf, sumUpHistory} from '../../rules/history';
import {rankFor} from '../../rules/ranking';
import {dayWrittenIn} from '../../utils/day';

/** A Thursday. */
export const TODAY_DATE = '2027-01-07';
export const TODAY = dayWrittenIn(TODAY_DATE);

export const activity = (id, fields) => ({
  id,
  title: id,
  category: 'Make',
  skills: ['Building'],
  ageMin: 1,
  ageMax: 7,
  durationMin: 10,
  setupMin: 0,
  difficulty: 'easy',
  setting: 'either',
  playersMin: 1,
  playersMax: 2,
  mess: 'low',
  moments: [],
  supplies: [],
  hazards: [],
  steps: ['One', 'Two', 'Three'],
  olderChild: null,
  ...fields,
});

export const supply = (materialId, fields) => ({
  materialId,
  label: materialId,
  optional: false,
  alternatives: [],
  ...fields,
});

/** A child who has that age today, and turned it in July. */
export const child = (name, age) => ({
  id: name.toLowerCase(),
  name,
  birthMonth: 7,
  birthYear: 2026 - age,
});

export const MIA = child('Mia', 5);
export const LEO = child('Leo', 2);

export function daysAgo(days, time = '12:00:00.000-08:00') {
  const date = new Date(TODAY_DATE);
  date.setUTCDate(date.getUTCDate() - days);
  return `${date.toISOString().slice(0, 10)}T${time}`;
}

/** `when` is a number of days ago, or a timestamp. */
export const played = (activityId, when, rating = null, by = MIA) => ({
  childId: by.id,
  activityId,
  completedAt: typeof when === 'number' ? daysAgo(when) : when,
  rating,
  note: null,
});

export const idsOf = items => items.map(({id}) => id);

/** Goes from stored records to Explore's rows, in the same stages as the app. */
export function explore({
  activities = [],
  players = [MIA],
  entries = [],
  favorites = [],
  dismissals = [],
  filters,
  today = TODAY,
}) {
  const catalogue = catalogueOf(activities, []);
  const audience = {
    players,
    history: sumUpHistory(entries, catalogue),
    favorites: new Set(favorites),
    dismissals,
    today,
  };
  const ranked = rankFor(audience, activities);
  const chosen = {...NO_FILTERS, ...filters};
  return {audience, ...exploreRows(catalogue, ranked, audience, chosen)};
}

export const pastOf = (entries, activities = []) =>
  historyOf(MIA, sumUpHistory(entries, catalogueOf(activities, [])));
