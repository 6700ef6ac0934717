export const YOUNGEST_AGE = 1;
export const OLDEST_AGE = 7;

/** Below this age, a child can choke on small parts. */
export const SMALL_PARTS_AGE = 3;

export const MAX_CHILDREN = 50;

/** In UTF-16 units, as typed. */
export const MAX_SEARCH_LENGTH = 200;

/**
 * `characters` is counted as a person counts. `raw` is in UTF-16 units, and
 * leaves room for the longest emoji in every position.
 */
export type TextLimit = {characters: number; raw: number};

export const NAME_LIMIT: TextLimit = {characters: 30, raw: 1_000};
export const NOTE_LIMIT: TextLimit = {characters: 280, raw: 10_000};
