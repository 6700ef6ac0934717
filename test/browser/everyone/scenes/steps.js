import {expect} from '../../support/app';
import {settle} from '../device';

// A step is given `{app, page}`.

export const tap =
  (name, role) =>
  ({app}) =>
    app.control(name, role).last().click();

export const tick = name => tap(name, 'checkbox');
export const goTo = tab => tap(tab, 'tab');

export const type =
  (field, text) =>
  ({app}) =>
    app.control(field, 'textbox').fill(text);

export const search = query => type('Search activities', query);

export const open =
  activity =>
  ({app}) =>
    app.openActivity(activity);

export const describeChild =
  (...answers) =>
  ({app}) =>
    app.describeChild(...answers);

export const filterBy =
  (...chips) =>
  ({app}) =>
    app.filterBy(...chips);

export const filterOutEverything = [tick('In the car'), filterBy('High')];

export const openProfile = [goTo('Children'), tap(/, Age 4,/)];

export const failNextWrite = ({app}) => app.failNextWrite();

export async function swipeFirstEntry({app, page}) {
  const entry = app.entries().first();
  await entry.scrollIntoViewIfNeeded();
  await settle(page);
  await entry.hover();
  const {y, height} = await entry.boundingBox();
  await page.mouse.down();
  await page.mouse.move(10, y + height / 2, {steps: 8});
  await page.mouse.up();
  await expect(app.control('Delete')).toBeVisible();
}

export const giveVoice = ({page}) =>
  page.evaluate(() => {
    window.SpeechSynthesisUtterance = class {};
    window.speechSynthesis.speak = () => {};
    window.speechSynthesis.getVoices = () => [{localService: true, lang: 'en'}];
  });

export async function relaunchUnableToRead({page}) {
  await page.addInitScript(() => {
    window.Storage.prototype.getItem = () => {
      throw new Error('Locked');
    };
  });
  await page.reload();
}

/** Breaks a built-in that a profile needs to draw its average rating. React logs that, as it should. */
export const breakProfiles = ({page}) =>
  page.evaluate(() => {
    const {toFixed} = Number.prototype;
    Object.assign(Number.prototype, {
      toFixed(digits) {
        return toFixed.call(this, digits === 1 ? -1 : digits);
      },
    });
    console.error = () => {};
  });

export async function outlastCelebration({app, page}) {
  await expect(app.text(/^Well played/)).toBeVisible();
  await expect(page.getByTestId('celebration')).toBeHidden();
}
