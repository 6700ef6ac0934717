import {fireEvent} from '@testing-library/react-native';
import {familyOf} from '../support/families';
import {
  cardOf,
  control,
  heading,
  labeled,
  launch,
  modalCount,
  openActivity,
  pressBack,
  settle,
  startingWith,
  tap,
  type,
  valueOf,
} from './support/app';
import {EDIT_ENTRY, everythingIn, FAMILY, GAME} from './support/family';

const QUESTION = 'Leave without saving?';

/** Each control opens something with this heading, and Back returns from it. */
async function expectBackToUndo(...visits) {
  for (const [name, title = name] of visits) {
    await tap(name);
    expect(heading(title)).toBeOnTheScreen();
    expect(await pressBack()).toBe(true);
    expect(heading(title)).not.toBeOnTheScreen();
    expect(control(name)).toBeOnTheScreen();
  }
}

describe("Android's Back closes one screen, sheet or dialog, and saves nothing", () => {
  let storage;

  beforeEach(async () => {
    ({storage} = await launch(FAMILY));
  });

  afterEach(async () => {
    expect(await everythingIn(storage)).toEqual(FAMILY);
  });

  test('from Explore', async () => {
    await expectBackToUndo(
      ['Filters'],
      ['Switch child: Ada, 3', "Who's playing?"],
      ['Random activity'],
      [startingWith('Fill the time')],
      [startingWith(`${GAME.category}.`), GAME.category],
    );
  });

  test('from an activity', async () => {
    await type('Search activities', GAME.title);
    await expectBackToUndo([cardOf(GAME), GAME.title]);
    await tap(cardOf(GAME));
    await expectBackToUndo(
      ['Mark complete'],
      ['Start playing', 'Before you start'],
    );
    await tap('Start playing');
    await expectBackToUndo(['Safety reminders']);
  });

  test('from History', async () => {
    await tap('History');
    await expectBackToUndo(
      ['Switch child: Ada, 3', 'Whose history?'],
      [EDIT_ENTRY, 'Edit entry'],
      ['Log play'],
    );
    await tap('Log play');
    await expectBackToUndo([cardOf(GAME), 'Mark complete']);
  });

  test('from Children', async () => {
    await tap('Children');
    await expectBackToUndo(['Add a child', 'Add Child'], [/^Ada/]);
    await tap(/^Ada/);
    await expectBackToUndo(['Edit profile'], ['Delete profile', 'Delete Ada?']);
  });

  test('from Settings', async () => {
    await tap('Settings');
    await expectBackToUndo(
      [/^My cupboard/],
      [/^About/],
      ['Delete all my data', 'Delete all your data?'],
    );
  });
});

test('Back leads from any tab to Explore, and from there out of the app', async () => {
  await launch(FAMILY);
  for (const tab of ['History', 'Children', 'Settings']) {
    await tap(tab);
    expect(await pressBack()).toBe(true);
    expect(control('Explore')).toBeSelected();
  }
  expect(await pressBack()).toBe(false);
});

test('Back returns neither to a finished welcome nor to deleted data', async () => {
  await launch();
  await tap('Skip');
  expect(await pressBack()).toBe(false);

  await tap('Settings', 'Delete all my data', 'Delete everything');
  expect(await pressBack()).toBe(false);
  expect(heading('Welcome to Playsprig')).toBeOnTheScreen();
});

test('Back turns down the offer to add a child', async () => {
  await launch(familyOf());
  await openActivity(GAME);
  await expectBackToUndo(['Mark complete', 'Who played?']);
});

test('Back returns from the cupboard to the filters as they were, and then drops them', async () => {
  await launch(FAMILY);
  await tap('Filters', 'Outdoor', 'Set up my cupboard');
  expect(heading('My cupboard')).toBeOnTheScreen();
  await pressBack();
  expect(control('Outdoor')).toBeChecked();

  await pressBack();
  await tap('Filters');
  expect(control('Outdoor')).not.toBeChecked();
});

test.each([
  ['Name or nickname', ['Children', 'Add a child']],
  ['Note', ['History', EDIT_ENTRY]],
])('Back asks before it loses a typed %s', async (field, way) => {
  const {storage} = await launch(FAMILY);
  await tap(...way);
  await type(field, 'Half a thought');
  await pressBack();
  expect(heading(QUESTION)).toBeOnTheScreen();

  await pressBack();
  expect(heading(QUESTION)).not.toBeOnTheScreen();
  expect(valueOf(field)).toBe('Half a thought');

  await pressBack();
  await tap('Discard');
  expect(modalCount()).toBe(0);
  expect(labeled(field)).not.toBeOnTheScreen();
  expect(await everythingIn(storage)).toEqual(FAMILY);
});

// Asked to dismiss two at once, iOS can leave the lower one over the app.
test('after Discard, the question goes before the sheet does', async () => {
  await launch(FAMILY);
  await tap('History', EDIT_ENTRY);
  await type('Note', 'Half a thought');
  await pressBack();
  expect(modalCount()).toBe(2);

  await settle(() => fireEvent.press(control('Discard')), 0);
  expect(modalCount()).toBe(1);
});
