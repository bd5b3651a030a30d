import { router, useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';

import { recordCurrentPath, takeReturnPath } from './returnPath';

/** Reopens the screen that a sign-in interrupted. A component, so only it re-renders per route. */
export function ReturnPathTracker() {
  const path = useUnstableGlobalHref();

  useEffect(() => recordCurrentPath(path), [path]);

  useEffect(() => {
    const returnPath = takeReturnPath();
    if (returnPath && returnPath !== '/') router.push(returnPath);
  }, []);

  return null;
}
