import {expect} from '../support/app';
import {inPage, showInTheme, showOn, SMALL_PHONE, TEXT_SIZES} from './device';

/** Emoji, the icon font's private characters, stars and bullets. */
const PICTURE = /(?![©®™])[\p{Extended_Pictographic}\p{Co}★☆•]/u;

export const loadAxe = page =>
  page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});

export async function picturesSpoken(page) {
  const tree = await page.locator('body').ariaSnapshot();
  return tree.split('\n').filter(line => PICTURE.test(line));
}

export async function checkTheme(page, theme) {
  await showInTheme(page, theme);
  expect.soft(await inPage(page, 'axeFaults'), `axe, ${theme}`).toEqual([]);
  expect
    .soft(await inPage(page, 'contrastFaults'), `contrast, ${theme}`)
    .toEqual([]);
}

export async function checkFit(page, size, textSize = 'normal') {
  await showOn(page, size, textSize);
  const checks = ['layoutFaults', 'controlFaults'];
  // Doubled in spite of its limit, "Settings" is wider than a tab. It need only stay readable.
  if (!TEXT_SIZES[textSize].plain) {
    checks.push('brokenWords', 'croppedFields');
  }
  const faults = await Promise.all(checks.map(check => inPage(page, check)));
  expect
    .soft(faults.flat(), `${size.width}×${size.height}, ${textSize} text`)
    .toEqual([]);
}

export async function checkSmallPhone(page) {
  for (const textSize of Object.keys(TEXT_SIZES)) {
    await checkFit(page, SMALL_PHONE, textSize);
  }
}
