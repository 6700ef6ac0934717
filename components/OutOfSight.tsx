import {useDeferredValue, type PropsWithChildren} from 'react';

/** Draws its children just after the rest of the screen, so that the screen opens sooner. */
export function OutOfSight({children}: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}
