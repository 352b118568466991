import { useAppRuntime } from '../context/ServicesContext';
import { requestDataDeletion, saveProfile } from '../services/api/account';
import { replaceQueryData } from '../services/queries/cacheUpdates';
import { queryKeys } from '../services/queries/queryKeys';
import { useWriteMutation } from './useWriteMutation';

function mergeProfile(queryClient, profileFields) {
  return replaceQueryData(
    queryClient,
    queryKeys.me,
    (user) => user && { ...user, profile: { ...user.profile, ...profileFields } },
  );
}

export function useSaveProfileMutation() {
  const { httpClient, queryClient } = useAppRuntime();
  return useWriteMutation({
    mutationFn: (profile) => saveProfile(httpClient, profile),
    onSuccess: (profile) => mergeProfile(queryClient, profile),
  });
}

export function useRequestDeletionMutation() {
  const { httpClient, queryClient } = useAppRuntime();
  return useWriteMutation({
    mutationFn: () => requestDataDeletion(httpClient),
    onSuccess: ({ deletionRequestedAt }) => mergeProfile(queryClient, { deletionRequestedAt }),
  });
}
