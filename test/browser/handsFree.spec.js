import {
  activityWhere,
  childAged,
  familyOf,
  fitsAge,
  goesStepByStep,
} from '../support/families';
import {expect, test} from './support/app';

const CLOUD_VOICE = {name: 'Cloud', lang: 'en-US', localService: false};
const FRENCH_VOICE = {name: 'Locale', lang: 'fr-FR', localService: true};
const LOCAL_VOICE = {name: 'Local', lang: 'en-US', localService: true};

// Its small-parts warning names the toddler on screen.
const game = activityWhere(
  each =>
    goesStepByStep(each) &&
    fitsAge(each, 5) &&
    each.hazards.includes('W-small'),
);

/** Runs in the page, in place of the browser's speech and wake lock. */
function fakeTheDevice(voices) {
  const device = {locks: 0, speaking: null, voice: null, spoken: []};
  const replace = (owner, name, value) =>
    Object.defineProperty(owner, name, {value});

  replace(window, 'device', device);
  replace(navigator, 'wakeLock', {
    async request() {
      device.locks += 1;
      return {release: () => (device.locks -= 1)};
    },
  });
  replace(window, 'SpeechSynthesisUtterance', function (text) {
    this.text = text;
  });
  replace(window, 'speechSynthesis', {
    getVoices: () => voices,
    cancel: () => (device.speaking = null),
    speak({text, voice}) {
      Object.assign(device, {speaking: text, voice: voice.name});
      device.spoken.push(text);
    },
  });
}

async function open(
  {app, page},
  activity,
  voices = [CLOUD_VOICE, FRENCH_VOICE, LOCAL_VOICE],
) {
  await page.addInitScript(fakeTheDevice, voices);
  await app.launch(
    familyOf({children: [childAged('Zuri', 5), childAged('Quentin', 1)]}),
  );
  await app.openActivity(activity);
}

const deviceOf = page => page.evaluate(() => window.device);
const expectDevice = (page, state) =>
  expect.poll(() => deviceOf(page)).toMatchObject(state);

test('the screen stays awake only while play mode shows', async ({
  app,
  page,
}) => {
  await open({app, page}, game);
  await expectDevice(page, {locks: 0});
  await app.tap('Start playing');
  await expectDevice(page, {locks: 1});
  await app.tap('Leave play mode');
  await expectDevice(page, {locks: 0});

  await app.tap('Start playing');
  await app.tap("We're ready");
  for (let step = 1; step < game.steps.length; step++) {
    await app.tap('Next step');
  }
  await expectDevice(page, {locks: 1});
  await app.tap('Finish');
  await app.tap('Save');
  await expectDevice(page, {locks: 0});
});

test('read aloud is off until tapped, then reads each step in a local voice', async ({
  app,
  page,
}) => {
  const [first, second] = game.steps;
  await open({app, page}, game);
  await app.tap('Start playing');
  await app.tap("We're ready");
  await expect(app.control('Read aloud', 'switch')).not.toBeChecked();
  await expectDevice(page, {spoken: []});

  await app.tap('Read aloud', 'switch');
  await app.tap('Next step');
  await app.tap('Hear again');
  await expectDevice(page, {
    spoken: [first, second, second],
    speaking: second,
    voice: LOCAL_VOICE.name,
  });

  await app.tap('Read aloud', 'switch');
  await expectDevice(page, {speaking: null});
});

test("read aloud speaks the safety reminders, but never a child's name", async ({
  app,
  page,
}) => {
  await open({app, page}, game);
  await app.tap('Start playing');
  await app.tap('Read aloud', 'switch');

  await expect(app.group('Play safe')).toContainText('Quentin');
  await expectDevice(page, {speaking: expect.stringContaining(game.safety[0])});
  const {spoken} = await deviceOf(page);
  expect(spoken.join()).not.toMatch(/Zuri|Quentin/);
});

test('read aloud stops in the background, and on leaving', async ({
  app,
  page,
}) => {
  await open({app, page}, game);
  await app.tap('Start playing');
  await app.tap("We're ready");
  await app.tap('Read aloud', 'switch');
  await expectDevice(page, {speaking: game.steps[0]});
  await app.sendToBackground();
  await expectDevice(page, {speaking: null});

  await app.bringToFront();
  await app.tap('Next step');
  await expectDevice(page, {speaking: game.steps[1]});
  await app.tap('Leave play mode');
  await expectDevice(page, {speaking: null});
});

test('with no local English voice, there is no read aloud', async ({
  app,
  page,
}) => {
  await open({app, page}, game, [CLOUD_VOICE, FRENCH_VOICE]);
  await app.tap('Start playing');
  await app.tap("We're ready");

  await expect(app.text(game.steps[0])).toBeVisible();
  await expect(app.control('Read aloud', 'switch')).toBeHidden();
});

for (const danger of ['water', 'heat', 'road']) {
  test(`a ${danger} activity shows every step first, then asks for the phone to be put away`, async ({
    app,
    page,
  }) => {
    const activity = activityWhere(({hazards}) =>
      hazards.includes(`W-${danger}`),
    );
    await open({app, page}, activity);
    await app.tap('Start playing');
    await app.tap("We're ready");
    for (const step of activity.steps) {
      await expect(app.group('Read every step first')).toContainText(step);
    }
    await expect(app.control('Next step')).toBeHidden();
    await app.tap('Read aloud', 'switch');

    await app.tap("I've read them");
    await expect(app.heading('Now put your phone away')).toBeVisible();
    await expectDevice(page, {locks: 0, speaking: null});
    await app.tap('Finish');
    await expect(app.heading('Mark complete')).toBeVisible();
  });
}
