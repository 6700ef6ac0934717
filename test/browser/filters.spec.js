import {activities, familyOf, idsOf, materialOf} from '../support/families';
import {expect, test} from './support/app';

const sizeWhere = passes => `${activities.filter(passes).length} activities`;

async function middleOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

test.use({hasTouch: true});

test.beforeEach(async ({app, page}) => {
  // The slider is touched by position, so the sheet must not be sliding.
  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.launch(familyOf());
  await app.tap('Filters');
  await app.control('Apply').click({trial: true});
});

test.describe('the age slider', () => {
  const thumb = (app, end) => app.control(`${end} age`, 'slider');
  const stop = (app, age) =>
    app.sheet.getByText(`${age}`, {exact: true}).first();

  async function expectRange(app, from, to) {
    await expect(thumb(app, 'Youngest')).toHaveAttribute(
      'aria-valuenow',
      `${from}`,
    );
    await expect(thumb(app, 'Oldest')).toHaveAttribute(
      'aria-valuenow',
      `${to}`,
    );
    await expect(app.listSize(app.sheet)).toHaveText(
      sizeWhere(({ageMin, ageMax}) => ageMin <= to && from <= ageMax),
    );
  }

  test('follows a drag of either thumb, even past the other or the end', async ({
    app,
    page,
  }) => {
    const drag = async (end, age, overshoot = 0) => {
      const [x, y] = await middleOf(thumb(app, end));
      const [target] = await middleOf(stop(app, age));
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(target + overshoot, y, {steps: 8});
      await page.mouse.up();
    };
    await drag('Youngest', 3);
    await expectRange(app, 3, 7);
    await drag('Oldest', 5);
    await expectRange(app, 3, 5);
    await drag('Youngest', 7, 30);
    await expectRange(app, 5, 7);
  });

  test('brings the nearer thumb to a tapped age', async ({app, page}) => {
    await page.touchscreen.tap(...(await middleOf(stop(app, 2))));
    await expectRange(app, 2, 7);
    await page.touchscreen.tap(...(await middleOf(stop(app, 6))));
    await expectRange(app, 2, 6);
  });

  test('moves by keyboard, and its thumbs never cross', async ({app}) => {
    await thumb(app, 'Youngest').press('ArrowRight');
    await thumb(app, 'Oldest').press('ArrowLeft');
    await expectRange(app, 2, 6);
    await thumb(app, 'Oldest').press('Home');
    await thumb(app, 'Youngest').press('ArrowUp');
    await expectRange(app, 2, 2);
    await thumb(app, 'Youngest').press('ArrowDown');
    await expectRange(app, 1, 2);

    await app.closeSheetWith('Apply');
    await expect(app.control('Filters, 1 active')).toBeVisible();
    await expect(app.listSize()).toHaveText(
      sizeWhere(({ageMin}) => ageMin <= 2),
    );
  });
});

test('choices of one kind widen the live count, and other kinds narrow it', async ({
  app,
}) => {
  const short = ({durationMin}) => durationMin <= 10;
  const shortOrLong = each => short(each) || each.durationMin >= 60;
  const hard = each => shortOrLong(each) && each.difficulty === 'hard';
  const forThree = each => hard(each) && each.playersMax >= 3;
  for (const [chip, passes] of [
    ['≤10 minutes', short],
    ['60+ minutes', shortOrLong],
    ['Hard', hard],
    ['3 or more', forThree],
  ]) {
    await app.tap(chip, 'checkbox');
    await expect(app.listSize(app.sheet)).toHaveText(sizeWhere(passes));
  }
  await app.closeSheetWith('Apply');

  await expect(app.control('Filters, 3 active')).toBeVisible();
  await expect(app.listSize()).toHaveText(sizeWhere(forThree));
  expect(idsOf(await app.everyListed())).toEqual(
    idsOf(activities.filter(forThree)),
  );
});

test('the materials option starts with what needs nothing, and counts alternatives', async ({
  app,
}) => {
  const playableWith =
    owned =>
    ({supplies}) =>
      supplies.every(
        ({optional, materialId, alternatives}) =>
          optional || [materialId, ...alternatives].includes(owned),
      );
  await app.tap('Only show activities I have materials for', 'checkbox');
  await expect(app.listSize(app.sheet)).toHaveText(
    sizeWhere(playableWith(null)),
  );

  await app.tap(materialOf('towel').label, 'checkbox');
  await expect(app.listSize(app.sheet)).toHaveText(
    sizeWhere(playableWith('towel')),
  );
});

test('closing the sheet without Apply changes nothing', async ({app}) => {
  await app.tap('Outdoor', 'checkbox');
  await app.closeSheetWith('Close');
  await expect(app.listSize()).toHaveText(`${activities.length} activities`);

  await app.tap('Filters');
  await expect(app.control('Outdoor', 'checkbox')).not.toBeChecked();
});
