import {dismissedBy} from '../../rules/ranking';
import type {Child, Dismissal} from '../../rules/records';
import {shortNames} from '../../utils/names';
import {useStore, useStored} from '../Contexts/FamilyContext';
import {useToasts} from '../Contexts/ToastContext';

/** The "Not for us" list of these children. */
export function useDismissals(children: readonly Child[]) {
  const store = useStore();
  const {attempt, offerUndo} = useToasts();
  const dismissed = dismissedBy(children, useStored('dismissals'));

  const without = (all: readonly Dismissal[], id: string) =>
    all.filter(
      ({childId, activityId}) =>
        activityId !== id || children.every(child => child.id !== childId),
    );
  const restore = (activityId: string) =>
    store.update('dismissals', all => without(all, activityId));

  async function dismiss(activityId: string) {
    const added = children.map(({id}) => ({childId: id, activityId}));
    if (
      await attempt(
        store.update('dismissals', all => [
          ...without(all, activityId),
          ...added,
        ]),
      )
    ) {
      offerUndo(`We won't suggest this for ${shortNames(children, 'or')}`, () =>
        restore(activityId),
      );
    }
  }

  return {
    dismissed,
    dismiss,
    restore: (activityId: string) => attempt(restore(activityId)),
  };
}
