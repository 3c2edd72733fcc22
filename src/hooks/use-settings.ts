import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import type { Settings } from '@/db/schema';
import { useDatabaseMutation, useDatabaseQuery } from './use-database';

export function useSettings(): UseQueryResult<Settings> {
  return useDatabaseQuery(['settings'], getSettings);
}

export function useUpdateSettings(): UseMutationResult<void, Error, Partial<Omit<Settings, 'id'>>> {
  return useDatabaseMutation(updateSettings);
}
