// Who does what. The blank in each phrase is the word that was found.
import {phrases} from '../phrases';
import {fillsBlank, type Hit} from '../scan';

const INSTRUCTIONS = ['supplies', 'steps', 'easier', 'harder'];

const CHILD = [
  'child/they/everyone (can/will/must/then/now)',
  'let/have/help/watch them',
  'ask/invite/tell/challenge/get/show (your) child/them (how) to',
];

const HANDLES =
  'hold/use/take/pick/grab/carry/peel/pull/tear/pour/scoop/add/drop/put/press/stick/cut/snip/slice/chop/grate/thread/stir/mix/tip/sprinkle/push/poke/open/turn/fill/try';

const afterChild = (...endings: string[]) =>
  CHILD.flatMap(child => endings.map(ending => `${child} ${ending}`)).join();

const CHILD_ACTS = phrases(
  afterChild('_', 'try (to) _', 'run/walk/stand/crouch (up) and/then _'),
);

const CHILD_HANDLES = phrases(
  `${afterChild('_', `${HANDLES} ... _`)},
  take turns ... _,
  give/hand/pass/offer (your) child/them ... _,
  give/hand/pass/offer ... _ to (your) child/them`,
);

const NAMES_ADULT = phrases(
  'yourself, for you, only you, your job, adult, grown-up, you ... _',
);

/** For a verb: "let your child hop", but not "make the teddy hop". */
export const isDoneByChild = (hit: Hit) => fillsBlank(hit, CHILD_ACTS);

/** All of `olderChild` is addressed to a child. */
export const isHandledByChild = (hit: Hit) =>
  hit.passage.key === 'olderChild' || fillsBlank(hit, CHILD_HANDLES);

export const isLeftToAdult = (hit: Hit) =>
  !isHandledByChild(hit) &&
  (!INSTRUCTIONS.includes(hit.passage.key) || fillsBlank(hit, NAMES_ADULT));
