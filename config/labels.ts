export const SAVE_FAILED = "Couldn't save, try again";

/** Beside Save, since the answer at fault may be scrolled out of view. */
export const CHECK_ANSWERS = 'Check the answers above';

export const SETTING_LABELS = {
  indoor: {emoji: '🏠', label: 'Indoor'},
  outdoor: {emoji: '🌳', label: 'Outdoor'},
  either: {emoji: '🏡', label: 'Either'},
};

export const MESS_LABELS = {
  low: {emoji: '✨', label: 'Low'},
  medium: {emoji: '🧽', label: 'Medium'},
  high: {emoji: '💦', label: 'High'},
};

export const DIFFICULTY_LABELS = {
  easy: {label: 'Easy'},
  medium: {label: 'Medium'},
  hard: {label: 'Hard'},
};

export const DURATION_LABELS = {
  '0-10': {label: '≤10', spoken: '≤10 minutes'},
  '10-30': {label: '10–30', spoken: '10–30 minutes'},
  '30-60': {label: '30–60', spoken: '30–60 minutes'},
  '60+': {label: '60+', spoken: '60+ minutes'},
};

export const PLAYER_LABELS = {
  '1': {label: '1'},
  '2': {label: '2'},
  '3+': {label: '3 or more'},
};

export const ADULT_LABELS = {
  leads: {
    emoji: '🙋',
    label: 'You lead',
    detail: 'This one needs you from start to finish.',
  },
  joins: {
    emoji: '🤝',
    label: 'You join in',
    detail: 'Play along, and let your child take the lead.',
  },
  nearby: {
    emoji: '👀',
    label: 'You stay nearby',
    detail: 'Get it started, then keep your child in sight.',
  },
};

export const GROUP_LABELS = {
  home: {emoji: '🛋️', label: 'Around the house'},
  toys: {emoji: '🧸', label: 'Toys'},
  craft: {emoji: '🖍️', label: 'Craft'},
  kitchen: {emoji: '🥄', label: 'Kitchen'},
  pantry: {emoji: '🍌', label: 'Pantry'},
  recycling: {emoji: '📦', label: 'Recycling'},
  outdoors: {emoji: '🍂', label: 'From outside'},
};
