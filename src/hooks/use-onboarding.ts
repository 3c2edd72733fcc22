import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDependencies } from './contexts';

const ONBOARDING_KEY = 'hasCompletedOnboarding';

export function useIsOnboarded(): UseQueryResult<boolean> {
  const { preferences } = useDependencies();
  return useQuery({
    queryKey: [ONBOARDING_KEY],
    queryFn: async () => (await preferences.getItem(ONBOARDING_KEY)) === 'true',
  });
}

/** True opens the Home hub; false returns to onboarding. */
export function useSetOnboarded(): UseMutationResult<void, Error, boolean> {
  const { preferences } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isOnboarded: boolean) => preferences.setItem(ONBOARDING_KEY, String(isOnboarded)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [ONBOARDING_KEY] }),
  });
}
