import {useRef, useState} from 'react';
import {SAVE_FAILED} from '../../config/labels';

/** For a form that closes once it is saved: it saves once, however often Save is tapped. */
export function useSave() {
  const underway = useRef(false);
  const [outcome, setOutcome] = useState<'none' | 'saved' | 'failed'>('none');

  async function save(write: () => Promise<void>): Promise<boolean> {
    if (underway.current) {
      return false;
    }
    underway.current = true;
    setOutcome('none');
    try {
      await write();
      setOutcome('saved');
      return true;
    } catch {
      underway.current = false;
      setOutcome('failed');
      return false;
    }
  }

  return {
    save,
    saved: outcome === 'saved',
    failure: outcome === 'failed' ? SAVE_FAILED : null,
  };
}
