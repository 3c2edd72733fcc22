import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getTagIcon } from '@/components/labels/tag-icons';
import { SearchResultList } from '@/components/library/SearchResultList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useTags } from '@/hooks/use-labels';
import { useSearch } from '@/hooks/use-search';
import { parseSearchTerms } from '@/lib/text/search-terms';
import { PALETTE } from '@/lib/theme/colors';

const PAGE_SIZE = 30;
const MAXIMUM_TEXT_LENGTH = 100;
const MAXIMUM_SUGGESTION_COUNT = 8;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ text, limit }, setInput] = useState({ text: '', limit: PAGE_SIZE });
  const changeText = (newText: string): void => setInput({ text: newText, limit: PAGE_SIZE });
  const query = useSearch(parseSearchTerms(text), limit);

  return (
    <Screen title={t('library.search.title')} isScrollable={false}>
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <View className="flex-1">
          <TextField
            autoFocus
            isLabelHidden
            icon={Search}
            label={t('library.search.label')}
            placeholder={t('library.search.placeholder')}
            value={text}
            maxLength={MAXIMUM_TEXT_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={changeText}
          />
        </View>
        {text !== '' && (
          <IconButton icon={X} label={t('library.search.clear')} onPress={() => changeText('')} />
        )}
      </View>
      {query.data?.items.length ? (
        <SearchResultList
          results={query.data}
          onEndReached={() => setInput({ text, limit: limit + PAGE_SIZE })}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="px-4">
          <QueryState query={query} skeletonHeights={[64, 64, 64]}>
            {({ terms }) =>
              terms.length === 0 ? (
                <Introduction onSelect={changeText} />
              ) : (
                <NoResults text={text} />
              )
            }
          </QueryState>
        </ScrollView>
      )}
    </Screen>
  );
}

/** Explains what can be searched, and offers the user's tags as first searches. */
function Introduction({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  const suggestions = tags
    .filter(tag => tag.kind !== 'transport')
    .slice(0, MAXIMUM_SUGGESTION_COUNT);
  return (
    <EmptyState title={t('library.search.introTitle')} message={t('library.search.introMessage')}>
      <View className="flex-row flex-wrap justify-center gap-2">
        {suggestions.map(tag => (
          <Button
            key={tag.id}
            variant="neutral"
            className="max-w-full"
            icon={getTagIcon(tag)}
            label={tag.name}
            onPress={() => onSelect(tag.name)}
          />
        ))}
      </View>
    </EmptyState>
  );
}

function NoResults({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      artwork={<Avatar icon={SearchX} color={PALETTE.grey} size={88} />}
      title={t('library.search.noResultsTitle')}
      message={t('library.search.noResultsMessage', { text: text.trim() })}
    />
  );
}
