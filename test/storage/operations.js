import {child, entry, favorite, FIRST_RUN, KEYS, ticks} from './family';

/**
 * An operation has `run`, for the real store, and `apply`, for a plain family
 * object. `keys` are the ones it writes.
 */
const update = (key, change) => ({
  keys: [key],
  run: store => store.update(key, change),
  apply: family => ({...family, [key]: change(family[key])}),
});

/** Goes in every name and note, so that a search of the files finds them. */
const markOf = childId => `<${childId}>`;

function addChild(id) {
  const record = child(id, `Zoë ${markOf(id)}`);
  return {
    keys: ['children', 'settings'],
    run: store => store.addChild(record),
    apply: family => ({
      ...family,
      children: [...family.children, record],
      settings: {...family.settings, selectedChildId: id, onboarded: true},
    }),
  };
}

const deleteChild = id => ({
  keys: ['children', 'history', 'dismissals', 'settings'],
  erases: new RegExp(markOf(id)),
  run: store => store.deleteChild(id),
  apply(family) {
    const children = family.children.filter(each => each.id !== id);
    const selected =
      children.find(each => each.id === family.settings.selectedChildId) ??
      children[0];
    return {
      ...family,
      children,
      history: family.history.filter(({childId}) => childId !== id),
      dismissals: family.dismissals.filter(({childId}) => childId !== id),
      settings: {...family.settings, selectedChildId: selected?.id ?? null},
    };
  },
});

const deleteEverything = {
  keys: KEYS,
  erases: /^/,
  run: store => store.deleteEverything(),
  apply: () => FIRST_RUN,
};

/** Something that a parent who sees `family` might do. `n` makes ids unique. */
export function randomOperation(family, n, pick) {
  const ids = family.children.map(({id}) => id);
  const childId = pick(ids);
  const entryId = pick(family.history)?.id;
  const theme = pick(['light', 'dark', 'system']);
  const rating = pick([null, 1, 5]);
  const entries = ids.map(id => entry(`e${n}${id}`, id, `🎉 ${markOf(id)}`));
  const weighted = [
    [ids.length < 3 ? 8 : 0, addChild(`c${n}`)],
    [ids.length * 2, deleteChild(childId)],
    [1, deleteEverything],
    [12, update('history', all => [...all, ...entries])],
    [8, update('history', all => all.filter(({id}) => id !== entryId))],
    [
      8,
      update('history', all =>
        all.map(each => (each.id === entryId ? {...each, rating} : each)),
      ),
    ],
    [8, update('favorites', all => [favorite(`a${n}`), ...all.slice(0, 3)])],
    [8, update('settings', settings => ({...settings, theme}))],
    [8, update('cupboard', all => [...all.slice(-3), `m${n}`])],
    [8, update('progress', () => [ticks(n)])],
    [
      ids.length * 3,
      update('dismissals', all => [...all, {childId, activityId: `a${n}`}]),
    ],
  ];
  return pick(weighted.flatMap(([weight, each]) => Array(weight).fill(each)));
}
