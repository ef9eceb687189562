import { useRef } from 'react';

import { SAVE_FAILED_MESSAGE, showToast } from '@/services/toast';

type RunAction = (action: () => Promise<void>, failureMessage?: string) => void;

/** Returns a runner that ignores calls while an action is pending and shows a toast if it rejects. */
export function useExclusiveAction(): RunAction {
  const isPendingRef = useRef(false);
  return (action, failureMessage = SAVE_FAILED_MESSAGE) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    void action()
      .catch(() => showToast(failureMessage))
      .finally(() => {
        isPendingRef.current = false;
      });
  };
}
