import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';

/**
 * A value that travels from 0 to 1 once, when the component appears. Under
 * reduced motion, Reanimated takes it straight there.
 */
export function useEntrance(travel: () => number) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(travel()), [progress, travel]);
  return progress;
}
