import {SMALL_PARTS_AGE} from '../../../config/limits';
import type {Activity} from '../../../rules/activity';
import {materialIdsOf} from '../draft';
import {type Fault, fault} from '../problem';

type Moment = Activity['moments'][number];

/** Says how the activity contradicts a moment, or is false when it does not. */
type Objection = (activity: Activity) => string | false;

const CLOSE_WATCH = [
  'W-water',
  'W-bath',
  'W-small',
  'W-cord',
  'W-plastic',
  'W-sharp',
  'W-eat',
  'W-cut',
  'W-raw',
  'W-powder',
  'W-heat',
];
const TRAVELS_WELL = ['paper', 'crayons', 'markers', 'pencil'];

const requiredBy = ({supplies}: Activity) =>
  supplies.filter(supply => !supply.optional);

const needsWatching: Objection = ({hazards, ageMin}) => {
  const mouthed =
    ageMin < SMALL_PARTS_AGE ? ['W-taste', 'W-allergy', 'W-nature'] : [];
  const found = hazards.filter(id => [...CLOSE_WATCH, ...mouthed].includes(id));
  return found.length > 0 && `needs close watching (${found.join(', ')})`;
};

const lacks =
  (warning: string): Objection =>
  ({hazards}) =>
    !hazards.includes(warning) && `lacks ${warning} in its hazards`;

const isOutdoors: Objection = ({setting}) =>
  setting === 'outdoor' && 'is outdoor only';

const isTiedToPlace: Objection = ({setting}) =>
  setting !== 'either' && 'lacks "setting: either"';

const isLively: Objection = ({moments}) =>
  moments.includes('energy') && 'burns energy';

const isOnTheRun: Objection = ({skills}) =>
  skills.includes('Running and jumping') && 'has running and jumping';

const isMessy: Objection = ({mess}) => mess !== 'low' && 'makes a mess';

const needsAdultHands: Objection = activity =>
  activity.adult === 'joins' &&
  requiredBy(activity).length > 0 &&
  'has the adult join in with supplies, not by voice alone';

const needsLuggage: Objection = activity =>
  requiredBy(activity).some(
    supply => !materialIdsOf([supply]).some(id => TRAVELS_WELL.includes(id)),
  ) && 'needs more than paper and something to draw with';

const lacksBath: Objection = activity =>
  !materialIdsOf(requiredBy(activity)).includes('bath') &&
  'does not require the bath supply';

const OBJECTIONS: Record<Moment, Objection[]> = {
  energy: [],
  cooking: [lacks('W-kitchen'), needsWatching, needsAdultHands, isOutdoors],
  'lying-down': [needsWatching, isOutdoors],
  car: [
    lacks('W-car'),
    needsWatching,
    isTiedToPlace,
    isLively,
    isOnTheRun,
    isMessy,
  ],
  waiting: [needsLuggage, isTiedToPlace, isLively, isOnTheRun, isMessy],
  bedtime: [isLively, isOnTheRun, isMessy, isOutdoors],
  bath: [lacksBath, isLively, isOnTheRun, isOutdoors],
};

export const momentFaults = (activity: Activity): Fault[] =>
  activity.moments.flatMap(moment =>
    OBJECTIONS[moment]
      .map(objection => objection(activity))
      .filter(Boolean)
      .map(reason =>
        fault(
          'moments',
          `"${moment}" does not fit an activity that ${reason}.`,
          'Change that, or remove the moment.',
        ),
      ),
  );
