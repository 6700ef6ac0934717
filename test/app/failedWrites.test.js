import {materials} from '../support/families';
import {
  control,
  heading,
  historyEntries,
  labeled,
  launch,
  openActivity,
  SAVE_FAILED,
  startingWith,
  tap,
  text,
} from './support/app';
import {
  ADA,
  BEN,
  EDIT_ENTRY,
  ENTRY,
  ENTRY_LABEL,
  everythingIn,
  FAMILY,
  GAME,
} from './support/family';

/** The parent is told, and nothing that is stored changes. */
async function tapAndFail(storage, name) {
  const before = await everythingIn(storage);
  expect(text(SAVE_FAILED)).not.toBeOnTheScreen();
  storage.failNextWrite();
  await tap(name);
  expect(text(SAVE_FAILED)).toBeOnTheScreen();
  expect(await everythingIn(storage)).toEqual(before);
}

describe('a tap that cannot be saved says so, changes nothing, and works at the next try', () => {
  const toGame = () => openActivity(GAME);

  test.each([
    ['ticking a supply', toGame, startingWith(GAME.supplies[0].label)],
    ['ticking a step', toGame, startingWith('Step 1,')],
    ['choosing a theme', () => tap('Settings'), 'Dark'],
    [
      'stocking the cupboard',
      () => tap('Settings', startingWith('My cupboard')),
      materials[0].label,
    ],
  ])('%s', async (_action, goThere, name) => {
    const {storage} = await launch(FAMILY);
    await goThere();
    await tapAndFail(storage, name);
    expect(control(name)).not.toBeChecked();

    await tap(name);
    expect(control(name)).toBeChecked();
    expect(text(SAVE_FAILED)).not.toBeOnTheScreen();
  });

  test.each([
    ['Pin to Favorites', 'Unpin from Favorites'],
    ['Not for us', 'Suggest it again'],
  ])('%s', async (name, opposite) => {
    const {storage} = await launch(FAMILY);
    await toGame();
    await tapAndFail(storage, name);
    await tap(name);
    expect(control(opposite)).toBeOnTheScreen();
  });

  test('restoring an activity from "Not for us"', async () => {
    const dismissals = [{childId: ADA.id, activityId: GAME.id}];
    const {storage} = await launch({...FAMILY, dismissals});
    await tap('Children', startingWith('Ada'));
    await tapAndFail(storage, `Restore ${GAME.title}`);
    await tap(`Restore ${GAME.title}`);
    expect(await storage.load('dismissals')).toEqual([]);
  });

  test('switching child', async () => {
    const {storage} = await launch(FAMILY);
    await tap('Switch child: Ada, 3');
    await tapAndFail(storage, 'Benedict, Age 4');
    expect(control('Ada, Age 3')).toBeChecked();

    await tap('Benedict, Age 4');
    expect(control('Switch child: Benedict, 4')).toBeOnTheScreen();
  });

  test('choosing to play together', async () => {
    const {storage} = await launch(FAMILY);
    await tap('Switch child: Ada, 3', 'Together', 'Benedict, Age 4');
    await tapAndFail(storage, 'Done');
    await tap('Done');
    expect(control(/Together, Ada and Benedict$/)).toBeOnTheScreen();
  });

  test('deleting an entry, and then Undo', async () => {
    const {storage} = await launch(FAMILY);
    await tap('History', EDIT_ENTRY);
    await tapAndFail(storage, 'Delete');
    expect(historyEntries()).toEqual([ENTRY_LABEL]);

    await tap(EDIT_ENTRY, 'Delete');
    await tapAndFail(storage, 'Undo');
    expect(historyEntries()).toEqual([]);

    await tap('Undo');
    expect(historyEntries()).toEqual([ENTRY_LABEL]);
    expect(await storage.load('history')).toEqual([ENTRY]);
  });

  test('deleting a child', async () => {
    const {storage} = await launch(FAMILY);
    await tap('Children', startingWith('Ada'), 'Delete profile');
    await tapAndFail(storage, 'Delete');

    await tap('Delete');
    expect(heading('Children')).toBeOnTheScreen();
    expect(labeled(/Ada/)).not.toBeOnTheScreen();
    expect(await everythingIn(storage)).toMatchObject({
      children: [BEN],
      history: [],
    });
  });

  test('deleting everything', async () => {
    const {storage} = await launch(FAMILY);
    await tap('Settings', 'Delete all my data');
    await tapAndFail(storage, 'Delete everything');

    await tap('Delete everything');
    expect(heading('Welcome to Playsprig')).toBeOnTheScreen();
    expect(await storage.keys()).toEqual([]);
  });
});

describe('a full phone does not stop play', () => {
  test('Skip still leads to Explore', async () => {
    const {storage} = await launch();
    await tapAndFail(storage, 'Skip');
    expect(heading('For You')).toBeOnTheScreen();
  });

  test('play mode still turns the page', async () => {
    const {storage} = await launch(FAMILY);
    await openActivity(GAME);
    await tap('Start playing', "We're ready");
    await tapAndFail(storage, 'Next step');
    expect(text(GAME.steps[1])).toBeOnTheScreen();
  });
});
