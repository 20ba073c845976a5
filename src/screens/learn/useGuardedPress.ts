import { useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

type PressHandler = () => void;

/**
 * Returns a wrapper for press handlers. A wrapped handler ignores presses just
 * after the component mounts or after an accepted press, so the second tap of a
 * double tap cannot reach the control that the first one revealed.
 */
export function useGuardedPress(): (handler: PressHandler) => PressHandler {
  const [guardPress] = useState(() => {
    let lastChangeMs = performance.now();
    return (handler: PressHandler) => () => {
      if (performance.now() - lastChangeMs >= DOUBLE_TAP_INTERVAL_MS) {
        lastChangeMs = performance.now();
        handler();
      }
    };
  });
  return guardPress;
}
