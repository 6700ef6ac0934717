import {useState, useSyncExternalStore} from 'react';

function createSignal() {
  let count = 0;
  let listener = () => {};
  return {
    subscribe(listen: () => void) {
      listener = listen;
      return () => {};
    },
    read: () => count,
    raise() {
      count += 1;
      listener();
    },
  };
}

/**
 * Gives a function that has React draw its pending updates at once. Set from a
 * timer, they would wait for any deferred render, which a store's change interrupts.
 */
export function useRenderNow() {
  const [{subscribe, read, raise}] = useState(createSignal);
  useSyncExternalStore(subscribe, read);
  return raise;
}
