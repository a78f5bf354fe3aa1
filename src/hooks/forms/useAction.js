import { useRef } from 'react';
import { showToast } from '../../store/toasts.js';
import { describeError } from '../../utils/errorText.js';

/** Wraps an asynchronous tap handler: taps during a run are ignored, and a failure is shown. */
export function useAction(handler) {
  const isRunning = useRef(false);
  return async (...handlerArguments) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await handler(...handlerArguments);
    } catch (error) {
      showToast(describeError(error), 'red');
    } finally {
      isRunning.current = false;
    }
  };
}
