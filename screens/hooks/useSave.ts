import {useRef, useState} from 'react';
import {SAVE_FAILED} from '../../config/labels';

type Stage = 'unsaved' | 'saving' | 'saved' | 'failed';

const nextFrame = () =>
  new Promise<void>(resolve =>
    requestAnimationFrame(() => setTimeout(resolve)),
  );

/** For a form that closes once it is saved: it saves once, however often Save is tapped. */
export function useSave() {
  const underway = useRef(false);
  const [stage, setStage] = useState<Stage>('unsaved');

  async function save(write: () => Promise<void>): Promise<boolean> {
    if (underway.current) {
      return false;
    }
    underway.current = true;
    setStage('saving');
    try {
      // Encoding years of history holds the thread, so the button answers first.
      await nextFrame();
      await write();
      setStage('saved');
      return true;
    } catch {
      underway.current = false;
      setStage('failed');
      return false;
    }
  }

  return {
    save,
    busy: stage === 'saving' || stage === 'saved',
    saved: stage === 'saved',
    failure: stage === 'failed' ? SAVE_FAILED : null,
  };
}
