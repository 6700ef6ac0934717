const ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

export const areSideBySide = (key: string, other: string) =>
  ROWS.some(row => row.includes(key + other) || row.includes(other + key));

/** As when a small hand lands on the keys: "asdk", "wert". */
export const isOnOneRow = (word: string) =>
  ROWS.some(row => [...word].every(key => row.includes(key)));
