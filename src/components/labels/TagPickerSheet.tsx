import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { type Tag, useSaveTag, useTags } from '@/hooks/use-labels';
import { findLeastUsedColor } from '@/lib/labels/colors';
import { findNameProblem, getTagNameRule } from '@/lib/labels/names';
import { type TagKind, VISIT_TAG_KINDS } from '@/lib/labels/tags';
import { foldText } from '@/lib/text/fold-text';
import { ManageRow } from './ManageRow';
import { NameField } from './NameField';
import { getTagIcon } from './tag-icons';

interface TagPickerSheetProps {
  isOpen: boolean;
  selectedIds: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

/** Selects a visit's person and general tags, and creates new ones from the typed text. */
export function TagPickerSheet(props: TagPickerSheetProps): ReactElement {
  const { isOpen, selectedIds, onChange, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTags();
  return (
    <Sheet isTall isOpen={isOpen} onClose={onClose}>
      <View className="flex-row items-center justify-between pl-1">
        <Text role="heading" variant="title">
          {t('library.tags.title')}
        </Text>
        <Button label={t('common.done')} onPress={onClose} />
      </View>
      <QueryState query={query} skeletonHeights={[48, 160]}>
        {tags => <TagOptions tags={tags} selectedIds={selectedIds} onChange={onChange} />}
      </QueryState>
      <ManageRow
        title={t('library.tags.manage')}
        onPress={() => {
          onClose();
          navigation.navigate('Tags');
        }}
      />
    </Sheet>
  );
}

type TagOptionsProps = Pick<TagPickerSheetProps, 'selectedIds' | 'onChange'> & { tags: Tag[] };

function TagOptions({ tags, selectedIds, onChange }: TagOptionsProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const filter = foldText(text.trim());
  const matchingTags = tags.filter(tag => foldText(tag.name).includes(filter));
  const hasVisitTags = tags.some(tag => tag.kind !== 'transport');

  function toggleTag({ id }: Tag): void {
    setText('');
    onChange(
      selectedIds.includes(id) ? selectedIds.filter(other => other !== id) : [...selectedIds, id],
    );
  }

  return (
    <>
      <NameField
        isLabelHidden
        icon={Search}
        label={t('library.tags.findOrCreate')}
        placeholder={t('library.tags.findOrCreate')}
        value={text}
        rule={getTagNameRule(tags, 'general')}
        wasSubmitted={false}
        autoCorrect={false}
        onChangeText={setText}
      />
      {!hasVisitTags && filter === '' && (
        <Text tone="muted" className="px-1">
          {t('library.tags.pickerHint')}
        </Text>
      )}
      {VISIT_TAG_KINDS.map(kind => {
        const rows = matchingTags
          .filter(tag => tag.kind === kind)
          .map(tag => (
            <ListRow
              key={tag.id}
              title={tag.name}
              leading={<IconTile icon={getTagIcon(tag)} color={tag.color} shape="circle" />}
              isSelected={selectedIds.includes(tag.id)}
              onPress={() => toggleTag(tag)}
            />
          ));
        const canCreate = findNameProblem(text, getTagNameRule(tags, kind)) === null;
        if (rows.length === 0 && !canCreate) return null;
        return (
          <ListGroup key={kind} title={t(`library.tags.group.${kind}`)}>
            {rows}
            {canCreate && (
              <CreateTagRow name={text.trim()} kind={kind} tags={tags} onCreated={toggleTag} />
            )}
          </ListGroup>
        );
      })}
    </>
  );
}

interface CreateTagRowProps {
  name: string;
  kind: Exclude<TagKind, 'transport'>;
  tags: Tag[];
  onCreated: (tag: Tag) => void;
}

function CreateTagRow({ name, kind, tags, onCreated }: CreateTagRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const saveTag = useSaveTag();

  function createTag(): void {
    if (saveTag.isPending) return;
    // The new tag replaces this row, and `mutate` drops its callbacks on unmount. A failure is
    // shown as a toast.
    saveTag
      .mutateAsync({ name, kind, color: findLeastUsedColor(tags) })
      .then(onCreated, () => undefined);
  }

  return (
    <ListRow
      tone="primary"
      title={t(`library.tags.create.${kind}`, { name })}
      leading={
        <View className="h-[30px] w-[30px] items-center justify-center rounded-full bg-accent">
          <Plus size={17} color={colors.primary} strokeWidth={2.5} />
        </View>
      }
      trailing={null}
      onPress={createTag}
    />
  );
}
