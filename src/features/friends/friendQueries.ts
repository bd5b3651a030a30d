import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';

const friendsQueryOptions = queryOptions({
  queryKey: getUserKey('friends', 'list'),
  queryFn: ({ signal }) => api.get('/friends', { signal }),
});

const REQUESTS = {
  send: (userId: string) => api.post('/friend-requests', { body: { userId } }),
  accept: (userId: string) =>
    api.post('/friend-requests/{user_id}/accept', { path: { user_id: userId } }),
  decline: (userId: string) =>
    api.post('/friend-requests/{user_id}/decline', { path: { user_id: userId } }),
  cancel: (userId: string) =>
    api.delete('/friend-requests/{user_id}', { path: { user_id: userId } }),
  remove: (userId: string) => api.delete('/friends/{user_id}', { path: { user_id: userId } }),
};

export function useFriends() {
  return useQuery(friendsQueryOptions);
}

/** Changes the friendship with the user whose id is passed to `mutate`. */
export function useFriendMutation(action: keyof typeof REQUESTS) {
  return useMutation({
    mutationFn: REQUESTS[action],
    onSuccess: (friendList) => queryClient.setQueryData(friendsQueryOptions.queryKey, friendList),
    // A refusal means that the other user acted first.
    onError: () => void refreshQueries(friendsQueryOptions.queryKey),
  });
}

export function useUserSearch(email: string) {
  return useQuery({
    queryKey: ['userSearch', email],
    queryFn: ({ signal }) => api.post('/friends/search', { body: { email }, signal }),
    meta: { persist: false },
    gcTime: 0,
  });
}
