import {addDays, mondayOf, type Day} from '../utils/day';
import {range} from '../utils/lists';
import type {ChildHistory} from './history';

/** Days after today count toward nothing until they are due. */
export function streaksOf({byDay}: ChildHistory, today: Day) {
  const played = (day: Day) => day <= today && byDay.has(day);
  const runEnding = (last: Day) => {
    let length = 0;
    while (played(addDays(last, -length))) {
      length += 1;
    }
    return length;
  };

  let best = 0;
  byDay.forEach((_, day) => {
    if (!played(addDays(day, 1))) {
      best = Math.max(best, runEnding(day));
    }
  });
  return {
    current: runEnding(today) || runEnding(addDays(today, -1)),
    best,
    daysThisWeek: range(7).filter(weekday =>
      played(addDays(mondayOf(today), weekday)),
    ).length,
  };
}
