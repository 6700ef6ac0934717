import {within} from '@testing-library/react-native';
import {childAged, familyOf} from '../support/families';
import {
  control,
  heading,
  labeled,
  launch,
  leaveUntil,
  openActivity,
  tap,
  text,
  type,
  wait,
} from './support/app';
import {FAMILY, GAME} from './support/family';

// The clock starts at three in the afternoon on Wednesday, June 16.

const forYou = () =>
  within(labeled('For You'))
    .getAllByTestId('activity-card')
    .map(({props}) => props.accessibilityLabel);

describe('at midnight, with the app open', () => {
  test("the day's picks change, and not before", async () => {
    await launch(FAMILY);
    const picks = forYou();
    await leaveUntil('2027-06-16T23:59');
    expect(forYou()).toEqual(picks);

    await wait(60_000);
    expect(forYou()).not.toEqual(picks);
  });

  test('a child is a year older on the first of their birth month', async () => {
    await launch(familyOf({children: [childAged('Ada', 2, 11)]}));
    await leaveUntil('2027-06-30T23:59');
    expect(control('Switch child: Ada, 2')).toBeOnTheScreen();

    await wait(60_000);
    expect(control('Switch child: Ada, 3')).toBeOnTheScreen();
  });

  test('an open Complete sheet moves to the new day and keeps its note', async () => {
    const {storage} = await launch({...FAMILY, history: []});
    await leaveUntil('2027-06-16T23:59');
    await openActivity(GAME);
    await tap('Mark complete');
    await type('Note', 'Up late');
    expect(labeled('Date played')).toHaveTextContent('June 16');

    await wait(60_000);
    expect(labeled('Date played')).toHaveTextContent('June 17');
    await tap('Save');
    expect(await storage.load('history')).toMatchObject([
      {note: 'Up late', completedAt: expect.stringMatching(/^2027-06-17T00/)},
    ]);
  });
});

describe('back from the background', () => {
  test('a streak lasts through the next day, and is 0 on the day after', async () => {
    await launch(FAMILY);
    await tap('History');
    await leaveUntil('2027-06-17T20:00');
    expect(labeled('Day streak: 1')).toBeOnTheScreen();
    expect(heading('Yesterday')).toBeOnTheScreen();

    await leaveUntil('2027-06-18T08:00');
    expect(labeled('Day streak: 0')).toBeOnTheScreen();
    expect(labeled('Best streak: 1')).toBeOnTheScreen();
  });

  test("on another day, yesterday's ticks are gone and the default date is today", async () => {
    await launch(FAMILY);
    await openActivity(GAME);
    await tap(/^Step 1,/);
    await leaveUntil('2027-06-18T08:00');
    expect(control(/^Step 1,/)).not.toBeChecked();

    await tap('Mark complete');
    expect(labeled('Date played')).toHaveTextContent('June 18');
  });

  test('the timer has kept time', async () => {
    await launch(FAMILY);
    await openActivity(GAME);
    await tap('Start playing', "We're ready");
    const endsAt = Date.now() + GAME.durationMin * 60_000;
    await tap(`${GAME.durationMin} min silent timer`);

    await leaveUntil(endsAt - 90_000);
    expect(text('1:30')).toBeOnTheScreen();
    await leaveUntil(endsAt);
    expect(text("Time's up")).toBeOnTheScreen();
  });
});
