import type {KeepAwake} from '../services/types';

let lock: Promise<WakeLockSentinel | null> = Promise.resolve(null);

export const browserKeepAwake: KeepAwake = {
  hold() {
    // A browser refuses the lock to a hidden tab, or on a low battery.
    lock = navigator.wakeLock.request('screen').catch(() => null);
  },
  release() {
    lock.then(held => held?.release());
  },
};
