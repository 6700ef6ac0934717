import {OLDEST_AGE, YOUNGEST_AGE} from '../../config/limits';
import {firm, soft, type Condition} from './conditions';
import {listOf} from './vocabulary/list';
import {BOUNDS, NUMBER_WORDS, UNITS} from './vocabulary/quantities';

export type Quantities = {ages: number[]; times: Condition[]};

type Bound = keyof typeof BOUNDS;
type Unit = keyof typeof UNITS;

/** Hardly any game is shorter, so "2 minutes" is read as this. */
const FEWEST_MINUTES = 5;

const clampAge = (years: number) =>
  Math.min(Math.max(Math.floor(years), YOUNGEST_AGE), OLDEST_AGE);

/** The youngest must be in range. It is better if the oldest is too, or has a part. */
export function forAges(years: readonly number[]): Condition {
  const youngest = clampAge(Math.min(...years));
  const oldest = clampAge(Math.max(...years));
  const label =
    youngest === oldest ? `age ${youngest}` : `ages ${youngest}–${oldest}`;
  return firm(label, ({ageMin, ageMax, olderChild}) => {
    if (youngest < ageMin || youngest > ageMax) {
      return 0;
    }
    return oldest <= ageMax || (olderChild ? 0.5 : 0.1);
  });
}

/** Without a bound, the activities that best fill the time come first. */
export function forMinutes(asked: number, bound?: Bound): Condition {
  const minutes = Math.max(Math.round(asked), FEWEST_MINUTES);
  if (bound === 'over') {
    return soft(
      `${minutes} min or more`,
      ({durationMin}) => durationMin >= minutes,
    );
  }
  return soft(
    `up to ${minutes} min`,
    ({durationMin}) =>
      durationMin <= minutes && (bound ? 1 : durationMin / minutes),
  );
}

const anyOf = (table: Record<string, string>) =>
  Object.values(table).flatMap(listOf).join('|');

const keyOf = <Key extends string>(table: Record<Key, string>, said = '') =>
  (Object.keys(table) as Key[]).find(key => listOf(table[key]).includes(said));

const NUMBER = `(?:\\d{1,3}|${Object.keys(NUMBER_WORDS).join('|')})\\b`;
const AMOUNT = `(?:(?:twenty|thirty|forty) )?${NUMBER}(?: and a half)?`;
const UNIT = `(?:${anyOf(UNITS)}|m)`;
const AMOUNTS = new RegExp(AMOUNT, 'g');
const QUANTITY = new RegExp(
  `\\b(?:(${anyOf(BOUNDS)}) )?(?:(age[ds]?|for|is|my|hes|shes) )?` +
    `(${AMOUNT}(?: (?:(?:and|to|or) (?:a )?)?${AMOUNT})*)` +
    `(?: (${UNIT})\\b(?: olds?\\b)?)?`,
  'g',
);
const JOINED_UNIT = new RegExp(`(\\d)(${UNIT})(?:olds?)?\\b`, 'g');

/** Spells out what splitting into words would lose or leave joined: "2.5", "4yo". */
export const spaceNumbers = (folded: string) =>
  /\d/.test(folded)
    ? folded
        .replace(/(\d)(?:\.5| ?1[/⁄]2)(?!\d)/g, '$1 and a half ')
        .replace(/\b1[/⁄]2\b/g, 'half')
        .replace(JOINED_UNIT, '$1 $2')
        .replace(/\b(\d)s\b/g, '$1')
        .replace(/\b(age[ds]?|under)(\d)/g, '$1 $2')
    : folded;

/** "Forty five" and "two and a half" are both sums of their words. */
const valueOf = (amount: string) =>
  amount
    .split(' ')
    .map(word => (word === 'half' ? 0.5 : (NUMBER_WORDS[word] ?? Number(word))))
    .reduce((sum, value) => sum + (value || 0), 0);

const isNumber = (word: string) =>
  typeof NUMBER_WORDS[word] === 'number' || /^\d+$/.test(word);

/** People round minutes to fives, so "18m" is an age and "20m" a time. */
function unitOf(said: string, amount: number): Unit {
  const isMonths = amount >= 12 && amount % 5 !== 0;
  return keyOf(UNITS, said) ?? (isMonths ? 'months' : 'minutes');
}

/** Takes the ages and times that are given in numbers out of a query's words. */
export function takeQuantities(words: readonly string[]) {
  const ages: number[] = [];
  const times: Condition[] = [];
  const text = words.join(' ');

  function take(
    whole: string,
    boundSaid: string | undefined,
    lead: string | undefined,
    list: string,
    unitSaid: string | undefined,
  ) {
    const amounts = (list.match(AMOUNTS) ?? []).map(valueOf);
    const most = Math.max(...amounts);
    const bound = keyOf(BOUNDS, boundSaid);
    // A bare number is an age in "age 3" and "crafts for 3", not in "3 little pigs".
    const isAge =
      lead?.startsWith('age') ||
      (most <= OLDEST_AGE &&
        (bound || whole === text || (lead && text.endsWith(whole))));
    const unit = unitSaid ? unitOf(unitSaid, most) : isAge && 'years';
    if (!unit) {
      return whole;
    }
    if (unit === 'minutes' || unit === 'hours') {
      times.push(forMinutes(unit === 'hours' ? most * 60 : most, bound));
    } else {
      const less = bound === 'under' ? 1 : 0;
      ages.push(...amounts.map(n => (n - less) / (unit === 'months' ? 12 : 1)));
    }
    return '';
  }

  const rest = words.some(isNumber)
    ? text.replace(QUANTITY, take).split(' ').filter(Boolean)
    : words;
  return {quantities: {ages, times}, rest};
}
