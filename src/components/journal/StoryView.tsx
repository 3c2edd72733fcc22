import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { drawRouteSketch, type Route, SKETCH_SIZE } from '@/lib/journal/route-sketch';
import type { Story, StoryItem } from '@/lib/journal/story';
import { Cover } from './Cover';
import { Photo } from './Photo';
import { VisitCard } from './VisitCard';

interface StoryViewProps {
  story: Story;
  /** Called when a photo has loaded or has failed to. */
  onPhotoSettled: (photoUri: string) => void;
}

/** The travelogue as its readers see it. The shared image is a capture of this view. */
export function StoryView({ story, onPhotoSettled }: StoryViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <>
      <View className="min-h-[260px] justify-end gap-1 p-4 pt-36">
        <Cover travelogue={story} isShaded onPhotoSettled={onPhotoSettled} />
        <Text role="heading" variant="display" className="text-[26px] leading-[31px] text-white">
          {story.title}
        </Text>
        <Text variant="label" className="font-medium text-white">
          {story.dates}
        </Text>
      </View>
      <View className="gap-2.5 p-3.5">
        <View className="flex-row justify-around gap-2 py-1">
          {story.totals.map(({ value, label }) => (
            <View key={label} accessible className="shrink items-center">
              <Text variant="headline" className="font-bold">
                {value}
              </Text>
              <Text variant="secondary" tone="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
        {story.route && <RouteCard route={story.route} />}
        {story.items.map(item => (
          <Item key={item.id} item={item} onPhotoSettled={onPhotoSettled} />
        ))}
        <View className="flex-row items-center justify-center gap-1.5 pb-1 pt-3">
          <Leaf size={14} color={colors.primary} />
          <Text variant="caption" tone="muted">
            {t('journal.story.credit')}
          </Text>
        </View>
      </View>
    </>
  );
}

function RouteCard({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const stops = route.stops.map(stop => stop.name).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('journal.story.route', { stops })}
      className="rounded-card bg-accent pb-3"
    >
      <View style={{ aspectRatio: SKETCH_SIZE.width / SKETCH_SIZE.height }}>
        <SvgXml xml={drawRouteSketch(route, colors)} width="100%" height="100%" />
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-0.5 px-3">
        {route.stops.map(({ name, place }, index) => (
          <View key={place.id} className="max-w-full flex-row gap-1">
            <Text variant="secondary" tone="primary" className="font-bold">
              {index + 1}
            </Text>
            <Text variant="secondary" className="shrink">
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Item({
  item,
  onPhotoSettled,
}: Pick<StoryViewProps, 'onPhotoSettled'> & { item: StoryItem }): ReactElement {
  switch (item.type) {
    case 'text':
      return <Text className="px-1 py-1 leading-[23px]">{item.text}</Text>;
    case 'photo':
      return (
        <View className="gap-1.5">
          <Photo block={item} onPhotoSettled={onPhotoSettled} />
          {item.text !== '' && (
            <Text variant="secondary" tone="muted" className="px-1 text-center">
              {item.text}
            </Text>
          )}
        </View>
      );
    case 'visit':
      return (
        <>
          {item.heading && (
            <View role="heading" accessible className="px-1 pt-3">
              {item.heading.ordinal !== null && (
                <Text
                  variant="caption"
                  tone="primary"
                  className="font-bold uppercase tracking-[1px]"
                >
                  {item.heading.ordinal}
                </Text>
              )}
              <Text variant="headline" className="font-bold">
                {item.heading.date}
              </Text>
            </View>
          )}
          <VisitCard {...item} />
        </>
      );
  }
}
