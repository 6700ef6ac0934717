import {
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import type {Action} from '../../components/Button';
import {Celebration, CELEBRATION_MS} from '../../components/Celebration';
import {Toast} from '../../components/Toast';
import {SAVE_FAILED} from '../../config/labels';
import {requiredContext} from './requiredContext';

const READ_MS = 4_000;
const DECIDE_MS = 10_000;

type Message = {message: string; action?: Action};

function createToasts(
  show: Dispatch<SetStateAction<Message | null>>,
  startCelebrating: () => void,
) {
  /** An Undo that fails is offered again, so that nothing is lost. */
  function offerUndo(message: string, undo: () => Promise<void>) {
    const onPress = () => {
      show(null);
      undo().catch(() => offerUndo(SAVE_FAILED, undo));
    };
    show({message, action: {label: 'Undo', onPress}});
  }

  return {
    offerUndo,
    say: (message: string) => show({message}),
    celebrate(message: string) {
      startCelebrating();
      show({message});
    },
    /** Tells the parent if the write fails, and resolves with whether it worked. */
    attempt: (write: Promise<void>) =>
      write.then(
        () => {
          show(toast =>
            toast?.message === SAVE_FAILED && !toast.action ? null : toast,
          );
          return true;
        },
        () => {
          show({message: SAVE_FAILED});
          return false;
        },
      ),
  };
}

const [ToastContext, useToasts] =
  requiredContext<ReturnType<typeof createToasts>>('Toasts');

export {useToasts};

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<Message | null>(null);
  const [celebrating, setCelebrating] = useState(false);
  const toasts = useMemo(
    () => createToasts(setToast, () => setCelebrating(true)),
    [],
  );

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        toast.action ? DECIDE_MS : READ_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [toast]);

  useEffect(() => {
    if (celebrating) {
      const timer = setTimeout(() => setCelebrating(false), CELEBRATION_MS);
      return () => clearTimeout(timer);
    }
  }, [celebrating]);

  return (
    <ToastContext value={toasts}>
      {children}
      {celebrating && <Celebration />}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
