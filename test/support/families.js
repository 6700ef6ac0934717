import catalogue from '../../assets/catalogue/activities.json';

export const {activities} = catalogue;

/** The tests' clock: a Wednesday afternoon in Los Angeles, the tests' time zone. */
export const NOW = new Date('2027-06-16T15:00:00-07:00');

const DAY_MS = 86_400_000;

/** An activity picked by what it is like, so that tests outlive edits to the catalogue. */
export function activityWhere(test) {
  const activity = activities.find(test);
  if (!activity) {
    throw new Error(`No activity passes ${test}`);
  }
  return activity;
}

export const fitsAge = (activity, age) =>
  activity.ageMin <= age && age <= activity.ageMax;

export function childAged(name, years, months = 2) {
  const born = new Date(Date.UTC(2027 - years, 5 - months));
  return {
    id: `child-${years}-${months}`,
    name,
    birthMonth: born.getUTCMonth() + 1,
    birthYear: born.getUTCFullYear(),
    avatar: '🦊',
    createdAt: NOW.toISOString(),
  };
}

let entries = 0;

export function entryOf(child, activity, daysAgo = 0, fields = {}) {
  const date = new Date(NOW - daysAgo * DAY_MS).toISOString().slice(0, 10);
  return {
    id: `entry-${++entries}`,
    childId: child.id,
    activityId: activity.id,
    completedAt: `${date}T10:00:00.000-07:00`,
    rating: null,
    note: null,
    ...fields,
  };
}

/** Stored records, by key, for a family that is past first run. Its first child is selected. */
export const familyOf = ({children = [], settings, ...rest} = {}) => ({
  children,
  settings: {
    selectedChildId: children[0]?.id ?? null,
    theme: 'system',
    onboarded: true,
    schemaVersion: 1,
    ...settings,
  },
  ...rest,
});
