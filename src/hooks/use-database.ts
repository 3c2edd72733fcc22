import {
  keepPreviousData,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Queryable } from '@/db/database';
import { useServices } from './contexts';

interface DatabaseQueryOptions {
  /** Shows the previous key's data until the new data has loaded. */
  keepsPreviousData?: boolean;
  isEnabled?: boolean;
}

/** Reads from the database, and again after each commit. `read` must not resolve to undefined. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Queryable) => Promise<Data>,
  { keepsPreviousData = false, isEnabled = true }: DatabaseQueryOptions = {},
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Runs `write` in one transaction. A failure is shown to the user as a toast. */
export function useDatabaseMutation<Input = void, Output = void>(
  write: (transaction: Queryable, input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const { database } = useServices();
  return useMutation({
    mutationFn: (input: Input) => database.runTransaction(transaction => write(transaction, input)),
  });
}
