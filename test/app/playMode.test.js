import {
  activityWhere,
  childAged,
  goesStepByStep,
  togetherOf,
} from '../support/families';
import {
  front,
  heading,
  labeled,
  launch,
  openActivity,
  pressBack,
  setAppState,
  tap,
  type,
} from './support/app';
import {BEN, FAMILY, GAME} from './support/family';

async function startPlaying(activity = GAME, records = FAMILY, overrides) {
  const services = await launch(records, overrides);
  await openActivity(activity);
  await tap('Start playing');
  return services;
}

const EVERY_STEP = ["We're ready", ...GAME.steps.slice(1).fill('Next step')];

describe('Read aloud', () => {
  test('is off until tapped, and then reads each page', async () => {
    const {voice} = await startPlaying();
    await tap("We're ready");
    expect(voice.said).toEqual([]);

    await tap('Read aloud', 'Next step', 'Hear again');
    expect(voice.said).toEqual([GAME.steps[0], GAME.steps[1], GAME.steps[1]]);
    await tap('Read aloud');
    expect(voice.speaking).toBe(false);
  });

  test('stops in the background, stays quiet on return, and stops on leaving', async () => {
    const {voice} = await startPlaying();
    await tap('Read aloud');
    expect(voice.speaking).toBe(true);
    await setAppState('background');
    expect(voice.speaking).toBe(false);
    await setAppState('active');
    expect(voice.speaking).toBe(false);

    await tap('Hear again');
    expect(voice.speaking).toBe(true);
    await tap('Leave play mode');
    expect(voice.speaking).toBe(false);
  });

  test('never speaks a name or a note, even with one on the page', async () => {
    const children = [childAged('Ottoline', 1), BEN];
    const {voice} = await startPlaying(GAME, togetherOf({children}));
    expect(front().queryAllByText(/Ottoline/)).not.toHaveLength(0);
    await tap('Read aloud', ...EVERY_STEP, 'Finish');
    expect(voice.speaking).toBe(false);
    await type('Note', 'Benedict hiccuped');
    await tap('Save');

    expect(voice.said).toEqual([
      expect.stringContaining(GAME.safety[0]),
      ...GAME.steps,
    ]);
    expect(voice.said.join()).not.toMatch(/Ottoline|Benedict/);
  });

  test('is absent when the phone has no offline voice', async () => {
    const speech = {findOfflineVoice: async () => null};
    await startPlaying(GAME, FAMILY, {speech});
    expect(heading('Before you start')).toBeOnTheScreen();
    expect(labeled('Read aloud')).not.toBeOnTheScreen();
  });
});

describe('the screen stays awake', () => {
  test('only while play mode shows, however it ends', async () => {
    const {keepAwake} = await launch(FAMILY);
    await openActivity(GAME);
    expect(keepAwake.held).toBe(false);
    await tap('Start playing');
    expect(keepAwake.held).toBe(true);
    await pressBack();
    expect(keepAwake.held).toBe(false);

    await tap('Start playing', ...EVERY_STEP);
    expect(keepAwake.held).toBe(true);
    await tap('Finish', 'Save');
    expect(keepAwake.held).toBe(false);
  });

  test('from one activity of a plan to the next', async () => {
    const {keepAwake} = await launch(FAMILY);
    await tap(/^Fill the time/, 'Play all', /^Skip to/);
    expect(heading('Before you start')).toBeOnTheScreen();
    expect(keepAwake.held).toBe(true);
  });

  test('until the parent is asked to put the phone away', async () => {
    const {keepAwake} = await startPlaying(
      activityWhere(activity => !goesStepByStep(activity)),
    );
    await tap("We're ready");
    expect(keepAwake.held).toBe(true);
    await tap("I've read them");
    expect(keepAwake.held).toBe(false);
  });
});
