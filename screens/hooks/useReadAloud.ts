import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {Voice} from '../../services/types';
import {useServices} from '../Contexts/ServicesContext';

/**
 * Speaks `text` whenever it changes, once switched on. `null` when the phone
 * has no offline voice. Give it catalogue text only.
 */
export function useReadAloud(text: string | null) {
  const {speech} = useServices();
  const [voice, setVoice] = useState<Voice | null>(null);
  const [on, setOn] = useState(false);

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

  return voice && text
    ? {on, toggle: () => setOn(!on), repeat: () => voice.speak(text)}
    : null;
}
