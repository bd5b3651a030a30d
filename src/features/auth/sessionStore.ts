import { create } from 'zustand';

interface SessionState {
  /** `expired` is signed out with the user's data kept for their next sign-in. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  /** Stays set after sign-out, because signed-in screens render once more before they unmount. */
  userId: string | null;
}

export const useSessionStore = create<SessionState>(() => ({ status: 'restoring', userId: null }));

/** Returns the signed-in user's id. Call it only in signed-in screens. */
export function useUserId(): string {
  const userId = useSessionStore((session) => session.userId);
  if (!userId) throw new Error('useUserId requires a signed-in user');
  return userId;
}
