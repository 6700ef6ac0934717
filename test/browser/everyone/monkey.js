import {scramble} from '../../../utils/hash';
import {expect} from '../support/app';
import {HELD_MS, holdTimersFrom, inPage, PHONE} from './device';
import {createMap} from './monkeyMap';

const KEYS = [
  'Tab',
  'Shift+Tab',
  'Enter',
  'Space',
  'Escape',
  'Backspace',
  'ArrowLeft',
  'ArrowDown',
  'End',
];

const TEXTS = [
  'Mia',
  'Zoë',
  'محمد',
  '👨‍👩‍👧‍👦',
  'paper',
  'WATER ',
  'a',
  'dinosuar',
  '18 months',
  'balloons',
  '  ',
  '(*\\',
  '<b>%s</b>',
  '__proto__',
  'w'.repeat(300),
];

/** In the order that a parent who wants out would try them. */
const WAYS_OUT = /^(Discard|Cancel|Not now|Close|Leave play mode|Back|Skip)$/;

/** The dice, the celebration and toasts then last until the monkey lets time pass. */
const SHORTEST_HELD_MS = 500;

/** A sheet's closing and a list's next rows come at once, so the next move needn't wait for them. */
function skipShortWaits() {
  const start = window.setTimeout;
  window.setTimeout = (run, ms) => start(run, ms <= 300 ? 0 : ms);
}

/** Gives the dice and new ids a fixed sequence. */
function seedRandom(seed) {
  let state = (seed % 2_147_483_646) + 1;
  Math.random = () =>
    (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Makes seeded moves with a real pointer and keyboard. */
export function monkeyOn(page, seed) {
  let draws = scramble(seed);
  const below = limit => scramble(++draws) % limit;
  const pick = items => items[below(items.length)];
  const map = createMap();

  async function survey() {
    const view = await inPage(page, 'survey');
    return {...view, place: map.arrive(view)};
  }

  function choose({place, controls}) {
    const kinds = [...new Set(controls.map(({kind}) => kind))];
    const chosen = map.take(
      place,
      Array.from({length: 4}, () => pick(kinds)),
    );
    const alike = controls.filter(({kind}) => kind === chosen);
    // How many rows a list has drawn beyond the screen depends on the machine's speed.
    const inView = alike.filter(control => control.inView);
    return pick(inView.length > 0 ? inView : alike);
  }

  async function tap({index}) {
    const point = await inPage(page, 'aimAt', index);
    if (point) {
      await page.mouse.click(point.x, point.y);
    }
  }

  async function use(control) {
    const field = page.getByLabel(control.label, {exact: true}).last();
    if (control.type === 'select-one') {
      await field.selectOption({index: below(9)});
    } else if (control.type === 'date') {
      await field.fill(`${2026 + below(3)}-0${1 + below(9)}-15`);
    } else {
      await tap(control);
      if (control.type?.startsWith('text')) {
        await page.keyboard.press('ControlOrMeta+A');
        await page.keyboard.insertText(pick(TEXTS));
      }
    }
    return control.label;
  }

  async function press(key) {
    await page.keyboard.press(key);
    return `the ${key} key`;
  }

  async function tapAnywhere() {
    const point = [below(PHONE.width), below(PHONE.height)];
    await page.mouse.click(...point, {clickCount: 1 + below(2)});
    return `a tap at ${point}`;
  }

  async function wake() {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await holdTimersFrom(page, SHORTEST_HELD_MS);
    await page.evaluate(skipShortWaits);
    await page.evaluate(seedRandom, scramble(++draws));
  }

  /** Fails at a dead end: from anywhere, backing out leads to the tabs. */
  async function goHome() {
    for (let step = 0; step < 20; step++) {
      const {controls} = await survey();
      const wayOut = controls.find(({label}) => WAYS_OUT.test(label));
      if (!wayOut) {
        break;
      }
      await tap(wayOut);
    }
    await page.getByRole('tab', {name: 'Explore'}).click();
    await expect(page.getByRole('heading', {name: "Let's play"})).toBeVisible();
  }

  async function reload() {
    await page.reload();
    await wake();
    return 'a reload';
  }

  /** The records of the first launch are stored again, in case they were all deleted. */
  async function startOver() {
    await page.evaluate(() => window.sessionStorage.clear());
    return reload();
  }

  const moves = [
    [73, view => use(choose(view))],
    [13, () => press(pick(KEYS))],
    [7, tapAnywhere],
    [4, () => page.clock.fastForward(2 * HELD_MS).then(() => 'two hours')],
    [1, () => goHome().then(() => 'the way home')],
    [1, reload],
    [1, startOver],
  ].flatMap(([share, move]) => Array(share).fill(move));

  return {
    wake,
    survey,
    goHome,
    move: view => pick(moves)(view),
    placesMissed: map.placesMissed,
  };
}
