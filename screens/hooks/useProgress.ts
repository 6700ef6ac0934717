import {
  afterCompleting,
  progressWith,
  withoutProgress,
  withProgress,
  type ProgressChange,
} from '../../rules/progress';
import {toggled} from '../../utils/lists';
import {useStore, useStored} from '../Contexts/FamilyContext';
import {useToasts} from '../Contexts/ToastContext';
import {useToday} from '../Contexts/TodayContext';

/** Today's ticks for one activity, which Detail and play mode share. */
export function useProgress(activityId: string) {
  const store = useStore();
  const {attempt} = useToasts();
  const progress = progressWith(activityId, useStored('progress'), useToday());

  const record = (change: ProgressChange) =>
    attempt(
      store.update('progress', all =>
        withProgress(all, activityId, change, new Date()),
      ),
    );

  return {
    progress,
    record,
    toggleSupply: (id: string) =>
      record(({supplies}) => ({supplies: toggled(supplies, id)})),
    toggleStep: (step: number) =>
      record(({steps}) => ({steps: toggled(steps, step)})),
    complete: () =>
      attempt(
        store.update('progress', all =>
          afterCompleting(all, activityId, new Date()),
        ),
      ),
    forget: () =>
      attempt(
        store.update('progress', all => withoutProgress(all, activityId)),
      ),
  };
}
