import {useColorScheme} from 'react-native';
import {CATEGORIES} from '../../config/categories';
import {activityWhere, familyOf} from '../support/families';
import {launch, openActivity, statusBarStyle, tap} from './support/app';
import {FAMILY, GAME} from './support/family';

test('the status bar suits the header of the screen in front', async () => {
  await launch(FAMILY);
  expect(statusBarStyle()).toBe('light');
  await openActivity(
    activityWhere(({category}) => CATEGORIES[category].hue === 'amber'),
  );
  expect(statusBarStyle()).toBe('dark');
  await tap('Back');
  expect(statusBarStyle()).toBe('light');
});

test.each([
  ['dark', 'light', 'light'],
  ['light', 'dark', 'dark'],
  ['system', 'dark', 'light'],
  ['system', 'light', 'dark'],
])(
  'in play mode, with the %s theme on a %s phone, the status bar is %s',
  async (theme, system, style) => {
    useColorScheme.mockReturnValue(system);
    await launch(familyOf({settings: {theme}}));
    await openActivity(GAME);
    await tap('Start playing');
    expect(statusBarStyle()).toBe(style);
  },
);

test("the chosen theme reaches the system's pickers and keyboard, at once and at each launch", async () => {
  const applyTheme = jest.fn();
  const {relaunch} = await launch(FAMILY, {applyTheme});
  await tap('Settings', 'Dark');
  await relaunch();
  await tap('Settings', 'Delete all my data', 'Delete everything');
  expect(applyTheme.mock.calls.flat()).toEqual([
    'system',
    'dark',
    'dark',
    'system',
  ]);
});
