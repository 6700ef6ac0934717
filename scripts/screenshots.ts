import {chromium, type Browser} from '@playwright/test';
import {join} from 'node:path';
import sharp from 'sharp';
import {findChromium} from './chromium';
import {PREVIEW, serve} from './serve';

const PHONE = {width: 390, height: 844};
const GAP = 24;
const AFTERNOON = new Date('2027-03-18T15:00:00Z');

type Role = 'button' | 'tab';

/** Walks through the sample family's app, and returns a picture of each stop. */
async function tour(browser: Browser, url: string) {
  const page = await browser.newPage({
    viewport: PHONE,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
  });
  const tap = (name: string | RegExp, role: Role = 'button') =>
    page.getByRole(role, {name}).first().click();
  const pictures: Buffer[] = [];
  const snap = async (colorScheme: 'light' | 'dark' = 'light') => {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(500);
    pictures.push(await page.screenshot());
  };

  await page.clock.install({time: AFTERNOON});
  await page.goto(`${url}?sample`);
  await page.getByText('Quick Activities').waitFor();
  await snap();
  await page.getByRole('textbox').fill('sock basket');
  await tap(/^Sock Basket Toss/);
  await snap();
  await tap('Start playing');
  await tap("We're ready");
  await tap('Next step');
  await snap('dark');
  await page.reload();
  await tap('History', 'tab');
  await snap();

  await tap('Explore', 'tab');
  await page.getByRole('textbox').fill('fingure paints');
  await snap();
  await tap('Clear search');
  await tap('Filters');
  await snap('dark');
  await tap(/^Close$/);
  await tap(/^Fill the time/);
  await snap();
  await tap('Back');
  await tap('Children', 'tab');
  await tap(/^Mia/);
  await snap('dark');
  return pictures;
}

const {width, height} = PHONE;
const corners = Buffer.from(
  `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

async function saveRow(name: string, pictures: Buffer[]) {
  const phones = pictures.map(async (picture, place) => ({
    input: await sharp(picture)
      .composite([{input: corners, blend: 'dest-in'}])
      .toBuffer(),
    left: GAP + place * (width + GAP),
    top: GAP,
  }));
  const size = {
    width: GAP + pictures.length * (width + GAP),
    height: height + GAP * 2,
  };
  await sharp({create: {...size, channels: 3, background: '#DEE3EA'}})
    .composite(await Promise.all(phones))
    .toFile(join(__dirname, `../docs/images/${name}.png`));
}

async function main() {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none'],
  });
  const app = await serve(PREVIEW);
  try {
    const pictures = await tour(browser, app.url);
    await saveRow('find-and-play', pictures.slice(0, 4));
    await saveRow('search-and-plan', pictures.slice(4));
  } finally {
    await Promise.all([browser.close(), app.close()]);
  }
}

main();
