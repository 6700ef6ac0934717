/** "1 day", "3 days". */
export const counted = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

export const activityCount = (count: number) =>
  counted(count, 'activity', 'activities');

/** "Mia", "Mia and Leo", "Mia, Leo and Sam". */
export const listed = (words: readonly string[], conjunction = 'and') =>
  words.length > 1
    ? `${words.slice(0, -1).join(', ')} ${conjunction} ${words[words.length - 1]}`
    : words.join('');

/** "3", "2–4". */
export const span = (from: number, to: number) =>
  from === to ? `${from}` : `${from}–${to}`;

/** For a label that moves into the middle of a sentence. */
export const uncapitalized = (text: string) =>
  text.charAt(0).toLowerCase() + text.slice(1);
