import emojiData from 'unicode-emoji-json/data-by-emoji.json';
import {CATEGORIES} from '../../../config/categories';
import {OLDEST_AGE} from '../../../config/limits';
import type {Activity} from '../../../rules/activity';
import {backwardRanges} from '../../../services/catalogueFields';
import {type Fault, fault} from '../problem';

const CAPS_BY_AGE: Record<number, {minutes: number; steps: number}> = {
  1: {minutes: 15, steps: 4},
  2: {minutes: 20, steps: 5},
  3: {minutes: 30, steps: 5},
  4: {minutes: 40, steps: 6},
  5: {minutes: 45, steps: 7},
  6: {minutes: 60, steps: 7},
  7: {minutes: 60, steps: 7},
};
const QUICK = {minutes: 10, setup: 2};
const NEWEST_EMOJI = 11;

/** Keyboards differ on whether they add the "draw in color" selector. */
const bareEmoji = (emoji: string) => emoji.replaceAll('\ufe0f', '');

const EMOJI_VERSIONS = new Map(
  Object.entries(emojiData).map(([emoji, data]) => [
    bareEmoji(emoji),
    Number(data.emoji_version),
  ]),
);

function* countFaults(activity: Activity): Iterable<Fault> {
  const ranges = [
    ['skills', 2, 3],
    ['benefits', 2, 3],
    ['steps', 3, CAPS_BY_AGE[activity.ageMin].steps],
    ['say', 2, 3],
    ['keywords', 3, 7],
    ['moments', 0, Infinity],
  ] as const;
  for (const [field, least, most] of ranges) {
    const {length} = activity[field];
    if (length < least || length > most) {
      yield fault(
        field,
        `The list has ${length}.`,
        `Give ${least} to ${most}.`,
      );
    }
    if (new Set(activity[field]).size < length) {
      yield fault(field, 'The list repeats itself.', 'Give each one once.');
    }
  }
}

function* peopleFaults(activity: Activity): Iterable<Fault> {
  const {ageMax, playersMin, adult, olderChild} = activity;
  for (const [bottom, top] of backwardRanges(activity)) {
    yield fault(top, `It is below ${bottom}.`, 'Swap them.');
  }
  if (playersMin === 1 && adult !== 'nearby') {
    yield fault(
      'playersMin',
      '1 means that the child can play alone.',
      'Count the adult too, or write "adult: nearby".',
    );
  }
  if (olderChild && ageMax === OLDEST_AGE) {
    yield fault(
      'olderChild',
      `No child in the app is older than ${OLDEST_AGE}.`,
      'Write null.',
    );
  }
}

function* timeFaults({
  ageMin,
  durationMin,
  setupMin,
  long,
}: Activity): Iterable<Fault> {
  const cap = CAPS_BY_AGE[ageMin].minutes;
  if (durationMin > cap && !long) {
    yield fault(
      'durationMin',
      `${durationMin} minutes is past the cap of ${cap} for age ${ageMin}.`,
      'Shorten it, or mark a true outing or project with "long".',
    );
  }
  if (durationMin <= cap && long) {
    yield fault(
      'long',
      `${durationMin} minutes is within the cap of ${cap}.`,
      'Remove "long".',
    );
  }
  if (durationMin <= QUICK.minutes && setupMin > QUICK.setup) {
    yield fault(
      'setupMin',
      'That is too much setup for a quick activity.',
      `Simplify it to ${QUICK.setup} minutes or less.`,
    );
  }
}

function* labelFaults({emoji, category, skills}: Activity): Iterable<Fault> {
  const version = EMOJI_VERSIONS.get(bareEmoji(emoji));
  if (version === undefined) {
    yield fault(
      'emoji',
      `"${emoji}" is not a single emoji.`,
      'Give one, with no skin tone.',
    );
  } else if (version > NEWEST_EMOJI) {
    yield fault(
      'emoji',
      `${emoji} is from Emoji ${version}, which older phones cannot draw.`,
      `Choose one from Emoji ${NEWEST_EMOJI} or earlier.`,
    );
  }
  const own = CATEGORIES[category].skills;
  if (!own.includes(skills[0])) {
    yield fault(
      'skills',
      `The first skill is not from ${category}.`,
      `Start with one of: ${own.join(', ')}.`,
    );
  }
}

export const factFaults = (activity: Activity): Fault[] =>
  [countFaults, peopleFaults, timeFaults, labelFaults].flatMap(check => [
    ...check(activity),
  ]);
