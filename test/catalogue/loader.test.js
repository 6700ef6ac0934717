import activitiesFile from '../../assets/catalogue/activities.json';
import materialsFile from '../../assets/catalogue/materials.json';
import {loadCatalogue, readCatalogue} from '../../services/catalogue';
import {log} from '../../utils/log';

jest.mock('../../utils/log');
beforeEach(() => log.mockClear());

const [first, second, third] = activitiesFile.activities;

test('loads every bundled record', () => {
  const catalogue = loadCatalogue();
  expect(catalogue.activities).toEqual(activitiesFile.activities);
  expect(catalogue.materials).toEqual(materialsFile.materials);
  expect(catalogue.activityById.get(second.id)).toEqual(second);
  expect(log).not.toHaveBeenCalled();
});

test.each([
  ['invalid title', {...second, title: undefined}],
  ['invalid ageMin', {...second, ageMin: 0}],
  ['invalid durationMin', {...second, durationMin: '10'}],
  ['invalid category', {...second, category: 'Nap'}],
  ['invalid supplies', {...second, supplies: [{materialId: 'socks'}]}],
  ['invalid ageMax', {...second, ageMin: 5, ageMax: 4}],
  ['invalid steps', {...second, steps: []}],
  ['invalid safety', {...second, safety: []}],
  ['invalid id', null],
  ['repeated id', {...second, id: first.id}],
])('skips and logs an activity with an %s', (why, broken) => {
  const catalogue = readCatalogue(
    {activities: [first, broken, third]},
    materialsFile,
  );
  expect(catalogue.activities).toEqual([first, third]);
  expect(log.mock.calls).toEqual([
    [`Skipped activity 2 of the catalogue: ${why}.`],
  ]);
});

test('skips and logs an invalid material', () => {
  const [good] = materialsFile.materials;
  const catalogue = readCatalogue(activitiesFile, {
    materials: [{id: 'lava'}, good],
  });
  expect(catalogue.materials).toEqual([good]);
  expect(log.mock.calls).toEqual([
    ['Skipped material 1 of the catalogue: invalid label.'],
  ]);
});
