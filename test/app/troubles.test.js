import {createFileStorage} from '../../services/device/fileStorage';
import {cutShort, diskWith} from '../storage/phone';
import {entryOf} from '../support/families';
import {
  heading,
  historyEntries,
  labeled,
  launch,
  logged,
  openActivity,
  SAVE_FAILED,
  takeErrors,
  tap,
  text,
} from './support/app';
import {
  ADA,
  EDIT_ENTRY,
  ENTRY,
  ENTRY_LABEL,
  everythingIn,
  FAMILY,
  GAME,
} from './support/family';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../storage/fakeFileSystem'),
);

const RESTORED = 'We went back to a good copy';
const UNREADABLE = "Some records didn't open";
const DAMAGED = 'Some records are damaged';

const launchOnFiles = () => launch({}, {storage: createFileStorage()});

/** Finds the game and reads it, is told that it cannot be recorded, and returns to Explore. */
async function playWithoutSaving() {
  await openActivity(GAME);
  expect(text(GAME.steps[0])).toBeOnTheScreen();
  await tap('Mark complete', 'Save');
  expect(text(SAVE_FAILED)).toBeOnTheScreen();
  await tap('Close', 'Back', 'Clear search');
}

test.each(['iOS', 'Android'])(
  'on %s, a history file cut short gives way to the last good copy, is kept, and the parent is told',
  async platform => {
    const newest = {history: [ENTRY, entryOf(ADA, GAME)]};
    const disk = await diskWith(platform, FAMILY, newest);
    const remains = cutShort(disk, 'history.json');
    const {relaunch} = await launchOnFiles();
    expect(heading(RESTORED)).toBeOnTheScreen();
    expect(text(/your history was damaged/)).toBeOnTheScreen();

    await openActivity(GAME);
    await tap('Mark complete', 'Save', 'Back', 'History', 'Got it');
    expect(heading(RESTORED)).not.toBeOnTheScreen();

    await relaunch();
    await tap('History');
    expect(heading(RESTORED)).not.toBeOnTheScreen();
    expect(historyEntries()).toEqual([GAME.title, ENTRY_LABEL]);
    expect(Object.values(disk.contents())).toContain(remains);
  },
);

test('a file that will not open is left alone, and Try again brings it back once it does', async () => {
  const disk = await diskWith('iOS', FAMILY);
  const before = disk.contents();
  disk.locked.add('history.json');
  await launchOnFiles();
  await playWithoutSaving();
  await tap('History', 'Try again');
  expect(heading(UNREADABLE)).toBeOnTheScreen();
  expect(disk.contents()).toEqual(before);

  disk.locked.clear();
  await tap('Try again');
  expect(heading(UNREADABLE)).not.toBeOnTheScreen();
  expect(historyEntries()).toEqual([ENTRY_LABEL]);
});

test('a phone on which nothing opens is not taken for a new one', async () => {
  const disk = await diskWith('Android', FAMILY);
  disk.faultAt = () => 'fail';
  await launchOnFiles();
  expect(heading(UNREADABLE)).toBeOnTheScreen();
  expect(heading('For You')).toBeOnTheScreen();

  disk.restart();
  await tap('Try again');
  expect(labeled('Switch child: Ada, 3')).toBeOnTheScreen();
});

test('a damaged file with no good copy is kept, and Start fresh lets saving work again', async () => {
  const disk = await diskWith('Android', FAMILY);
  const remains = cutShort(disk, 'history.json');
  await launchOnFiles();
  await playWithoutSaving();
  expect(heading(DAMAGED)).toBeOnTheScreen();
  expect(logged()).toBe('[Playsprig] Stored history: damaged.');

  await tap('Start fresh');
  expect(heading(DAMAGED)).not.toBeOnTheScreen();
  await openActivity(GAME);
  await tap('Mark complete', 'Save', 'Back', 'History');
  expect(historyEntries()).toEqual([GAME.title]);
  expect(Object.values(disk.contents())).toContain(remains);
});

test('records from a newer version are left untouched, and activities can still be played', async () => {
  const newer = {...FAMILY, settings: {...FAMILY.settings, schemaVersion: 99}};
  const {storage} = await launch(newer);
  expect(heading('Please update Playsprig')).toBeOnTheScreen();

  await openActivity(GAME);
  await tap('Pin to Favorites');
  expect(text(SAVE_FAILED)).toBeOnTheScreen();
  await tap('Start playing', "We're ready", 'Next step');
  expect(text(GAME.steps[1])).toBeOnTheScreen();
  expect(await everythingIn(storage)).toEqual(newer);
});

test('a render error shows a friendly screen with a way back, and touches no data', async () => {
  const fault = new Error('The picker broke.');
  const {storage} = await launch(FAMILY, {
    DatePicker() {
      throw fault;
    },
  });
  const save = jest.spyOn(storage, 'save');
  const remove = jest.spyOn(storage, 'remove');
  await tap('History', EDIT_ENTRY);
  expect(heading('Oops, we tripped')).toBeOnTheScreen();
  expect(text(/picker/)).not.toBeOnTheScreen();
  expect(takeErrors()).toEqual([expect.arrayContaining([fault])]);

  await tap('Back to the start');
  expect(heading('For You')).toBeOnTheScreen();
  await tap('History');
  expect(historyEntries()).toEqual([ENTRY_LABEL]);
  expect(save).not.toHaveBeenCalled();
  expect(remove).not.toHaveBeenCalled();
});
