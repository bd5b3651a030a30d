import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function that calls the latest `handler` and keeps its identity, so that it does not
 * render memoized rows again. Call it from events only.
 */
export function useStableCallback<Arguments extends unknown[], Result>(
  handler: (...handlerArguments: Arguments) => Result,
): (...handlerArguments: Arguments) => Result {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  return useCallback((...handlerArguments) => handlerRef.current(...handlerArguments), []);
}
