import {CONDITIONS, soft, type Condition} from './conditions';
import type {Meaning} from './lexicon';
import {forAges, type Quantities} from './quantities';
import type {Topic} from './topics';
import type {LeftOut} from './vocabulary/leftOut';

/** What a query asks for. */
export type Wishes = {
  /** The words, respelled. */
  text: string;
  topics: Topic[];
  conditions: Condition[];
  /** Topics that were ruled out, as in "no paint". */
  without: Topic[];
  /** Words that only break ties, such as those that named a condition. */
  hints: Topic[];
  leftOut: LeftOut | null;
  /** Some words meant nothing to us, so a faint match is not to be trusted. */
  doubtful: boolean;
};

/** A word we don't know has no meaning. */
export type Phrase = {words: string[]; meaning?: Meaning; picture?: string};

const insteadOf = ({said, instead}: LeftOut): Topic => ({
  words: [],
  senses: [{theme: {said, words: instead}, nearness: 1}],
});

const opposite = ({label, degree}: Condition) =>
  soft(`not ${label}`, activity => degree(activity) < 0.5);

const SETTINGS = [CONDITIONS.indoor, CONDITIONS.outdoor];

/** A condition counts once, and so does a setting: "too wet to play outside" is indoors. */
const overrules = (earlier: Condition, later: Condition) =>
  earlier === later || (SETTINGS.includes(earlier) && SETTINGS.includes(later));

function addWish(
  wishes: Wishes,
  {words, meaning, picture}: Phrase,
  negated: boolean,
) {
  const topic = {
    words,
    senses: meaning?.kind === 'topic' ? meaning.senses : [],
    picture,
  };
  if (meaning?.kind === 'topic') {
    wishes[negated ? 'without' : 'topics'].push(topic);
  } else if (meaning?.kind === 'condition') {
    const {condition} = meaning;
    // "Hates the bath" rules no moment out.
    if (negated && !condition.firm) {
      wishes.conditions.push(opposite(condition));
    } else if (!wishes.conditions.some(said => overrules(said, condition))) {
      wishes.conditions.push(condition);
      wishes.hints.push(topic);
    }
  } else if (meaning?.kind === 'minor' && !negated) {
    wishes.hints.push(topic);
  } else if (meaning?.kind === 'leftOut' && !negated) {
    wishes.leftOut ??= meaning.thing;
    wishes.hints.push(topic);
  }
}

/** Decides what the search is about when the words alone don't, or mustn't. */
function settle(wishes: Wishes, phrases: readonly Phrase[]): Wishes {
  const {text, topics, conditions, without, hints, leftOut, doubtful} = wishes;
  if (leftOut) {
    return {
      ...wishes,
      topics: [insteadOf(leftOut)],
      hints: [...hints, ...topics],
    };
  }
  if (topics.length + conditions.length + without.length > 0 || doubtful) {
    return wishes;
  }
  if (hints.length > 0) {
    return {...wishes, topics: hints, hints: []};
  }
  // A whole sentence of fillers is "what shall we do?" in other words.
  const wantsAnything =
    text.includes(' ') ||
    phrases.some(({meaning}) => meaning?.kind === 'anything');
  return wantsAnything
    ? {...wishes, conditions: [CONDITIONS.easy, CONDITIONS.noSetup]}
    : wishes;
}

export function wishesOf(
  phrases: readonly Phrase[],
  {ages, times}: Quantities,
): Wishes {
  const years = ages.concat(
    phrases.flatMap(({meaning}) =>
      meaning?.kind === 'ages' ? meaning.ages : [],
    ),
  );
  const wishes: Wishes = {
    text: phrases.flatMap(({words}) => words).join(' '),
    topics: [],
    conditions: years.length > 0 ? [forAges(years), ...times] : [...times],
    without: [],
    hints: [],
    leftOut: null,
    doubtful: phrases.some(({meaning}) => !meaning),
  };
  let negated = false;
  phrases.forEach((phrase, i) => {
    addWish(wishes, phrase, negated);
    const kind = phrase.meaning?.kind;
    // A negation reaches over fillers, and over the "or" of "no glue or paint".
    const carriesOn = kind === 'filler' || phrases[i + 1]?.words[0] === 'or';
    negated = kind === 'negation' || (negated && carriesOn);
  });
  return settle(wishes, phrases);
}
