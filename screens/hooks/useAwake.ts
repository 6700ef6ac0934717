import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useServices} from '../Contexts/ServicesContext';

/** Keeps the display on, but only while the calling screen shows. */
export function useAwake(wanted: boolean) {
  const {keepAwake} = useServices();
  useFocusEffect(
    useCallback(() => {
      if (wanted) {
        keepAwake.hold();
        return () => keepAwake.release();
      }
    }, [keepAwake, wanted]),
  );
}
