import {useState} from 'react';
import type {Activity} from '../../rules/activity';
import {needsPhoneAway, nextStep} from '../../rules/progress';
import {including} from '../../utils/lists';
import {useProgress} from './useProgress';

/** A number is the position of a step. */
export type PlayPage = 'supplies' | number | 'all-steps' | 'phone-away';

type Turns = {
  page: PlayPage;
  nextLabel: string;
  back?(): void;
  /** Missing on the last page. */
  next?(): void;
};

/** Where play mode is and where it can go. A page turns at once, and its tick is saved behind it. */
export function usePlayPages(activity: Activity, resume = false): Turns {
  const {progress, record} = useProgress(activity.id);
  const afterSupplies = needsPhoneAway(activity)
    ? 'all-steps'
    : nextStep(activity, progress);
  const [page, setPage] = useState<PlayPage>(
    resume && progress.started ? afterSupplies : 'supplies',
  );

  const turnTo = (to: PlayPage) => () => setPage(to);
  const tickAndTurnTo = (to: number, step: number, done: boolean) => () => {
    setPage(to);
    record(({steps}) => ({started: true, steps: including(steps, step, done)}));
  };
  const start = () => {
    setPage(afterSupplies);
    record(() => ({started: true}));
  };

  switch (page) {
    case 'supplies':
      return {page, nextLabel: "We're ready", next: start};
    case 'all-steps':
      return {
        page,
        nextLabel: "I've read them",
        back: turnTo('supplies'),
        next: turnTo('phone-away'),
      };
    case 'phone-away':
      return {page, nextLabel: 'Finish', back: turnTo('all-steps')};
    default: {
      const back =
        page === 0
          ? turnTo('supplies')
          : tickAndTurnTo(page - 1, page - 1, false);
      return page === activity.steps.length - 1
        ? {page, nextLabel: 'Finish', back}
        : {
            page,
            nextLabel: 'Next step',
            back,
            next: tickAndTurnTo(page + 1, page, true),
          };
    }
  }
}
