import {
  activeFilterCount,
  DURATIONS,
  matcherFor,
  NO_FILTERS,
  PLAYER_COUNTS,
} from '../../rules/filters';
import {
  combinedSupplies,
  oneThingShort,
  ownedMaterial,
} from '../../rules/supplies';
import {activity, supply} from './fixtures';

const matches = (fields, filters) =>
  matcherFor({...NO_FILTERS, ...filters})(activity('any', fields));
const needing = (...supplies) => activity('any', {supplies});

const GLUE_OR_TAPE = supply('glue', {alternatives: ['tape']});
const STICKERS_IF_ANY = supply('stickers', {optional: true});

describe('filters', () => {
  test.each([
    [10, ['0-10']],
    [11, ['10-30']],
    [30, ['10-30']],
    [31, ['30-60']],
    [59, ['30-60']],
    [60, ['30-60', '60+']],
    [61, ['60+']],
  ])('%i minutes is in %j', (durationMin, expected) => {
    expect(
      DURATIONS.filter(one => matches({durationMin}, {durations: [one]})),
    ).toEqual(expected);
  });

  test.each([
    ['indoor', ['indoor', 'either']],
    ['outdoor', ['outdoor', 'either']],
    ['either', ['either']],
    [null, ['indoor', 'outdoor', 'either']],
  ])('the setting %s shows %j', (chosen, expected) => {
    expect(
      ['indoor', 'outdoor', 'either'].filter(setting =>
        matches({setting}, {setting: chosen}),
      ),
    ).toEqual(expected);
  });

  test.each([
    [1, 1, ['1']],
    [1, 3, ['1', '2', '3+']],
    [2, 2, ['2']],
    [4, 8, ['3+']],
  ])('%i to %i players is under %j', (playersMin, playersMax, expected) => {
    const game = {playersMin, playersMax};
    expect(PLAYER_COUNTS.filter(players => matches(game, {players}))).toEqual(
      expected,
    );
  });

  test.each([
    [[1, 2], false],
    [[1, 3], true],
    [[4, 4], true],
    [[5, 7], true],
    [[6, 7], false],
  ])('ages %j overlap 3 to 5: %s', (ageRange, expected) => {
    expect(matches({ageMin: 3, ageMax: 5}, {ageRange})).toBe(expected);
  });

  test('choices of one kind join with OR, and kinds with AND', () => {
    const filters = {mess: ['low', 'high'], difficulties: ['hard']};
    expect(matches({mess: 'high', difficulty: 'hard'}, filters)).toBe(true);
    expect(matches({mess: 'medium', difficulty: 'hard'}, filters)).toBe(false);
    expect(matches({mess: 'low', difficulty: 'easy'}, filters)).toBe(false);
  });

  test.each([
    [['paper', 'glue'], true],
    [['paper', 'tape'], true],
    [['paper', 'stickers'], false],
    [['glue', 'tape'], false],
  ])('%j is enough for a collage: %s', (materialIds, expected) => {
    const collage = needing(supply('paper'), GLUE_OR_TAPE, STICKERS_IF_ANY);
    expect(matches(collage, {materialIds, onlyWithMaterials: true})).toBe(
      expected,
    );
    expect(matches(collage, {materialIds})).toBe(true);
  });

  test.each([{onlyWithMaterials: true}, {moment: 'nothing-needed'}])(
    '%j alone shows what needs nothing',
    filters => {
      expect(matches(needing(), filters)).toBe(true);
      expect(matches(needing(STICKERS_IF_ANY), filters)).toBe(true);
      expect(matches(needing(GLUE_OR_TAPE), filters)).toBe(false);
    },
  );

  test.each([
    [{}, 0],
    [{materialIds: ['paper']}, 0],
    [{mess: ['low', 'high']}, 1],
    [{moment: 'bath', ageRange: [1, 6], onlyWithMaterials: true}, 3],
  ])('%j counts as %i', (filters, count) => {
    expect(activeFilterCount({...NO_FILTERS, ...filters})).toBe(count);
  });
});

describe('supplies', () => {
  test.each([
    [['tape', 'glue'], 'glue'],
    [['tape'], 'tape'],
    [['paper'], undefined],
  ])('a home with %j would use %s', (owned, expected) => {
    expect(ownedMaterial(GLUE_OR_TAPE, new Set(owned))).toBe(expected);
  });

  test.each([
    [['paper'], 'glue'],
    [['tape'], 'paper'],
    [['paper', 'tape'], null],
    [[], null],
  ])('with %j, the one thing a collage lacks is %s', (owned, expected) => {
    const collage = needing(supply('paper'), GLUE_OR_TAPE, STICKERS_IF_ANY);
    expect(oneThingShort(collage, new Set(owned))).toBe(expected);
  });

  test('one thing can stand in for two that are missing', () => {
    const kite = needing(
      GLUE_OR_TAPE,
      supply('yarn', {alternatives: ['tape']}),
    );
    expect(oneThingShort(kite, new Set())).toBe('tape');
  });

  test('a combined list has each material once, with the alternatives that suit every use', () => {
    const sheet = {label: 'A sheet', alternatives: ['foil', 'card']};
    const strips = {label: '3 strips', alternatives: ['card']};
    expect(
      combinedSupplies([
        needing(STICKERS_IF_ANY, supply('paper', sheet)),
        needing(supply('paper', strips), STICKERS_IF_ANY),
      ]),
    ).toEqual([
      supply('paper', {label: 'A sheet + 3 strips', alternatives: ['card']}),
      STICKERS_IF_ANY,
    ]);
  });

  test('an optional use takes no alternative away from a required one', () => {
    const glueIfAny = supply('glue', {optional: true});
    expect(
      combinedSupplies([needing(glueIfAny), needing(GLUE_OR_TAPE)]),
    ).toEqual([GLUE_OR_TAPE]);
  });
});
