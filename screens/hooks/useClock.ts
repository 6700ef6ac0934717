import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** The time, read afresh at each tick and on resume, so a spell in the background loses none. */
export function useClock(everyMs: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const read = () => setNow(Date.now());
    const ticks = setInterval(read, everyMs);
    const resume = AppState.addEventListener('change', read);
    return () => {
      clearInterval(ticks);
      resume.remove();
    };
  }, [everyMs]);

  return now;
}
