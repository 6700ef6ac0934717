/* global DOMException, localStorage, sessionStorage, Storage */
import {test as base, expect} from '@playwright/test';
import {activities, NOW} from '../../support/families';

export {expect};

const activityLabeled = label =>
  activities.find(({title, durationMin}) =>
    label.startsWith(`${title}, ${durationMin} min`),
  );

/** The app as a parent meets it. Only what is on screen is found. */
function appOn(page) {
  const control = (name, role = 'button') =>
    page.getByRole(role, {name, exact: true});
  const group = name => control(name, 'group');
  const cards = section =>
    (section ? group(section) : page)
      .getByTestId('activity-card')
      .filter({visible: true});

  return {
    control,
    group,
    cards,
    text: words => page.getByText(words, {exact: true}).filter({visible: true}),
    tap: (name, role) => control(name, role).click(),
    search: query => control('Search activities', 'textbox').fill(query),

    /** Starts with these stored records. A reload keeps whatever has been saved since. */
    async launch(stored = {}, now = NOW) {
      await page.clock.install({time: now});
      await page.addInitScript(records => {
        if (!sessionStorage.seeded) {
          sessionStorage.seeded = true;
          for (const [key, value] of Object.entries(records)) {
            localStorage.setItem(
              `playsprig:${key}`,
              typeof value === 'string' ? value : JSON.stringify(value),
            );
          }
        }
      }, stored);
      await page.goto('/');
    },

    async openActivity({title}) {
      await this.search(title);
      await expect(control('Results', 'heading')).toBeVisible();
      await cards()
        .filter({has: this.text(title)})
        .click();
    },

    /** The catalogue's records for the cards that are showing. */
    async activitiesIn(section) {
      // The far end of a shelf follows the rest, and a background task waits for that.
      await page.evaluate(() =>
        window.scheduler.postTask(() => {}, {priority: 'background'}),
      );
      const labels = await cards(section).evaluateAll(all =>
        all.map(card => card.ariaLabel),
      );
      return labels.map(activityLabeled);
    },

    stored: key =>
      page.evaluate(
        item => JSON.parse(localStorage.getItem(item)),
        `playsprig:${key}`,
      ),

    /** As a full disk would. */
    failNextWrite: () =>
      page.evaluate(() => {
        const {setItem} = Storage.prototype;
        Storage.prototype.setItem = () => {
          Storage.prototype.setItem = setItem;
          throw new DOMException('Full', 'QuotaExceededError');
        };
      }),
  };
}

/**
 * Runs in the page. It moves a screen at a time, and never past the last row
 * that is drawn. Asked to, it starts again from the top.
 */
function readAndScroll(cards, again) {
  const listed = cards.filter(card => !card.closest('[role=group]'));
  let scroller = listed.at(-1);
  const room = scroller?.getBoundingClientRect().top - window.innerHeight / 2;
  if (room > 0 || (scroller && again)) {
    while (window.getComputedStyle(scroller).overflowY !== 'auto') {
      scroller = scroller.parentElement;
    }
    scroller.scrollTop += again
      ? -scroller.scrollTop
      : Math.min(room, scroller.clientHeight);
  }
  return listed.map(card => card.ariaLabel);
}

/** With the same last card for this many looks, the list gets a second pass. */
const STUCK_AFTER = 60;

/** Reading the lists. */
function listsOn(page, app) {
  const listSize = (within = page) =>
    within.getByRole('status').filter({hasText: /^\d+ activit(y|ies)$/});

  return {
    listSize,
    card: ({title}, section) =>
      app.cards(section).filter({has: app.text(title)}),
    entries: () =>
      page.getByRole('button').and(page.getByTestId('history-entry')),

    /** Scrolls the page's own list to its end, and gives every activity that went by. */
    async everyListed() {
      const size = parseInt(await listSize().textContent(), 10);
      const seen = new Set();
      let last;
      let looks = 0;
      const readOn = async () => {
        const labels = await app
          .cards()
          .evaluateAll(readAndScroll, looks === STUCK_AFTER);
        looks = labels.at(-1) === last ? looks + 1 : 0;
        last = labels.at(-1);
        labels.forEach(label => seen.add(label));
        return seen.size;
      };
      await expect.poll(readOn, {intervals: [50], timeout: 60_000}).toBe(size);
      return [...seen].map(activityLabeled);
    },
  };
}

/** What a parent does in more than one feature. */
function errandsOn(page, app) {
  const sheet = page.getByRole('dialog');
  const setVisibility = state =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);

  async function closeSheetWith(button) {
    await app.tap(button);
    await expect(sheet).toHaveCount(0);
  }

  return {
    sheet,
    closeSheetWith,
    heading: name => app.control(name, 'heading'),
    goTo: tab => app.tap(tab, 'tab'),

    /** Ticks these chips in the Filters sheet, and applies them. */
    async filterBy(...chips) {
      await app.tap(/^Filters/);
      for (const name of chips) {
        await sheet.getByRole('checkbox', {name, exact: true}).click();
      }
      await closeSheetWith('Apply');
    },

    async describeChild(name, month, year) {
      await app.control('Name or nickname', 'textbox').fill(name);
      await app.control('Birth month', 'combobox').selectOption(month);
      await app.control('Birth year', 'combobox').selectOption(`${year}`);
    },

    /** Waits for the dice to land, and gives its pick. */
    async rolled() {
      await expect(app.text('How about this one?')).toBeVisible();
      const [pick] = await app.activitiesIn();
      return pick;
    },

    sendToBackground: () => setVisibility('hidden'),
    bringToFront: () => setVisibility('visible'),

    /** As on a phone, none of the timers have run meanwhile. */
    async resumeAt(time) {
      await page.clock.setSystemTime(time);
      await setVisibility('visible');
    },
  };
}

/** Every test also fails on a console error, or on a request that leaves the page's origin. */
export const test = base.extend({
  app: async ({page, baseURL}, provide) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on(
      'request',
      request =>
        request.url().startsWith(baseURL) || faults.push(request.url()),
    );
    const app = appOn(page);
    await provide({...app, ...listsOn(page, app), ...errandsOn(page, app)});
    expect(faults).toEqual([]);
  },
});
