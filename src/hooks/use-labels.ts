import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { listActivities, listTags } from '@/db/repositories/labels';
import type { Activity, Tag } from '@/db/schema';
import type { ActivityDraft } from '@/lib/labels/activities';
import type { TagDraft } from '@/lib/labels/tags';
import { deleteActivity, saveActivity } from '@/services/library/activities';
import { deleteTag, saveTag } from '@/services/library/tags';
import { useDatabaseMutation, useDatabaseQuery } from './use-database';

export type { Activity, Tag };

export function useActivities(): UseQueryResult<Activity[]> {
  return useDatabaseQuery(['activities'], listActivities);
}

export function useSaveActivity(): UseMutationResult<Activity, Error, ActivityDraft> {
  return useDatabaseMutation(saveActivity);
}

export function useDeleteActivity(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(deleteActivity);
}

export function useTags(): UseQueryResult<Tag[]> {
  return useDatabaseQuery(['tags'], listTags);
}

export function useSaveTag(): UseMutationResult<Tag, Error, TagDraft> {
  return useDatabaseMutation(saveTag);
}

export function useDeleteTag(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(deleteTag);
}
