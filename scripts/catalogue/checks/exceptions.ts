import {groupBy} from '../../../utils/lists';
import {type Draft, materialIdsOf} from '../draft';
import type {Lists} from '../lists';
import {fold, phrases} from '../phrases';
import {type Fault, fault, itemOf} from '../problem';
import {namesAnyOf, type WordFault} from '../scan';

const bare = (text: string) => fold(text).replace(/\W+/g, ' ');

/** "candle" covers "candles", and "sofa" covers "jump on the sofa". */
const covers = (exception: {word: string}, {word}: WordFault) =>
  phrases(bare(exception.word)).occurIn(bare(word));

/** One refusal for a word, however many fields repeat it. */
function mergeFields(faults: Fault[]): Fault[] {
  const groups = groupBy(faults, ({what, cure}) => what + cure);
  return Array.from(groups.values(), same => {
    const fields = new Set(same.map(({field}) => field));
    return fault([...fields].join(', '), same[0].what, same[0].cure);
  });
}

/** Drops the false hits that the activity lists, and refuses idle exceptions. */
export function* applyExceptions(
  {activity, written: {exceptions}}: Draft,
  lists: Lists,
  faults: WordFault[],
): Iterable<Fault> {
  const supplied = materialIdsOf(activity.supplies);
  const canExcuse = ({excusable, word}: WordFault) =>
    excusable && !namesAnyOf(word, supplied, lists);
  const isExcused = (found: WordFault) =>
    canExcuse(found) && exceptions.some(exception => covers(exception, found));
  const withHint = (found: WordFault) =>
    canExcuse(found)
      ? {
          ...found,
          cure: `${found.cure} If it is a false hit, add an exception.`,
        }
      : found;

  yield* mergeFields(faults.filter(found => !isExcused(found)).map(withHint));

  for (const [index, exception] of exceptions.entries()) {
    const field = itemOf('exceptions', index);
    const covered = faults.filter(found => covers(exception, found));
    if (covered.length === 0) {
      yield fault(
        field,
        `"${exception.word}" trips no rule here.`,
        'Remove this stale exception.',
      );
    } else if (!covered.some(canExcuse)) {
      yield fault(
        field,
        `"${exception.word}" is a real supply or plainly banned, and cannot be excused.`,
        'Remove this exception, and change the activity.',
      );
    }
  }
}
