import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {Voice} from '../../services/types';
import {useServices} from '../Contexts/ServicesContext';

/**
 * Speaks `text` whenever it changes, once switched on. `null` when the phone
 * has no offline voice. Give it catalogue text only.
 */
export function useReadAloud(text: string | null, on: boolean) {
  const {speech} = useServices();
  const [voice, setVoice] = useState<Voice | null>(null);

  useEffect(() => {
    speech.findOfflineVoice().then(setVoice);
  }, [speech]);

  useEffect(() => {
    if (voice && on && text) {
      voice.speak(text);
      const leaving = AppState.addEventListener(
        'change',
        state => state !== 'active' && voice.stop(),
      );
      return () => {
        leaving.remove();
        voice.stop();
      };
    }
  }, [voice, on, text]);

  return voice && text ? {repeat: () => voice.speak(text)} : null;
}
