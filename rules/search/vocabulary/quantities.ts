export const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
};

export const UNITS = {
  minutes: 'minutes, minute, mins, min',
  hours: 'hours, hour, hrs, hr, h',
  months: 'months, month, mnths, mths, mth, mos, mo, m o',
  years: 'years, year, yrs, yr, yos, yo, y o, y',
};

/** Words before an amount that make it a ceiling or a floor. */
export const BOUNDS = {
  under: 'under, less than, younger than',
  upTo: 'up to, within, no more than, at most, max',
  over: 'over, more than, longer than, older than, at least',
};

/** Stages of childhood. An activity must be safe at the first age given. */
export const STAGES: {ages: number[]; said: string}[] = [
  {
    ages: [1],
    said: `baby, babies, infant, newborn, crawler, new walker, young toddler,
      not walking`,
  },
  {ages: [2], said: 'toddler, tot, terrible twos'},
  {
    ages: [3, 4],
    said: `preschool, preschooler, prek, nursery, nursery school, daycare,
      threenager, early years, eyfs`,
  },
  {ages: [4, 5], said: 'reception, pre kindergarten'},
  {
    ages: [5],
    said: 'kindergarten, kindergartner, kindergartener, kindy, kinder',
  },
  {ages: [5, 6], said: 'year 1, year one, ks1'},
  {
    ages: [6, 7],
    said: `first grade, first grader, 1st grade, 1st grader, grade 1, year 2,
      year two, school age, school aged, big kid, older kid, older child,
      older children, elementary, primary school`,
  },
  {
    ages: [7],
    said: 'second grade, second grader, 2nd grade, 2nd grader, grade 2',
  },
];

/** Lengths of time that are said without a number. */
export const SPANS: {
  minutes: number;
  bound?: keyof typeof BOUNDS;
  said: string;
}[] = [
  {
    minutes: 5,
    bound: 'upTo',
    said: 'a minute, few minute, few min, couple of minute, couple minute',
  },
  {
    minutes: 10,
    bound: 'upTo',
    said: `quick, quickly, quickie, fast, short, brief, speedy, in a hurry,
      no time, not much time, time filler`,
  },
  {minutes: 15, said: 'quarter of an hour, quarter hour'},
  {minutes: 30, said: 'half an hour, half hour, half a hour'},
  {minutes: 60, said: 'hour, an hour'},
  {minutes: 90, said: 'hour and a half, an hour and a half'},
  {
    minutes: 60,
    bound: 'over',
    said: 'over an hour, more than an hour, at least an hour',
  },
  {
    minutes: 30,
    bound: 'over',
    said: `long, longer, long lasting, lasts a while, takes a while, for ages,
      takes ages`,
  },
  {
    minutes: 45,
    bound: 'over',
    said: `takes all day, all morning, all afternoon, whole day, whole morning,
      whole afternoon, few hour, couple of hour, big project`,
  },
];
