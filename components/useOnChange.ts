import {useEffect, useRef} from 'react';

/** Acts when the value changes, but not when it first appears: scrolling then would force a layout. */
export function useOnChange(value: unknown, act: () => void): void {
  const last = useRef(value);
  useEffect(() => {
    if (last.current !== value) {
      last.current = value;
      act();
    }
  });
}
