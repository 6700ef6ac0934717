import {
  activities,
  activityWhere,
  childAged,
  entryOf,
  familyOf,
  fitsAge,
  goesStepByStep,
  materials,
  pinOf,
  togetherOf,
} from '../../../support/families';

/** Each is 30 characters, the most that a name may be. */
export const LONG_NAMES = {
  Latin: 'WilhelminaMaximilianaWaldemara',
  Arabic: 'عبدالرحمن محمد عبدالله الهاشمي',
  Devanagari: 'लक्ष्मीनारायण'.repeat(5),
  CJK: '欧阳さくら美玲長谷川'.repeat(3),
  emoji: '👨‍👩‍👧‍👦🦄🇧🇷👍🏽🌈'.repeat(6),
};

/** The first child has a birthday this month, and the last two are outside the catalogue's ages. */
const AGES = [[4, 0], [2], [6], [0], [9]];

export const childrenNamed = names =>
  names.map((name, at) => ({
    ...childAged(name, ...AGES[at]),
    avatar: at % 2 ? '🦊' : '',
  }));

const longestTitled = test =>
  activities.filter(test).sort((a, b) => b.title.length - a.title.length)[0];

export const wordy = longestTitled(
  activity =>
    fitsAge(activity, 4) &&
    goesStepByStep(activity) &&
    activity.hazards.includes('W-small') &&
    activity.supplies.some(({alternatives}) => alternatives.length > 0),
);
export const watery = activityWhere(
  activity => fitsAge(activity, 4) && !goesStepByStep(activity),
);
export const forAnyAge = longestTitled(({ageMin}) => ageMin === 1);

const known = activities.filter(
  activity => fitsAge(activity, 4) && ![wordy, watery].includes(activity),
);

const recordsOf = children => ({
  children,
  history: [
    entryOf(children[0], wordy, 0, {rating: 5, note: 'Asked for it twice'}),
    entryOf(children[0], {id: 'long-gone'}, 1),
    entryOf(children[0], known[0], 2, {rating: 3}),
    entryOf(children[0], known.at(-1), 20, {rating: 4}),
  ],
  favorites: known.slice(1, 3).map(pinOf),
  dismissals: [{childId: children[0].id, activityId: known[3].id}],
  cupboard: materials.filter(({basic}) => basic).map(({id}) => id),
});

// Each of these turns a list of children into stored records.

export const freshInstall = () => ({});
export const noChild = () => familyOf();
export const newcomers = children => familyOf({children});
export const regulars = children => familyOf(recordsOf(children));
export const together = children => togetherOf(recordsOf(children));
export const withBaby = () => familyOf({children: [childAged('Ivy', 0)]});

export const fullHouse = () =>
  familyOf({
    children: Array.from({length: 50}, (_, at) => childAged('Kit', 2, at)),
  });

/** Has said "Not for us" to everything else. */
export const likingOnly = liked => children =>
  familyOf({
    children,
    dismissals: activities
      .filter(activity => !liked.includes(activity))
      .map(({id}) => ({childId: children[0].id, activityId: id})),
  });

export const midGame =
  (activity, progress, family = regulars) =>
  children => ({
    ...family(children),
    progress: [
      {
        activityId: activity.id,
        updatedAt: '2027-06-16T14:00:00.000-07:00',
        supplies: [],
        steps: [0],
        started: true,
        ...progress,
      },
    ],
  });
