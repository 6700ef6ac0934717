import {MOMENTS, type Moment} from '../../config/moments';
import type {Activity} from '../activity';
import {suitsMoment} from '../filters';
import type {CONDITION_PHRASES} from './vocabulary/conditions';

/** Something asked of an activity's facts, rather than of its words. */
export type Condition = {
  label: string;
  /** A firm condition always holds. The others give way if nothing meets them. */
  firm: boolean;
  /** From 0, when the activity doesn't meet it, to 1. */
  degree(activity: Activity): number;
};

type Test = (activity: Activity) => number | boolean;

export const firm = (label: string, test: Test): Condition => ({
  label,
  firm: true,
  degree: activity => +test(activity),
});

export const soft = (label: string, test: Test): Condition => ({
  ...firm(label, test),
  firm: false,
});

const during = (moment: Moment, kind = firm) =>
  kind(MOMENTS[moment].label, activity => suitsMoment(activity, moment));

const isQuiet = ({moments}: Activity) =>
  moments.includes('bedtime') || moments.includes('waiting');

/** A game for a rainy day leads one that only happens to be indoors, like a lullaby. */
function suitsADayIn({setting, keywords}: Activity): number {
  const indoor = keywords.includes('rainy day') ? 1 : 0.8;
  return {indoor, either: 0.7, outdoor: 0}[setting];
}

export const CONDITIONS: Record<keyof typeof CONDITION_PHRASES, Condition> = {
  nothingNeeded: during('nothing-needed'),
  energy: during('energy', soft),
  cooking: during('cooking'),
  waiting: during('waiting'),
  car: during('car'),
  bedtime: during('bedtime'),
  lyingDown: during('lying-down'),
  bath: during('bath'),
  quiet: soft('quiet', isQuiet),
  indoor: soft('indoors', suitsADayIn),
  outdoor: soft('outdoors', ({setting}) =>
    setting === 'either' ? 0.3 : setting === 'outdoor',
  ),
  lowMess: soft('low mess', ({mess}) => mess === 'low'),
  messy: soft('messy', ({mess}) => (mess === 'medium' ? 0.5 : mess === 'high')),
  independent: soft('independent play', ({adult}) => adult === 'nearby'),
  pair: soft(
    '2 players',
    ({playersMin, playersMax}) => playersMin <= 2 && playersMax >= 2,
  ),
  siblings: soft(
    'siblings',
    ({playersMin, playersMax, olderChild}) =>
      playersMin <= 3 && playersMax >= 3 && (olderChild ? 1 : 0.5),
  ),
  group: soft(
    '3+ players',
    ({playersMax}) => playersMax >= 3 && Math.min(playersMax / 8, 1),
  ),
  noSetup: soft(
    'no setup',
    ({setupMin}) => setupMin <= 2 && 1 / (1 + setupMin),
  ),
  easy: soft('easy', ({difficulty}) => difficulty === 'easy'),
  hard: soft('a challenge', ({difficulty}) =>
    difficulty === 'medium' ? 0.3 : difficulty === 'hard',
  ),
};
