import {createContext, useContext} from 'react';
import {LIGHT} from '../config/theme';

export const ThemeContext = createContext(LIGHT);

export const useTheme = () => useContext(ThemeContext);

/** The ground and shadow of anything that sits on the page as a card. */
export function useCardSurface() {
  const {card, cardShadow} = useTheme();
  return {backgroundColor: card, boxShadow: cardShadow};
}
