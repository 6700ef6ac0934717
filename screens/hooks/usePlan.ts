import {useMemo, useState} from 'react';
import type {Activity} from '../../rules/activity';
import {planFor, swapInPlan} from '../../rules/plan';
import {preferring} from '../../utils/lists';
import {useFilters} from '../Contexts/FiltersContext';
import {useRows} from '../Contexts/SuggestionsContext';

/** A pin or a new entry reorders the suggestions, which is no reason to tear up a plan. */
function useSteadyEligible() {
  const {eligible} = useRows();
  const [steady, setSteady] = useState(eligible);
  const known = new Set(steady);
  if (
    eligible.length !== known.size ||
    !eligible.every(activity => known.has(activity))
  ) {
    setSteady(eligible);
  }
  return steady;
}

/** A plan for this many minutes. The parent's swaps last until the plan's inputs change. */
export function usePlan(minutes: number) {
  const eligible = useSteadyEligible();
  const {moment} = useFilters();
  const [passedOver, setPassedOver] = useState<Activity[]>([]);
  const [edit, setEdit] = useState<{of: Activity[]; plan: Activity[]}>();

  const request = useMemo(
    () => ({
      eligible: preferring(
        eligible,
        activity => !passedOver.includes(activity),
      ),
      minutes,
      moment,
    }),
    [eligible, passedOver, minutes, moment],
  );
  const proposed = useMemo(() => planFor(request), [request]);
  const plan = edit?.of === proposed ? edit.plan : proposed;

  return {
    plan,
    /** Returns whether anything could take its place. */
    swap(activity: Activity): boolean {
      const swapped = swapInPlan(plan, activity, request);
      if (swapped) {
        setEdit({of: proposed, plan: swapped});
      }
      return swapped !== null;
    },
    /** Sends these activities to the back of the line, and starts over once all have had a turn. */
    propose() {
      const unseen = plan.filter(activity => !passedOver.includes(activity));
      setPassedOver(unseen.length > 0 ? [...passedOver, ...unseen] : []);
    },
  };
}
