import {Appearance} from 'react-native';
import type {ThemeChoice} from '../../rules/records';

/** `useColorScheme` then reports the choice, and the phone's own only under "system". */
export function applyTheme(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
