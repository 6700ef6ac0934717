import {useCallback} from 'react';
import type {HistoryEntry} from '../../rules/records';
import {useStore} from '../Contexts/FamilyContext';
import {useToasts} from '../Contexts/ToastContext';

/** Deletes at once, and offers to put the entry back as it was. */
export function useDeleteEntry() {
  const store = useStore();
  const {attempt, offerUndo} = useToasts();
  return useCallback(
    async (entry: HistoryEntry) => {
      const others = (history: readonly HistoryEntry[]) =>
        history.filter(({id}) => id !== entry.id);
      if (await attempt(store.update('history', others))) {
        offerUndo('Entry deleted', () =>
          store.update('history', history => others(history).concat(entry)),
        );
      }
    },
    [store, attempt, offerUndo],
  );
}
