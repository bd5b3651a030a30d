import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { parseJson } from '../lib/parseJson';
import { getUserStorage, type ScopedStorage } from './userStorage';

interface UserStoreOptions<State> {
  /** The storage key, unique in the app. */
  name: string;
  /** Stored state that does not match is replaced by `initialState`. */
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
}

let storage: ScopedStorage | null = null;
// Routes load lazily, so a store can be created after sign-in. It reads this map synchronously.
let storedStates = new Map<string, string>();
const stateLoaders = new Map<string, () => void>();

/**
 * Creates a zustand store that belongs to the signed-in user: saved on every change, loaded before
 * any signed-in screen renders, and cleared at sign-out. The state is plain JSON, so write actions
 * as functions that call `setState`.
 */
export function createUserStore<State extends object>({
  name,
  schema,
  initialState,
}: UserStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const readState = () => parseJson(storedStates.get(name), schema) ?? initialState;
  const useStore = create<State>(readState);
  stateLoaders.set(name, () => useStore.setState(readState(), true));
  useStore.subscribe((state) => {
    void storage?.writeEntries([[name, JSON.stringify(state)]]);
  });
  return useStore;
}

function replaceStates(states: Map<string, string>): void {
  storage = null;
  storedStates = states;
  stateLoaders.forEach((loadState) => loadState());
}

export async function openUserStores(userId: string): Promise<void> {
  const userStorage = getUserStorage(userId, 'stores');
  replaceStates(new Map(await userStorage.readEntries()));
  storage = userStorage;
}

/** Resets every store to its initial state and stops saving. Stored data stays. */
export function closeUserStores(): void {
  replaceStates(new Map());
}
