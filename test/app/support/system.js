/* global jest, expect, beforeEach, afterEach */
/** The phone around the app: its clock, its native modules and what it tells the app. */
import {act, cleanup, screen} from '@testing-library/react-native';
import {AppState, BackHandler, useColorScheme} from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import {setUpTests} from 'react-native-reanimated';
import {NOW} from '../../support/families';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first test of a file also compiles React Native, when the cache is cold.
jest.setTimeout(120_000);
setUpTests({fps: 5});

const backListeners = new Set();
const stateListeners = new Set();

const addingTo = listeners => (_event, listener) => {
  listeners.add(listener);
  return {remove: () => listeners.delete(listener)};
};

jest
  .spyOn(BackHandler, 'addEventListener')
  .mockImplementation(addingTo(backListeners));
AppState.addEventListener.mockImplementation(addingTo(stateListeners));

/** What the native screen in front asks of the status bar. */
export const statusBarStyle = () =>
  screen
    .UNSAFE_getAllByType('RNSScreen')
    .filter(({props}) => props.statusBarStyle)
    .at(-1).props.statusBarStyle;

const errors = jest.spyOn(console, 'error').mockImplementation();
const warnings = jest.spyOn(console, 'warn').mockImplementation();

const isOurs = ([line]) => String(line).startsWith('[Playsprig]');

/** What the app has written to the device's log. */
export const logged = () => warnings.mock.calls.filter(isOurs).join('\n');

/** Any console error that a test does not take fails it. */
export const takeErrors = () => errors.mock.calls.splice(0);

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  jest.clearAllMocks();
  useColorScheme.mockReturnValue('light');
});

afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
  expect(takeErrors()).toEqual([]);
  expect(warnings.mock.calls.filter(call => !isOurs(call))).toEqual([]);
});

const FRAME_MS = 20;

export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something, then lets its writes finish and any sheet close. */
export async function settle(action, ms = 250) {
  await act(async () => {
    // Not awaited: a handler's own promise may be waiting for the clock.
    action();
  });
  await wait(FRAME_MS);
  await wait(ms);
}

export const setAppState = state =>
  settle(() => [...stateListeners].forEach(listener => listener(state)));

/** No timer runs while the app is away. */
export async function leaveUntil(time) {
  await setAppState('background');
  jest.setSystemTime(new Date(time));
  await setAppState('active');
}

/** Returns whether the app dealt with it. If not, Android leaves the app. */
export const sendBack = () =>
  [...backListeners].reverse().some(listener => listener());
