import {
  freshInstall,
  fullHouse,
  likingOnly,
  newcomers,
  noChild,
} from './families';
import {firstCards, groups} from './pairs';
import {
  describeChild,
  failNextWrite,
  goTo,
  openProfile,
  search,
  swipeFirstEntry,
  tap,
  type,
} from './steps';

const welcome = {
  Welcome: {family: freshInstall, shows: 'Welcome to Playsprig', narrow: true},
  'Welcome with its answers missing': {
    family: freshInstall,
    steps: [tap('Save')],
    shows: 'Enter a name or nickname',
    narrow: true,
  },
};

const EDIT_ENTRY = 'Edit or delete Activity no longer available';

const history = {
  History: {steps: [goTo('History')], shows: 'Day streak', names: 'selected'},
  'History with no child': {
    family: noChild,
    steps: [goTo('History')],
    shows: 'Keep what you play',
    narrow: true,
  },
  'History with no entries': {
    family: newcomers,
    steps: [goTo('History')],
    shows: 'The story starts here',
  },
  'History on an empty day': {
    steps: [goTo('History'), tap('Previous month'), tap(/May 10$/, 'radio')],
    shows: 'Nothing logged for this day.',
  },
  'A swiped entry': {
    steps: [goTo('History'), swipeFirstEntry],
    shows: 'Edit',
    noLayout: true,
  },
  'The switcher in History': {
    steps: [goTo('History')],
    openedBy: /^Switch child/,
    shows: 'Whose history?',
  },
  'The entry editor': {
    steps: [goTo('History')],
    openedBy: EDIT_ENTRY,
    shows: 'Edit entry',
  },
  'The toast for a deleted entry': {
    steps: [goTo('History'), tap(EDIT_ENTRY), tap('Delete')],
    shows: 'Entry deleted',
  },
  'Log play': {
    steps: [goTo('History'), tap('Log play')],
    shows: 'What did you play?',
    abreast: firstCards(),
  },
  'Log play with no match': {
    steps: [goTo('History'), tap('Log play'), search('zzqqxx')],
    shows: 'Show all',
    narrow: true,
  },
};

const addChild = [goTo('Children'), tap('Add a child')];

const children = {
  Children: {
    steps: [goTo('Children')],
    shows: 'Ready to play',
    abreast: app => [app.control(/^Mia,/), app.control(/^Leo,/)],
    names: 'every',
  },
  'Children with no child': {
    family: noChild,
    steps: [goTo('Children')],
    shows: 'Who are you playing with?',
    narrow: true,
  },
  'Add Child after a failed save': {
    steps: [
      ...addChild,
      describeChild('Ivy', 'May', 2027),
      failNextWrite,
      tap('Save'),
    ],
    shows: "Couldn't save, try again",
    narrow: true,
  },
  'Add Child in a full house': {
    family: fullHouse,
    steps: addChild,
    shows: 'A full house',
    narrow: true,
  },
  'The dialog before a child is discarded': {
    steps: [...addChild, type('Name or nickname', 'Ivy')],
    openedBy: 'Back',
    shows: 'Leave without saving?',
  },
  'A profile': {
    steps: openProfile,
    shows: 'Most loved',
    names: 'selected',
    abreast: groups('Top skills practiced', 'Kinds of play'),
  },
  'A profile with no play yet': {
    family: newcomers,
    steps: openProfile,
    shows: /^Insights will grow/,
  },
  'Edit profile': {
    steps: [...openProfile, tap('Edit profile')],
    shows: 'About your child',
    narrow: true,
  },
  'The birthday list': {
    steps: [...openProfile, tap(/^Happy birthday/)],
    shows: 'New this year',
    names: 'selected',
  },
  'An empty list': {
    family: likingOnly([]),
    steps: [...openProfile, tap('Move')],
    shows: 'Nothing here for now',
    narrow: true,
  },
  'The dialog before a profile is deleted': {
    steps: openProfile,
    openedBy: 'Delete profile',
    shows: /can't be undone/,
    names: 'selected',
  },
  'The toast for a deleted profile': {
    steps: [...openProfile, tap('Delete profile'), tap('Delete')],
    shows: 'Profile deleted',
  },
};

const deleteAll = [goTo('Settings'), tap('Delete all my data')];

const settings = {
  Settings: {
    steps: [goTo('Settings')],
    shows: 'Privacy',
    abreast: groups('Theme', 'Privacy'),
  },
  'The toast for a failed save': {
    steps: [goTo('Settings'), failNextWrite, tap('Dark', 'radio')],
    shows: "Couldn't save, try again",
  },
  'My cupboard': {
    family: newcomers,
    steps: [goTo('Settings'), tap(/^My cupboard/)],
    shows: 'Add the basics',
  },
  About: {
    steps: [goTo('Settings'), tap(/^About/), tap(/^Show license/)],
    shows: 'Hide license',
    narrow: true,
  },
  'The dialog before everything is deleted': {
    steps: [goTo('Settings')],
    openedBy: 'Delete all my data',
    shows: 'Delete all your data?',
  },
  'The dialog after a failed delete': {
    steps: [...deleteAll, failNextWrite, tap('Delete everything')],
    shows: "Couldn't save, try again",
  },
  'The toast after everything is deleted': {
    steps: [...deleteAll, tap('Delete everything')],
    shows: 'All your data is deleted',
    narrow: true,
  },
};

export const keeping = {...welcome, ...history, ...children, ...settings};
