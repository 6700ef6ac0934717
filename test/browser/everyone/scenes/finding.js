import {activityWhere, familyOf, fitsAge} from '../../../support/families';
import {
  likingOnly,
  noChild,
  midGame,
  together,
  withBaby,
  forAnyAge,
} from './families';
import {firstCards, groups} from './pairs';
import {
  breakProfiles,
  failNextWrite,
  filterBy,
  filterOutEverything,
  openProfile,
  relaunchUnableToRead,
  search,
  tap,
  tick,
} from './steps';

const shortGame = activityWhere(
  activity =>
    fitsAge(activity, 4) &&
    activity.durationMin + activity.setupMin <= 10 &&
    activity.hazards.length + activity.moments.length === 0,
);

const explore = {
  Explore: {
    shows: 'Play again',
    abreast: firstCards('Quick Activities'),
    names: 'selected',
  },
  'Explore with no child': {family: noChild, shows: 'Add a child'},
  'Explore with a baby': {family: withBaby, shows: /12 months and up/},
  'Explore together, with a game to carry on': {
    family: midGame(forAnyAge, {}, together),
    shows: 'Carry on playing',
    names: 'every',
  },
  'Explore by the cupboard': {
    steps: [filterBy('Use my cupboard')],
    shows: 'One thing short',
  },
  'Explore with nothing to suggest': {
    family: likingOnly([]),
    shows: /^Nothing new to suggest/,
  },
  'Explore with everything filtered out': {
    steps: filterOutEverything,
    shows: /hidden by your filters/,
  },
  'The Filters sheet': {openedBy: 'Filters', shows: 'Age range'},
  'The Filters sheet with a moment and materials': {
    steps: [tick('Bedtime'), tap(/^Filters/), tick('Use my cupboard')],
    shows: 'Pantry',
  },
  'The child switcher': {
    openedBy: /^Switch child/,
    shows: "Who's playing?",
    names: 'every',
  },
  'The child switcher after a failed save': {
    family: together,
    steps: [tap(/^Switch child/), failNextWrite, tap('Done')],
    shows: "Couldn't save, try again",
  },
};

const searching = {
  'Search results': {
    steps: [search('paper')],
    shows: 'Results',
    abreast: firstCards(),
  },
  'Close matches': {steps: [search('dinosuar')], shows: 'Close matches'},
  'A search for something unsafe': {
    steps: [search('water beads')],
    shows: 'Left out for safety',
  },
  'A search that finds nothing': {
    steps: [search('zzqqxx')],
    shows: 'No activities match',
  },
  'A search that is too long': {
    steps: [search('paper '.repeat(40))],
    shows: /too long/,
  },
};

const choosing = {
  'A category': {
    steps: [tap(/^Numbers and shapes\./)],
    shows: 'Numbers and shapes',
    abreast: firstCards(),
  },
  'See all': {
    steps: [tap('See all: Quick Activities')],
    shows: 'Quick Activities',
  },
  Random: {
    steps: [tick('Burn energy'), tap('Random activity')],
    shows: 'How about this one?',
    narrow: true,
  },
  'Random with no match': {
    steps: [...filterOutEverything, tap('Random activity')],
    shows: 'No activity fits these filters',
    narrow: true,
  },
  'A plan': {
    steps: [tap(/^Fill the time/)],
    shows: 'Your plan',
    abreast: groups('Your plan', "You'll need"),
  },
  'A short plan, with the toast for a failed swap': {
    family: likingOnly([shortGame]),
    steps: [tap(/^Fill the time/), tap(/^Swap/)],
    shows: /^Nothing else fits/,
  },
  'An empty plan': {
    family: likingOnly([]),
    steps: [tap(/^Fill the time/)],
    shows: /^Nothing fits in/,
  },
};

const troubles = {
  'Damaged records': {
    family: children => familyOf({children, history: '[{"id":'}),
    shows: 'Some records are damaged',
  },
  'Records that did not open': {
    steps: [relaunchUnableToRead],
    shows: "Some records didn't open",
  },
  'Records from a newer version': {
    family: () => familyOf({settings: {schemaVersion: 99}}),
    shows: 'Please update Playsprig',
  },
  'The crash screen': {
    steps: [breakProfiles, ...openProfile],
    shows: 'Oops, we tripped',
    narrow: true,
  },
};

export const finding = {...explore, ...searching, ...choosing, ...troubles};
