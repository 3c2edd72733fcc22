import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { TagChip } from '@/components/labels/TagChip';
import { TagPickerSheet } from '@/components/labels/TagPickerSheet';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useTags } from '@/hooks/use-labels';
import type { VisitDraftState } from '@/hooks/use-visit-draft';
import { getNoteLength } from '@/lib/editing/validation';
import { MAXIMUM_NOTE_LENGTH } from '@/lib/labels/limits';

/** The remaining length is shown from this many characters before the limit. */
const COUNTER_THRESHOLD = 500;

/** The tags and the note. A note that is too long is kept, with a message. */
export function NoteCard({
  draft,
  changeDraft,
}: Pick<VisitDraftState, 'draft' | 'changeDraft'>): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tags = useTags().data?.filter(tag => draft.tagIds.includes(tag.id)) ?? [];
  const remainingCount = MAXIMUM_NOTE_LENGTH - getNoteLength(draft.note);
  return (
    <Card>
      <Touchable
        aria-label={[...tags.map(tag => tag.name), t('editing.addTag')].join(', ')}
        className="min-h-11 flex-row flex-wrap items-center gap-1.5 px-3.5 pb-1.5 pt-3.5"
        onPress={() => setIsPickerOpen(true)}
      >
        {tags.map(tag => (
          <TagChip key={tag.id} tag={tag} />
        ))}
        <Chip icon={Plus} label={t('editing.addTag')} color={colors.primary} />
      </Touchable>
      <TextInput
        multiline
        aria-label={t('editing.note.label')}
        placeholder={t('editing.note.placeholder')}
        placeholderTextColor={colors.mutedForeground}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={2}
        textAlignVertical="top"
        className="max-h-[220px] min-h-[64px] px-3.5 pb-3.5 pt-1.5 text-[15px] leading-[21px] text-foreground"
        value={draft.note}
        onChangeText={note => changeDraft({ note })}
      />
      {remainingCount <= COUNTER_THRESHOLD && (
        <View className="px-3.5 pb-2.5">
          {remainingCount < 0 ? (
            <FieldError
              message={t('editing.note.tooLong', {
                count: -remainingCount,
                maximum: MAXIMUM_NOTE_LENGTH,
              })}
            />
          ) : (
            <Text variant="secondary" tone="muted" isTabular>
              {t('editing.note.remaining', { count: remainingCount })}
            </Text>
          )}
        </View>
      )}
      <TagPickerSheet
        isOpen={isPickerOpen}
        selectedIds={draft.tagIds}
        onChange={tagIds => changeDraft({ tagIds })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}
