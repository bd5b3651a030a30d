import { focusManager, matchQuery } from '@tanstack/react-query';

import { integrationsQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import { QueryPersister } from '../../api/queryPersister';
import { deleteUserStorage, getUserStorage } from '../../storage/userStorage';
import { closeUserStores, openUserStores } from '../../storage/userStores';

let openData: { userId: string; stopPersisting(): Promise<void> } | null = null;

/** Loads the query cache and user stores of `userId`, and deletes those of any other user. */
export async function openUserData(userId: string): Promise<void> {
  if (openData?.userId === userId) return;
  await closeUserData();

  const persister = new QueryPersister(queryClient, getUserStorage(userId, 'queries'));
  await Promise.all([deleteUserStorage(userId), openUserStores(userId), persister.start()]);
  // The system may end a background app before the next throttled write.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused) void persister.flush();
  });
  openData = {
    userId,
    stopPersisting() {
      unsubscribeFromFocus();
      return persister.stop();
    },
  };
}

/** Removes the user's data from memory and leaves it in storage. */
export async function closeUserData(): Promise<void> {
  const stopped = openData?.stopPersisting();
  openData = null;
  closeUserStores();
  await stopped;
  queryClient.getMutationCache().clear();
  // Sign in may already be observing the integrations, which belong to no user.
  const { queryKey } = integrationsQueryOptions;
  queryClient.removeQueries({ predicate: (query) => !matchQuery({ queryKey }, query) });
}
