import {useEffect, useState} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {SPACE} from '../config/scales';

/** How many columns of at least this width fit the page. Larger text gets wider ones. */
export function useColumns(leastWidth: number): number {
  const {width} = useSafeAreaFrame();
  const {left, right} = useSafeAreaInsets();
  const {fontScale} = useWindowDimensions();
  const room = width - left - right - SPACE.gutter * 2;
  return Math.max(1, Math.floor(room / (leastWidth * fontScale)));
}

export const useCardColumns = () => useColumns(340);

/** Whether the screen is tall enough for a big picture above the words. */
export const useRoomForArt = () => useSafeAreaFrame().height >= 700;

/** Whether the keyboard is up on a phone held sideways, leaving room for little but the field. */
export function useCrampedByKeyboard(): boolean {
  const {height} = useSafeAreaFrame();
  const [typing, setTyping] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setTyping(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return typing && height < 500;
}

/** Whether text is so large that pictures and niceties should give it their room. */
export const useLargeText = () => useWindowDimensions().fontScale >= 1.5;
