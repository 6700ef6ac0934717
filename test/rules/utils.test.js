import {chunked, including, toggled} from '../../utils/lists';
import {
  activityCount,
  counted,
  listed,
  span,
  uncapitalized,
} from '../../utils/phrases';

test('an item is in a list once, or not at all', () => {
  expect(including([1, 2], 1, true)).toEqual([2, 1]);
  expect(including([1, 2, 1], 1, false)).toEqual([2]);
  expect(toggled([1], 2)).toEqual([1, 2]);
  expect(toggled([1, 2], 2)).toEqual([1]);
});

test('the last row holds what is left over', () => {
  expect(chunked([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
  expect(chunked([], 2)).toEqual([]);
});

test('counts agree with their nouns', () => {
  expect(counted(0, 'day')).toBe('0 days');
  expect([1, 2].map(activityCount)).toEqual(['1 activity', '2 activities']);
});

test('names, ranges and labels read as part of a sentence', () => {
  expect(listed(['Mia'])).toBe('Mia');
  expect(listed(['Mia', 'Leo'], 'or')).toBe('Mia or Leo');
  expect(listed(['Mia', 'Leo', 'Sam'])).toBe('Mia, Leo and Sam');
  expect([span(3, 3), span(2, 4)]).toEqual(['3', '2–4']);
  expect(uncapitalized('A T-shirt')).toBe('a T-shirt');
});
