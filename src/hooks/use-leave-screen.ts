import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `leaveScreen` in the render after `startLeaving`, by when `isLeaving` has switched off
 * the prompt about unsaved changes.
 */
export function useLeaveScreen(leaveScreen: () => void): {
  isLeaving: boolean;
  startLeaving: () => void;
} {
  const [isLeaving, setIsLeaving] = useState(false);
  const leave = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (isLeaving) leave();
  }, [isLeaving]);
  return { isLeaving, startLeaving: () => setIsLeaving(true) };
}
