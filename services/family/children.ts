import {MAX_CHILDREN} from '../../config/limits';
import type {Child, Settings} from '../../rules/records';
import {type Collections, familyOf, withValue} from './collections';
import type {Rewrite} from './intents';
import {isObject, type ListKey} from './validation';

export function addingChild(collections: Collections, child: Child): Rewrite {
  const {children, settings} = familyOf(collections);
  const isRepeat = children.some(({id}) => id === child.id);
  if (!isRepeat && children.length >= MAX_CHILDREN) {
    throw new Error(`A family can have up to ${MAX_CHILDREN} children.`);
  }
  const withChild = isRepeat
    ? children.map(old => (old.id === child.id ? {...old, ...child} : old))
    : [...children, child];
  const selected = {
    ...settings,
    selectedChildId: child.id,
    companionIds: [],
    onboarded: true,
  };
  return {
    values: {
      children: withValue('children', collections.children, withChild).stored,
      settings: withValue('settings', collections.settings, selected).stored,
    },
    forget: 'previous',
  };
}

/** Someone who was playing along takes over, or else the first other child. */
function selectionWithout(
  childId: string,
  settings: Settings,
  children: readonly Child[],
): Settings {
  const others = children.map(({id}) => id).filter(id => id !== childId);
  const playing = [settings.selectedChildId, ...settings.companionIds];
  const [selectedChildId = others[0] ?? null, ...companionIds] = playing.filter(
    (id): id is string => id !== null && others.includes(id),
  );
  return {...settings, selectedChildId, companionIds};
}

export function deletingChild(
  collections: Collections,
  childId: string,
): Rewrite {
  const family = familyOf(collections);
  const traces = [
    JSON.stringify(childId),
    ...family.children
      .filter(({id}) => id === childId)
      .map(({name}) => JSON.stringify(name).slice(1, -1)),
  ];

  /** A record too broken to say whose it is goes if it mentions the child. */
  function isTheirs(record: unknown, ownerField: string) {
    const owner = isObject(record) && record[ownerField];
    return typeof owner === 'string' && owner !== ''
      ? owner === childId
      : traces.some(trace => JSON.stringify(record).includes(trace));
  }

  const remaining = (key: ListKey, ownerField: string) =>
    [...family[key], ...collections[key].skipped].filter(
      record => !isTheirs(record, ownerField),
    );

  const selection = selectionWithout(childId, family.settings, family.children);
  const {stored} = withValue('settings', collections.settings, selection);
  return {
    values: {
      children: remaining('children', 'id'),
      history: remaining('history', 'childId'),
      dismissals: remaining('dismissals', 'childId'),
      settings: {...(stored as Settings), setAside: undefined},
    },
    forget: 'all',
  };
}
