import {useLayoutEffect, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';
import {Stack} from '../../components/Layout';
import {ThemeContext} from '../../components/useTheme';
import {DARK, LIGHT} from '../../config/theme';
import {useThemeChoice} from './FamilyContext';
import {useServices} from './ServicesContext';

export function ThemeProvider({children}: PropsWithChildren) {
  const {applyTheme} = useServices();
  const choice = useThemeChoice();
  const system = useColorScheme();
  const dark = (choice === 'system' ? system : choice) === 'dark';
  const theme = dark ? DARK : LIGHT;

  useLayoutEffect(() => {
    applyTheme(choice);
  }, [applyTheme, choice]);

  return (
    <ThemeContext value={theme}>
      <Stack fill style={{backgroundColor: theme.page}}>
        {children}
      </Stack>
    </ThemeContext>
  );
}
