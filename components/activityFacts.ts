import {DIFFICULTY_LABELS, MESS_LABELS, SETTING_LABELS} from '../config/labels';
import type {Activity} from '../rules/activity';
import {counted, span} from '../utils/phrases';

/** Cards mention setup only when it takes longer than this many minutes. */
const SLIGHT_SETUP = 2;

function settingLabel({setting, weather}: Activity) {
  const label =
    setting === 'either' ? 'In or out' : SETTING_LABELS[setting].label;
  return weather ? `${label}, needs ${weather}` : label;
}

function setupLabel(minutes: number) {
  if (minutes >= 60) {
    return `Start ${counted(Math.ceil(minutes / 60), 'hour')} ahead`;
  }
  return minutes > 0 ? `${minutes} min setup` : 'No setup';
}

/** "Medium" alone could be about anything. */
const difficultyLabel = ({difficulty}: Activity) =>
  DIFFICULTY_LABELS[difficulty].label +
  (difficulty === 'medium' ? ' difficulty' : '');

/** An activity's particulars, as parents read them. */
export function factsOf(activity: Activity) {
  const {setting, mess, playersMin, playersMax} = activity;
  return {
    duration: {label: `${activity.durationMin} min`},
    setup: {label: setupLabel(activity.setupMin)},
    ages: {label: `Ages ${span(activity.ageMin, activity.ageMax)}`},
    difficulty: {label: difficultyLabel(activity)},
    players: {
      label: `${span(playersMin, playersMax)} ${playersMax > 1 ? 'players' : 'player'}`,
    },
    setting: {
      emoji: SETTING_LABELS[setting].emoji,
      label: settingLabel(activity),
    },
    mess: {
      emoji: MESS_LABELS[mess].emoji,
      label: `${MESS_LABELS[mess].label} mess`,
    },
  };
}

export function cardFactsOf(activity: Activity) {
  const {duration, setup, ages, setting, mess} = factsOf(activity);
  const notableSetup =
    activity.setupMin > SLIGHT_SETUP ? [{...setup, emoji: '🧺'}] : [];
  return {
    figures: [duration.label, ages.label],
    icons: [setting, mess, ...notableSetup],
  };
}

export const tooOldLabel = ({ageMin}: Activity) => `For ages ${ageMin}+`;
