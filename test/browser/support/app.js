import {test as base, expect} from '@playwright/test';
import {activities, NOW} from '../../support/families';

export {expect};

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
      const labels = await cards(section).evaluateAll(all =>
        all.map(card => card.ariaLabel),
      );
      return labels.map(label =>
        activities.find(({title, durationMin}) =>
          label.startsWith(`${title}, ${durationMin} min`),
        ),
      );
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
    await provide(appOn(page));
    expect(faults).toEqual([]);
  },
});
