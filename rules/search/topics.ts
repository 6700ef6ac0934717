import {closest} from 'fastest-levenshtein';
import type {Activity} from '../activity';
import type {Dictionary} from './dictionary';
import type {Sense} from './lexicon';
import {listOf} from './vocabulary/list';
import type {Theme} from './vocabulary/themes';
import {FIELD, FIELD_MASK} from './wordIndex';

/** Something an activity should be about: the words typed, and what else they mean. */
export type Topic = {words: string[]; senses: Sense[]; picture?: string};

/** How much each activity, by position, is about something. A title scores 1. */
export type Scores = ReadonlyMap<number, number>;

export type Match = {
  scores: Scores;
  /** What to call the topic, given the positions that are shown. */
  nameFor(shown: readonly number[]): string;
  termsFor(shown: readonly number[]): string[];
};

/** From here up, an activity is about a thing. Below, it only mentions it. */
export const ABOUT = 0.5;

const FIELD_SCORES = [
  [FIELD.title, 1],
  [FIELD.keyword, 0.85],
  [FIELD.supply, 0.75],
  [FIELD.skill, 0.65],
  [FIELD.summary, 0.45],
  [FIELD.alternative, 0.45],
  [FIELD.description, 0.3],
];
const THEME_SCORES = {
  moment: 1.3,
  mainSkill: 0.85,
  otherSkill: 0.55,
  category: 0.55,
};
const OWN_PICTURE = 1;
const OTHER_ENDING = 0.9;
const SECOND_SIGN = 0.15;

/** A second sign adds a little, so that many faint ones don't outweigh a title. */
const combine = (a: number, b: number) =>
  a > b ? a + b * SECOND_SIGN : b + a * SECOND_SIGN;

const scoreByFields: number[] = new Array(FIELD_MASK + 1);
const scoreOfFields = (fields: number) =>
  (scoreByFields[fields] ??= FIELD_SCORES.reduce(
    (sum, [field, score]) => (fields & field ? combine(sum, score) : sum),
    0,
  ));

function scoreOfFacts(
  activity: Activity,
  {skills, category, moment}: Theme,
): number {
  if (moment && activity.moments.includes(moment)) {
    return THEME_SCORES.moment;
  }
  if (skills?.includes(activity.skills[0])) {
    return THEME_SCORES.mainSkill;
  }
  if (skills?.some(skill => activity.skills.includes(skill))) {
    return THEME_SCORES.otherSkill;
  }
  return activity.category === category ? THEME_SCORES.category : 0;
}

/** Each phrase that finds a topic, and what a hit on it is worth. */
function phrasesOf({words, senses}: Topic): Map<string, number> {
  const phrases = new Map(words.length > 0 ? [[words.join(' '), 1]] : []);
  for (const {theme, nearness} of senses) {
    for (const phrase of theme.words ? listOf(theme.words) : []) {
      phrases.set(phrase, Math.max(nearness, phrases.get(phrase) ?? 0));
    }
  }
  return phrases;
}

export function matchTopic(
  topic: Topic,
  activities: readonly Activity[],
  dictionary: Dictionary,
): Match {
  const {senses, picture} = topic;
  const scores = new Map<number, number>();
  const add = (position: number, score: number) => {
    if (score > 0) {
      scores.set(position, combine(scores.get(position) ?? 0, score));
    }
  };

  const phrases = phrasesOf(topic);
  phrases.forEach((worth, phrase) => {
    const asWritten = dictionary.fieldsWith(phrase.split(' '));
    dictionary
      .fieldsWithForms(phrase.split(' '))
      .forEach((fields, position) =>
        add(
          position,
          worth *
            Math.max(
              scoreOfFields(asWritten.get(position) ?? 0),
              scoreOfFields(fields) * OTHER_ENDING,
            ),
        ),
      );
  });
  for (const {theme} of senses) {
    if (theme.skills || theme.category || theme.moment) {
      activities.forEach((activity, position) =>
        add(position, scoreOfFacts(activity, theme)),
      );
    }
  }
  if (picture) {
    activities.forEach(({emoji}, position) =>
      add(position, emoji.includes(picture) ? OWN_PICTURE : 0),
    );
  }

  function countFound(
    phrase: string,
    shown: readonly number[],
    fields = FIELD_MASK,
  ) {
    const found = dictionary.fieldsWithForms(phrase.split(' '));
    return shown.filter(position => (found.get(position) ?? 0) & fields).length;
  }

  /** The words as typed if the cards show them, or else the phrase they show most. */
  function mostSeen(shown: readonly number[]): string | undefined {
    const all = [...phrases.keys()];
    const counts = all.map(phrase => countFound(phrase, shown, ~FIELD.keyword));
    const best = all[counts[0] > 0 ? 0 : counts.indexOf(Math.max(...counts))];
    // "Danceing" finds its stem without being respelled.
    return best?.replace(
      /\S+/g,
      word => closest(word, dictionary.formsOf(word)) ?? word,
    );
  }

  return {
    scores,
    nameFor: shown => senses[0]?.theme.name ?? mostSeen(shown) ?? picture ?? '',
    termsFor: shown =>
      [...phrases.keys()]
        .filter(phrase => countFound(phrase, shown) > 0)
        .flatMap(phrase => phrase.split(' ')),
  };
}
