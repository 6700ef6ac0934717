import {Announced} from '../../components/Announced';
import {Button, type Action} from '../../components/Button';
import {SectionCard} from '../../components/Section';
import type {FamilyKey, Trouble} from '../../services/family/types';
import {groupBy} from '../../utils/lists';
import {listed} from '../../utils/phrases';
import {useStore, useTroubles} from '../Contexts/FamilyContext';
import {useToasts} from '../Contexts/ToastContext';

const NAMES: Record<FamilyKey, string> = {
  children: "children's profiles",
  history: 'history',
  favorites: 'favorites',
  settings: 'settings',
  cupboard: 'cupboard',
  dismissals: '“Not for us” list',
  progress: 'check marks',
};

const WORDING: Record<
  Trouble['kind'],
  {title: string; explain(what: string): string}
> = {
  restored: {
    title: 'We went back to a good copy',
    explain: what =>
      `The newest copy of your ${what} was damaged, so we restored the one before it. Your last change may be missing.`,
  },
  unreadable: {
    title: "Some records didn't open",
    explain: what =>
      `We couldn't open your ${what} just now. What is saved there is being kept safe, but new changes have to wait. You can still find and play activities.`,
  },
  damaged: {
    title: 'Some records are damaged',
    explain: what =>
      `We can't read your ${what}, and there is no good copy. Start fresh to save there again. The damaged copy stays on this phone.`,
  },
  newer: {
    title: 'Please update Playsprig',
    explain: () =>
      'Your records were saved by a newer version. They are untouched, and will open once you update. Until then you can find and play activities.',
  },
};

const keysOf = (troubles: Trouble[]) =>
  troubles.flatMap(trouble => ('key' in trouble ? [trouble.key] : []));

/** What went wrong with the stored records, in a parent's words: one card for each kind. */
export function TroubleNotices() {
  const store = useStore();
  const {attempt} = useToasts();
  const byKind = groupBy(useTroubles(), ({kind}) => kind);

  const actionsFor = (
    troubles: Trouble[],
  ): Partial<Record<Trouble['kind'], Action>> => ({
    restored: {
      label: 'Got it',
      onPress: () => troubles.forEach(store.acknowledge),
    },
    unreadable: {label: 'Try again', onPress: () => store.open()},
    damaged: {
      label: 'Start fresh',
      onPress: () =>
        keysOf(troubles).forEach(key => attempt(store.startAfresh(key))),
    },
  });

  return [...byKind].map(([kind, troubles]) => {
    const {title, explain} = WORDING[kind];
    const action = actionsFor(troubles)[kind];
    return (
      <SectionCard key={kind} hue="amber" emoji="🧰" title={title}>
        <Announced role="alert">
          {explain(listed(keysOf(troubles).map(key => NAMES[key])))}
        </Announced>
        {action && <Button {...action} />}
      </SectionCard>
    );
  });
}
