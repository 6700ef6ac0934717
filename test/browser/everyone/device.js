import path from 'node:path';
import {expect} from '../support/app';

export const PHONE = {width: 390, height: 844};
export const SMALL_PHONE = {width: 320, height: 568};
export const TABLET = {width: 820, height: 1180};
export const LANDSCAPE = {width: 844, height: 390};

/** What a status bar and a keyboard leave of a 360×640 phone. */
export const ABOVE_KEYBOARD = {width: 360, height: 330};

/**
 * A phone tells the app its scale and honors each text's own limit. Plain
 * doubling does neither, as when a browser enlarges the text.
 */
export const TEXT_SIZES = {
  normal: {scale: 1, plain: false},
  '200%': {scale: 2, plain: false},
  doubled: {scale: 2, plain: true},
};

/** Calls a function from inPage/. As text, because Playwright would compile `import()` away. */
export const inPage = (page, name, argument) =>
  page.evaluate(
    `import('/inPage/index').then(tools => tools.${name}(${JSON.stringify(argument)}))`,
  );

export const settle = page => inPage(page, 'settle');

let appWithFontScale;

/** react-native-web always reports a `fontScale` of 1, so the served copy is made to ask. */
async function serveWithFontScale(route) {
  if (!appWithFontScale) {
    const source = await (await route.fetch()).text();
    expect(source.includes('fontScale:1,')).toBe(true);
    appWithFontScale = source.replaceAll(
      'fontScale:1,',
      'fontScale:window.fontScale??1,',
    );
  }
  await route.fulfill({contentType: 'text/javascript', body: appWithFontScale});
}

export const HELD_MS = 3_600_000;

/** Toasts then stay until the test moves the clock on, however slow the machine is. */
function holdTimers({from, by}) {
  const start = window.setTimeout;
  window.setTimeout = (run, ms) =>
    start(run, ms >= from && ms < 60_000 ? ms + by : ms);
}

export async function prepareDevice(page) {
  await page.route('/assets/index-*.js', serveWithFontScale);
  await page.route('/inPage/*', route =>
    route.fulfill({
      path: `${__dirname}/inPage/${path.basename(route.request().url())}.js`,
    }),
  );
}

export const holdTimersFrom = (page, from) =>
  page.evaluate(holdTimers, {from, by: HELD_MS});

export async function showOn(page, size, textSize = 'normal') {
  await page.setViewportSize(size);
  await inPage(page, 'scaleText', TEXT_SIZES[textSize]);
  await settle(page);
}

export async function showInTheme(page, colorScheme) {
  await page.emulateMedia({colorScheme});
  await settle(page);
}
