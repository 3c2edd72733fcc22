import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { type Tag, useSaveTag, useTags } from '@/hooks/use-labels';
import { findLeastUsedColor } from '@/lib/labels/colors';
import { findNameProblem, getTagNameRule } from '@/lib/labels/names';
import { LISTED_TAG_KINDS, type TagDraft, type TagKind, VISIT_TAG_KINDS } from '@/lib/labels/tags';
import { ColorField } from './ColorField';
import { EditorSheet, type EditorState } from './EditorSheet';
import { NameField } from './NameField';

interface TagEditorSheetProps {
  isOpen: boolean;
  /** The tag to edit. Without it, the sheet creates one. */
  tag?: Tag;
  initialKind?: TagKind;
  /** Called after `onClose`. */
  onSaved?: (tag: Tag) => void;
  onClose: () => void;
}

export function TagEditorSheet(props: TagEditorSheetProps): ReactElement {
  const { isOpen, tag, onSaved, onClose } = props;
  const { t } = useTranslation();
  const { data: tags = [] } = useTags();
  const kind = tag?.kind ?? props.initialKind;
  const newTag = { name: '', kind: kind ?? 'person', color: findLeastUsedColor(tags) };
  const newTitle = t(kind === 'transport' ? 'library.tags.newTransport' : 'library.tags.new');
  return (
    <EditorSheet<TagDraft>
      isOpen={isOpen}
      title={tag ? t('library.tags.edit') : newTitle}
      initialDraft={tag ?? newTag}
      onClose={onClose}
    >
      {editor => (
        <TagForm
          {...editor}
          tags={tags}
          kinds={listSelectableKinds(kind)}
          onSaved={savedTag => {
            onClose();
            onSaved?.(savedTag);
          }}
        />
      )}
    </EditorSheet>
  );
}

/** Trips have transport tags and visits have the others, so a tag cannot cross between the two. */
function listSelectableKinds(kind: TagKind | undefined): readonly TagKind[] {
  if (kind === undefined) return LISTED_TAG_KINDS;
  return kind === 'transport' ? [kind] : VISIT_TAG_KINDS;
}

interface TagFormProps extends EditorState<TagDraft> {
  tags: Tag[];
  kinds: readonly TagKind[];
  onSaved: (tag: Tag) => void;
}

function TagForm({ draft, changeDraft, tags, kinds, onSaved }: TagFormProps): ReactElement {
  const { t } = useTranslation();
  const saveTag = useSaveTag();
  const [wasRejected, setWasRejected] = useState(false);
  const rule = getTagNameRule(tags, draft.kind, draft.id);

  function submitForm(): void {
    const isValid = findNameProblem(draft.name, rule) === null;
    setWasRejected(!isValid);
    if (isValid) saveTag.mutate(draft, { onSuccess: onSaved });
  }

  return (
    <>
      {kinds.length > 1 && (
        <SegmentedControl
          options={kinds.map(kind => ({ value: kind, label: t(`library.tags.kind.${kind}`) }))}
          value={draft.kind}
          onChange={kind => changeDraft({ kind })}
        />
      )}
      <NameField
        value={draft.name}
        rule={rule}
        wasSubmitted={wasRejected}
        placeholder={t(`library.tags.placeholder.${draft.kind}`)}
        onChangeText={name => changeDraft({ name })}
      />
      <ColorField value={draft.color} onChange={color => changeDraft({ color })} />
      <Button
        size="large"
        haptic="success"
        className="mt-1"
        label={t('library.tags.save')}
        isBusy={saveTag.isPending}
        onPress={submitForm}
      />
    </>
  );
}
