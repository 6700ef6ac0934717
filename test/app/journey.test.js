import {within} from '@testing-library/react-native';
import {
  cardOf,
  control,
  describeChild,
  heading,
  historyEntries,
  labeled,
  launch,
  openActivity,
  startingWith,
  tap,
  text,
  type,
} from './support/app';
import {FAMILY, GAME} from './support/family';

test('a parent adds a child, finds an activity, follows it, rates it, and finds it in History after a relaunch', async () => {
  const {relaunch} = await launch();
  expect(heading('Welcome to Playsprig')).toBeOnTheScreen();
  await describeChild('Zoë');
  await tap('Save');
  expect(control('Switch child: Zoë, 3')).toBeOnTheScreen();

  await openActivity(GAME);
  await tap('Start playing');
  expect(text(GAME.safety[0])).toBeOnTheScreen();
  await tap("We're ready");
  for (const step of GAME.steps) {
    expect(text(step)).toBeOnTheScreen();
    await tap(step === GAME.steps.at(-1) ? 'Finish' : 'Next step');
  }
  await type('Note', 'Asked for more');
  await tap('5 stars', 'Save');
  expect(text('Well played! Saved to History for Zoë')).toBeOnTheScreen();
  expect(control('Mark complete')).toBeOnTheScreen();

  const entries = [`${GAME.title}, 5 stars, Asked for more`];
  await tap('Back', 'History');
  expect(historyEntries()).toEqual(entries);
  expect(labeled('Day streak: 1')).toBeOnTheScreen();

  await relaunch();
  expect(text('Carry on playing')).not.toBeOnTheScreen();
  await tap('History');
  expect(historyEntries()).toEqual(entries);
});

test('a favorite and a game in progress are there after a relaunch', async () => {
  const {relaunch} = await launch(FAMILY);
  await openActivity(GAME);
  await tap('Pin to Favorites', 'Start playing', "We're ready", 'Next step');

  await relaunch();
  expect(
    within(labeled('Favorites')).getByLabelText(cardOf(GAME)),
  ).toBeOnTheScreen();
  await tap(startingWith('Carry on playing'));
  expect(text(GAME.steps[1])).toBeOnTheScreen();
});

test('after Skip, Mark complete asks for a child and then carries on', async () => {
  const {relaunch} = await launch();
  await tap('Skip');
  await relaunch();
  await openActivity(GAME);
  await tap('Mark complete', 'Add a child');
  await describeChild('Zoë');
  await tap('Save');

  expect(control('Zoë')).toBeChecked();
  await tap('Save', 'Back', 'History');
  expect(historyEntries()).toEqual([GAME.title]);
});
