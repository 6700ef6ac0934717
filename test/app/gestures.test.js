import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {control, launch, modalCount, settle, tap, wait} from './support/app';
import {FAMILY} from './support/family';

const layOut = (view, width, height) =>
  settle(() =>
    fireEvent(view, 'layout', {nativeEvent: {layout: {width, height}}}),
  );

beforeEach(async () => {
  await launch(FAMILY);
  await tap('Filters');
});

describe('a finger on the age slider', () => {
  const xOfAge = age => 22 + (age - 1) * 50;

  /** Lands on the first age, passes over the others, and ends this way. */
  async function touch(ages, ending) {
    await layOut(control('Youngest age'), 344, 64);
    const send = (event, age) =>
      settle(() =>
        fireEvent(control('Youngest age'), event, {
          nativeEvent: {locationX: xOfAge(age), pageX: xOfAge(age) + 20},
        }),
      );
    await send('responderGrant', ages[0]);
    for (const age of ages) {
      await send('responderMove', age);
    }
    await send(ending, ages.at(-1));
  }

  test.each([
    ['brings the nearer thumb with a tap', [3], 'responderRelease', 3],
    ['drags a thumb', [1, 3, 6], 'responderRelease', 6],
    ['changes nothing when it scrolls the sheet', [3], 'responderTerminate', 1],
  ])('%s', async (_outcome, ages, ending, now) => {
    await touch(ages, ending);
    expect(control('Youngest age')).toHaveAccessibilityValue({now});
  });
});

test.each([
  ['a short pull on its title leaves a sheet open', 32, 1],
  ['a swipe down on its title closes a sheet', 200, 0],
])('%s', async (_outcome, distance, modals) => {
  ScrollView.prototype.measure.mockImplementation(report =>
    report(0, 70, 390, 400, 0, 370),
  );
  const parts = screen.UNSAFE_getByType('Modal').findAll(() => true);
  const [window, sheet, scroller] = parts.filter(
    ({type, props}) => typeof type === 'string' && props.onLayout,
  );
  await layOut(window, 390, 844);
  await layOut(sheet, 390, 544);
  await layOut(scroller, 390, 400);
  await wait(1_000);

  const {handlers} = parts.find(({props}) => props.gesture).props.gesture;
  await settle(() => {
    for (let y = 8; y <= distance; y += 8) {
      handlers.onChange({absoluteX: 100, absoluteY: 310 + y, translationY: y});
    }
    handlers.onEnd();
  });
  expect(modalCount()).toBe(modals);
});
