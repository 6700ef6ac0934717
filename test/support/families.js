import catalogue from '../../assets/catalogue/activities.json';
import stock from '../../assets/catalogue/materials.json';

export const {activities} = catalogue;
export const {materials} = stock;

export const materialOf = id => materials.find(material => material.id === id);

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

/** With no water, heat or road, play mode shows one step at a time. */
export const goesStepByStep = ({hazards}) =>
  !hazards.some(hazard => ['W-water', 'W-heat', 'W-road'].includes(hazard));

/** Whether a word starts this way in any of the fields that exact search reads. */
export const mentions =
  prefix =>
  ({title, description, skills, supplies}) =>
    [
      title,
      description,
      ...skills,
      ...supplies.flatMap(({label, materialId}) => [
        label,
        materialOf(materialId).label,
      ]),
    ].some(text => new RegExp(`\\b${prefix}`, 'i').test(text));

export const idsOf = records => records.map(({id}) => id).sort();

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

/** The same, with all of its children chosen to play together. */
export const togetherOf = records =>
  familyOf({
    ...records,
    settings: {companionIds: records.children.slice(1).map(({id}) => id)},
  });

export const pinOf = ({id}) => ({activityId: id, pinnedAt: NOW.toISOString()});
