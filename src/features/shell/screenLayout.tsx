import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { IsScreenFocusedContext } from '../../ui';

function ScreenFocusProvider({ children }: { children: ReactNode }) {
  return <IsScreenFocusedContext value={useIsFocused()}>{children}</IsScreenFocusedContext>;
}

/** A stack's `screenLayout`. It hides a screen's sheets while another screen covers it. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
