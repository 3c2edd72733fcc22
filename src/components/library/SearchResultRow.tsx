import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';
import { TagChip } from '@/components/labels/TagChip';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import { containsAnyTerm, createExcerpt } from '@/lib/text/search-terms';
import type { TimelineVisit } from '@/lib/timeline/types';
import type { SpanDescription } from './use-span-description';

interface SearchResultRowProps {
  visit: TimelineVisit;
  description: SpanDescription;
  terms: string[];
  onPress: () => void;
}

export function SearchResultRow(props: SearchResultRowProps): ReactElement {
  const { visit, description, terms, onPress } = props;
  const placeName = useFormatter().formatPlaceName(visit.place);
  const details = [description.shortDate, description.duration, visit.place.city].filter(Boolean);
  const excerpt = createExcerpt(visit.note, terms);
  const spokenParts = [placeName, ...details, excerpt, ...visit.tags.map(tag => tag.name)];
  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      className="flex-row gap-3 px-3.5 py-2.5 active:bg-muted active:opacity-100"
      onPress={onPress}
    >
      <Avatar symbol={visit.activity.symbol} color={visit.activity.color} size={40} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {highlightTerms(placeName, terms)}
        </Text>
        <Text variant="secondary" tone="muted">
          {details.join(' · ')}
        </Text>
        {excerpt !== '' && (
          <Text variant="secondary" numberOfLines={2} className="mt-1">
            {highlightTerms(excerpt, terms)}
          </Text>
        )}
        {visit.tags.length > 0 && (
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            {visit.tags.map(tag => (
              <TagChip key={tag.id} tag={tag} />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}

function highlightTerms(text: string, terms: string[]): ReactNode[] {
  return text.split(/(\s+)/).map((word, index) =>
    containsAnyTerm(word, terms) ? (
      <NativeText key={index} className="font-semibold text-primary">
        {word}
      </NativeText>
    ) : (
      word
    ),
  );
}
