import {
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {createFamilyStore} from '../../services/family/store';
import type {
  FamilyKey,
  FamilySnapshot,
  FamilyStore,
} from '../../services/family/types';
import {requiredContext} from './requiredContext';
import {useServices} from './ServicesContext';

const [StoreContext, useStore] = requiredContext<FamilyStore>('Family');

export {useStore};

function useSnapshot<T>(select: (snapshot: FamilySnapshot) => T): T {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () =>
    select(store.getSnapshot()),
  );
}

/** One stored collection. The caller renders again only when that one changes. */
export const useStored = <K extends FamilyKey>(key: K) =>
  useSnapshot(({family}) => family[key]);

export const useChild = (id?: string) =>
  useStored('children').find(child => child.id === id);

export const useThemeChoice = () =>
  useSnapshot(({family}) => family.settings.theme);

export const useTroubles = () => useSnapshot(({troubles}) => troubles);

/** Records that can't be opened are not a fresh install. */
export const useIsFirstRun = () =>
  useSnapshot(
    ({family, troubles}) =>
      !family.settings.onboarded &&
      family.children.length === 0 &&
      troubles.length === 0,
  );

/** Draws nothing until the records are read, so the launch screen's color stays up. */
export function FamilyProvider({children}: PropsWithChildren) {
  const {storage} = useServices();
  const store = useMemo(() => createFamilyStore(storage), [storage]);
  const ready = useSyncExternalStore(
    store.subscribe,
    () => store.getSnapshot().ready,
  );

  useEffect(() => {
    store.open();
  }, [store]);

  return <StoreContext value={store}>{ready && children}</StoreContext>;
}
