import {fireEvent} from '@testing-library/react-native';
import {
  control,
  describeChild,
  heading,
  historyEntries,
  labeled,
  launch,
  modalCount,
  openActivity,
  picked,
  SAVE_FAILED,
  settle,
  startingWith,
  tap,
  text,
  type,
  valueOf,
} from './support/app';
import {ADA, BEN, EDIT_ENTRY, ENTRY, FAMILY, GAME} from './support/family';

const ZOE = {name: 'Zoë', birthMonth: 5, birthYear: 2022};

describe('a form that cannot be saved says so, keeps what was entered, and saves it at the next try', () => {
  test.each([
    ['the first child', {}, [], [ZOE]],
    ['another child', FAMILY, ['Children', 'Add a child'], [ADA, BEN, ZOE]],
    [
      'a changed profile',
      FAMILY,
      ['Children', startingWith('Ada'), 'Edit profile'],
      [{...ADA, ...ZOE}, BEN],
    ],
  ])('%s', async (_form, records, way, children) => {
    const {storage} = await launch(records);
    await tap(...way);
    await describeChild('Zoë', 'May', '2022');
    storage.failNextWrite();
    await tap('Save');

    expect(text(SAVE_FAILED)).toBeOnTheScreen();
    expect(valueOf('Name or nickname')).toBe('Zoë');
    expect(picked('Birth month')).toBe('May');
    expect(picked('Birth year')).toBe('2022');
    expect(await storage.load('children')).toEqual(records.children ?? null);

    await tap('Save');
    expect(labeled('Name or nickname')).not.toBeOnTheScreen();
    expect(await storage.load('children')).toMatchObject(children);
  });

  test('a completion for several children', async () => {
    const {storage} = await launch({...FAMILY, history: []});
    await openActivity(GAME);
    await tap('Mark complete', 'Benedict', '3 stars', 'Yesterday');
    await type('Note', 'Took turns');
    storage.failNextWrite();
    await tap('Save');

    expect(text(SAVE_FAILED)).toBeOnTheScreen();
    expect(valueOf('Note')).toBe('Took turns');
    for (const answer of ['Ada', 'Benedict', '3 stars', 'Yesterday']) {
      expect(control(answer)).toBeChecked();
    }
    expect(await storage.load('history')).toEqual([]);

    await tap('Save');
    expect(text(/Saved to History for Ada and Benedict/)).toBeOnTheScreen();
    expect(await storage.load('history')).toMatchObject(
      [ADA, BEN].map(({id}) => ({
        childId: id,
        completedAt: expect.stringMatching(/^2027-06-15T/),
        rating: 3,
        note: 'Took turns',
      })),
    );
  });

  test('a changed entry', async () => {
    const {storage} = await launch(FAMILY);
    await tap('History', EDIT_ENTRY, '2 stars');
    await type('Note', 'Tired today');
    storage.failNextWrite();
    await tap('Save');

    expect(text(SAVE_FAILED)).toBeOnTheScreen();
    expect(valueOf('Note')).toBe('Tired today');
    expect(control('2 stars')).toBeChecked();
    expect(await storage.load('history')).toEqual([ENTRY]);

    await tap('Save');
    expect(historyEntries()).toEqual([`${GAME.title}, 2 stars, Tired today`]);
  });
});

describe('Save tapped again', () => {
  /** Twice at once, again while the write is under way, and again as the form closes. */
  async function keepTappingSave(storage) {
    const {save} = storage;
    let finishWriting;
    const slowDisk = new Promise(resolve => (finishWriting = resolve));
    storage.save = (...args) => slowDisk.then(() => save(...args));

    const button = control('Save');
    await settle(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await tap('Save');
    await settle(finishWriting, 0);
    await settle(() => labeled('Save') && fireEvent.press(button));
  }

  test('adds one child', async () => {
    const {storage} = await launch(FAMILY);
    await tap('Children', 'Add a child');
    await describeChild('Zoë', 'May', '2022');
    await keepTappingSave(storage);

    expect(heading('Children')).toBeOnTheScreen();
    expect(await storage.load('children')).toMatchObject([ADA, BEN, ZOE]);
  });

  test('makes one entry for each child', async () => {
    const {storage} = await launch({...FAMILY, history: []});
    await openActivity(GAME);
    await tap('Mark complete', 'Benedict');
    await keepTappingSave(storage);

    expect(modalCount()).toBe(0);
    expect(await storage.load('history')).toMatchObject([
      {childId: ADA.id},
      {childId: BEN.id},
    ]);
  });
});
