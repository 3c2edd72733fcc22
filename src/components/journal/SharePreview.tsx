import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useStorySharing } from '@/hooks/use-story';
import type { Size } from '@/lib/geo/mercator';
import { getImageSize } from '@/lib/journal/share-formats';
import { buildStory, listStoryPhotos, type StorySource } from '@/lib/journal/story';
import { ShareBar } from './ShareBar';
import { StoryView } from './StoryView';

/** The preview is not virtualized, because a capture omits unmounted rows. */
const MAXIMUM_PREVIEW_ITEM_COUNT = 50;

export function SharePreview({ source }: { source: StorySource }): ReactElement {
  const { t } = useTranslation();
  const story = buildStory(source, useFormatter(), t);
  const sharing = useStorySharing(story);
  const storyView = useRef<View>(null);
  const [viewSize, setViewSize] = useState<Size | null>(null);
  const [settledPhotoUris, setSettledPhotoUris] = useState<string[]>([]);

  const isTruncated = story.items.length > MAXIMUM_PREVIEW_ITEM_COUNT;
  const imageSize = viewSize && getImageSize(viewSize);
  const hasAllPhotos = listStoryPhotos(story).every(uri => settledPhotoUris.includes(uri));

  function shareImage(): void {
    if (storyView.current === null || imageSize === null) return;
    sharing.shareStory({ format: 'image', view: storyView.current, size: imageSize });
  }

  return (
    <Screen isScrollable={false} title={t('journal.preview.title')}>
      <ScrollView>
        <View className="gap-2.5 px-4 pb-4">
          {story.omittedCount > 0 && (
            <Banner
              icon={EyeOff}
              title={t('journal.preview.omittedTitle', { count: story.omittedCount })}
              message={t('journal.preview.omittedMessage')}
            />
          )}
          <Card>
            <View
              ref={storyView}
              testID="story"
              collapsable={false}
              className="bg-card"
              onLayout={({ nativeEvent: { layout } }) => {
                // A screen that is covered by another may be laid out without a size.
                if (layout.width > 0) setViewSize(layout);
              }}
            >
              <StoryView
                story={{ ...story, items: story.items.slice(0, MAXIMUM_PREVIEW_ITEM_COUNT) }}
                onPhotoSettled={uri =>
                  setSettledPhotoUris(uris => (uris.includes(uri) ? uris : [...uris, uri]))
                }
              />
            </View>
          </Card>
          {isTruncated && (
            <Text variant="secondary" tone="muted" className="text-center">
              {t('journal.preview.truncated')}
            </Text>
          )}
        </View>
      </ScrollView>
      <ShareBar
        sharing={sharing}
        isTooTall={isTruncated || (viewSize !== null && imageSize === null)}
        isImageReady={imageSize !== null && hasAllPhotos}
        onShareImage={shareImage}
      />
    </Screen>
  );
}
