import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTagIcon } from '@/components/labels/tag-icons';
import { TagEditorSheet } from '@/components/labels/TagEditorSheet';
import { UsageRow } from '@/components/library/UsageRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Illustration } from '@/components/ui/Illustration';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { type TagWithUsage, useTagUsage } from '@/hooks/use-label-usage';
import { LISTED_TAG_KINDS, type TagKind } from '@/lib/labels/tags';
import { getUsageUnit } from '@/lib/labels/usage';

export function TagsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTagUsage();
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = (): void => setIsCreating(true);
  return (
    <Screen
      title={t('library.tags.title')}
      actions={<IconButton icon={Plus} label={t('library.tags.new')} onPress={startCreating} />}
    >
      <QueryState query={query} skeletonHeights={[190, 190, 340]}>
        {tags => (
          <>
            {tags.every(tag => tag.kind === 'transport') && (
              <EmptyState
                artwork={<Illustration size={112} />}
                title={t('library.tags.emptyTitle')}
                message={t('library.tags.emptyMessage')}
              >
                <Button icon={Plus} label={t('library.tags.emptyAction')} onPress={startCreating} />
              </EmptyState>
            )}
            {LISTED_TAG_KINDS.map(kind => (
              <TagGroup key={kind} kind={kind} tags={tags.filter(tag => tag.kind === kind)} />
            ))}
          </>
        )}
      </QueryState>
      <TagEditorSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
    </Screen>
  );
}

/** The tags of one kind, most used first. */
function TagGroup({ kind, tags }: { kind: TagKind; tags: TagWithUsage[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (tags.length === 0) return null;
  const sortedTags = [...tags].sort((left, right) => right.usage.count - left.usage.count);
  return (
    <ListGroup title={t(`library.tags.group.${kind}`)}>
      {sortedTags.map(tag => (
        <UsageRow
          key={tag.id}
          title={tag.name}
          usage={tag.usage}
          unit={getUsageUnit(kind)}
          leading={<IconTile icon={getTagIcon(tag)} color={tag.color} shape="circle" />}
          onPress={() => navigation.navigate('TagDetail', { tagId: tag.id })}
        />
      ))}
    </ListGroup>
  );
}
