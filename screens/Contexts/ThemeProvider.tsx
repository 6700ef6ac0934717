import {useLayoutEffect, type PropsWithChildren} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {ThemeContext} from '../../components/useTheme';
import {DARK, LIGHT} from '../../config/theme';
import {useThemeChoice} from './FamilyContext';
import {useServices} from './ServicesContext';

export function ThemeProvider({children}: PropsWithChildren) {
  const {applyTheme} = useServices();
  const choice = useThemeChoice();
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';

  useLayoutEffect(() => {
    applyTheme(choice);
  }, [applyTheme, choice]);

  return (
    <ThemeContext value={dark ? DARK : LIGHT}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
