import {activities, activityWhere} from '../../../support/families';
import {noChild, midGame, together, watery, wordy} from './families';
import {groups} from './pairs';
import {
  failNextWrite,
  giveVoice,
  open,
  outlastCelebration,
  tap,
  tick,
  type,
} from './steps';

const otherCategories = [
  ...new Set(activities.map(({category}) => category)),
].filter(category => category !== wordy.category);

const detail = {
  'An activity': {
    family: midGame(wordy, {}, together),
    steps: [open(wordy), tap('Pin to Favorites')],
    shows: 'Who does what',
    names: 'every',
    abreast: groups('The idea', 'Steps'),
  },
  ...Object.fromEntries(
    otherCategories.map(name => [
      `An activity in ${name}`,
      {
        steps: [open(activityWhere(({category}) => category === name))],
        shows: 'The idea',
        noLayout: true,
      },
    ]),
  ),
  'The toast for Not for us': {
    steps: [open(watery), tap('Not for us')],
    shows: 'Undo',
    names: 'selected',
  },
};

const startPlaying = [giveVoice, open(wordy), tap('Start playing')];
const carryOn = [giveVoice, tap(/^Carry on playing/)];

const play = {
  'Play mode before the start': {
    family: together,
    steps: startPlaying,
    shows: 'Before you start',
    names: 'every',
  },
  'A step': {family: midGame(wordy), steps: carryOn, shows: 'Next step'},
  'A step in a plan, with every tool in use': {
    family: midGame(wordy, {upNext: [watery.id]}),
    steps: [
      ...carryOn,
      tap('Read aloud', 'switch'),
      tap(/ timer$/),
      tick('Make it easier'),
    ],
    shows: 'Hear again',
  },
  'The last step, with the time up': {
    family: midGame(wordy, {
      steps: [...wordy.steps.keys()],
      timerEndsAt: '2027-06-16T14:30:00.000-07:00',
    }),
    steps: carryOn,
    shows: "Time's up",
  },
  'The safety sheet': {
    family: together,
    steps: startPlaying,
    openedBy: 'Safety reminders',
    shows: 'Play safe',
    names: 'every',
  },
  'Every step at once': {
    family: midGame(watery),
    steps: carryOn,
    shows: 'Read every step first',
  },
  'Putting the phone away': {
    family: midGame(watery),
    steps: [...carryOn, tap("I've read them")],
    shows: 'Now put your phone away',
    narrow: true,
  },
};

const markComplete = [open(wordy), tap('Mark complete')];

const complete = {
  'The Complete sheet': {
    steps: [open(wordy)],
    openedBy: 'Mark complete',
    shows: 'How was it?',
    names: 'every',
  },
  'The Complete sheet with every answer wrong': {
    steps: [
      ...markComplete,
      tick('Mia'),
      type('Note', 'So much giggling. '.repeat(20)),
      type('Date played', '2027-06-17'),
    ],
    shows: "The date can't be in the future",
  },
  'The Complete sheet after a failed save': {
    steps: [
      ...markComplete,
      tap('4 stars', 'radio'),
      failNextWrite,
      tap('Save'),
    ],
    shows: "Couldn't save, try again",
  },
  'The dialog before a note is discarded': {
    steps: [...markComplete, type('Note', 'So much giggling')],
    openedBy: 'Close',
    shows: 'Leave without saving?',
  },
  'The dialog that offers to add a child': {
    family: noChild,
    steps: [open(wordy)],
    openedBy: 'Mark complete',
    shows: 'Who played?',
  },
  'The toast after saving': {
    family: together,
    steps: [...markComplete, tap('Save'), outlastCelebration],
    shows: /^Well played/,
    names: 'every',
  },
};

export const playing = {...detail, ...play, ...complete};
