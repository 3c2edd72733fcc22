import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { Size } from '@/lib/geo/mercator';
import type { ShareFormat } from '@/lib/journal/share-formats';
import type { Story, StorySource } from '@/lib/journal/story';
import { loadStorySource } from '@/services/journal/load-travelogue';
import { printStory, shareRenderedStory } from '@/services/journal/share-story';
import { useDependencies } from './contexts';
import { useDatabaseQuery } from './use-database';

type ShareRequest = { format: 'pdf' } | { format: 'image'; view: View; size: Size };

export interface StorySharing {
  shareStory(request: ShareRequest): void;
  /** Null unless a file is being rendered. `fraction` runs from 0 to 1. */
  progress: { format: ShareFormat; fraction: number } | null;
  /** True from the request until the share sheet has closed. */
  isBusy: boolean;
  hasFailed: boolean;
}

export function useStorySource(travelogueId: string): UseQueryResult<StorySource | null> {
  const { fileSystem } = useDependencies();
  return useDatabaseQuery(['storySource', travelogueId], database =>
    loadStorySource(database, fileSystem, travelogueId),
  );
}

export function useStorySharing(story: Story): StorySharing {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [progress, setProgress] = useState<StorySharing['progress']>(null);
  const mutation = useMutation({
    async mutationFn(request: ShareRequest) {
      const { format } = request;
      setProgress({ format, fraction: 0 });
      const bytes =
        request.format === 'image'
          ? await dependencies.viewCapturer.captureView(request.view, request.size)
          : await printStory(story, dependencies, t, fraction => setProgress({ format, fraction }));
      setProgress(null);
      await shareRenderedStory({ title: story.title, format, bytes }, dependencies, t);
    },
    onError: () => setProgress(null),
    meta: { errorMessageKey: null },
  });
  return {
    shareStory: mutation.mutate,
    progress,
    isBusy: mutation.isPending,
    hasFailed: mutation.isError,
  };
}
