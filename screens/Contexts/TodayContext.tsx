import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {AppState} from 'react-native';
import {dayOf, type Day} from '../../utils/day';
import {requiredContext} from './requiredContext';

const [TodayContext, useToday] = requiredContext<Day>('Today');

export {useToday};

/** Moves on at midnight, and on resume because timers don't run in the background. */
export function TodayProvider({children}: PropsWithChildren) {
  const [today, setToday] = useState(() => dayOf(new Date()));

  useEffect(() => {
    let midnight: ReturnType<typeof setTimeout>;
    const refresh = () => {
      setToday(dayOf(new Date()));
      clearTimeout(midnight);
      midnight = setTimeout(refresh, startOfTomorrow().getTime() - Date.now());
    };
    refresh();
    const resume = AppState.addEventListener('change', refresh);
    return () => {
      clearTimeout(midnight);
      resume.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}
