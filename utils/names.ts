import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {counted, listed} from './phrases';

const LONGEST = 12;

/** For headers and toasts, which can't scroll and must leave room for the page. */
export function shortName(name: string): string {
  const letters = [...splitGraphemes(name)];
  return letters.length > LONGEST
    ? `${letters
        .slice(0, LONGEST - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

/** "Mia", "Mia and Leo", "3 children". */
export const shortNames = (
  children: readonly {name: string}[],
  conjunction?: string,
) =>
  children.length > 2
    ? counted(children.length, 'child', 'children')
    : listed(
        children.map(({name}) => shortName(name)),
        conjunction,
      );
