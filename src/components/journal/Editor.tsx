import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { DiscardSheet } from '@/components/app/DiscardSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTravelogueEditor } from '@/hooks/use-travelogue-editor';
import { type TravelogueText, useTravelogueText } from '@/hooks/use-travelogue-text';
import { applyTextEdits } from '@/lib/journal/text-edits';
import type { Block, TravelogueContent } from '@/lib/journal/types';
import { AddBlockBar } from './AddBlockBar';
import { BlockList } from './BlockList';
import { BlockOptionsSheet } from './BlockOptionsSheet';
import { BlockRow } from './BlockRow';
import { CoverSheet } from './CoverSheet';
import { DatesSheet } from './DatesSheet';
import { EditorHeader } from './EditorHeader';
import { FirstDraftCard } from './FirstDraftCard';
import { usePhotoActions } from './use-photo-actions';
import { VisitPickerSheet } from './VisitPickerSheet';

type OpenSheet = { name: 'cover' | 'dates' | 'visits' } | { name: 'block'; blockId: string };

export function Editor({
  storedTravelogue,
}: {
  storedTravelogue: TravelogueContent;
}): ReactElement {
  const { t } = useTranslation();
  const editor = useTravelogueEditor(storedTravelogue.id);
  const text = useTravelogueText(storedTravelogue.id);
  const travelogue = applyTextEdits(storedTravelogue, text.edits, t('journal.untitled'));
  const photos = usePhotoActions(travelogue, editor);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [newTextId, setNewTextId] = useState<string | null>(null);
  const [followsEnd, setFollowsEnd] = useState(false);
  const closeSheet = (): void => setSheet(null);

  function openSheet(nextSheet: OpenSheet): void {
    setFollowsEnd(false);
    setSheet(nextSheet);
  }

  const showBlockOptions = (blockId: string): void => openSheet({ name: 'block', blockId });
  // A row that is mounted again, after scrolling or a move, must not take the keyboard again.
  const endAutoFocus = (blockId: string): void => setNewTextId(id => (id === blockId ? null : id));

  function addBlock(type: Block['type']): void {
    if (type === 'visit') return openSheet({ name: 'visits' });
    setFollowsEnd(true);
    if (type === 'text') setNewTextId(editor.addText());
    else photos.addPhotos();
  }

  return (
    <Screen
      isScrollable={false}
      actions={<EditorActions travelogueId={travelogue.id} text={text} />}
    >
      {text.hasSaveFailed && <SaveFailedBanner onRetry={() => text.saveNow()} />}
      <View className="flex-1">
        <BlockList
          blocks={travelogue.blocks}
          header={
            <EditorHeader
              travelogue={travelogue}
              onChangeTitle={text.setTitle}
              onEditCover={() =>
                travelogue.coverUri === null ? photos.chooseCover() : openSheet({ name: 'cover' })
              }
              onEditDates={() => openSheet({ name: 'dates' })}
            />
          }
          emptyContent={<FirstDraftCard range={travelogue} onAddVisits={editor.addVisits} />}
          renderBlock={(block, index) => (
            <BlockRow
              block={block}
              index={index}
              autoFocus={block.id === newTextId}
              onBlur={endAutoFocus}
              onChangeText={text.setBlockText}
              onShowOptions={showBlockOptions}
            />
          )}
          followsEnd={followsEnd}
          onTouchStart={() => setFollowsEnd(false)}
          onMoveBlock={editor.moveBlock}
        />
        <AddBlockBar isAddingPhotos={photos.isAddingPhotos} onAdd={addBlock} />
      </View>
      <CoverSheet
        isOpen={sheet?.name === 'cover'}
        onChoosePhoto={photos.chooseCover}
        onUseArtwork={() => photos.changeCover(null)}
        onClose={closeSheet}
      />
      <DatesSheet
        isOpen={sheet?.name === 'dates'}
        title={t('journal.dates.title')}
        initialRange={travelogue}
        confirmLabel={t('common.done')}
        onConfirm={range => {
          closeSheet();
          editor.setDates(range);
        }}
        onClose={closeSheet}
      />
      <VisitPickerSheet
        isOpen={sheet?.name === 'visits'}
        travelogue={travelogue}
        onAddVisits={visitIds => {
          setFollowsEnd(travelogue.blocks.length > 0);
          editor.addVisits(visitIds);
        }}
        onEditDates={() => openSheet({ name: 'dates' })}
        onClose={closeSheet}
      />
      <BlockOptionsSheet
        blocks={travelogue.blocks}
        blockId={sheet?.name === 'block' ? sheet.blockId : null}
        editor={editor}
        onUseAsCover={photos.changeCover}
        onClose={closeSheet}
      />
      <DiscardSheet hasUnsavedChanges={text.hasSaveFailed} />
    </Screen>
  );
}

function EditorActions({
  travelogueId,
  text,
}: {
  travelogueId: string;
  text: TravelogueText;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <Text
        aria-live="polite"
        variant="secondary"
        tone={text.hasSaveFailed ? 'destructive' : 'muted'}
        maxFontSizeMultiplier={1.2}
        className="font-medium"
      >
        {t(text.hasSaveFailed ? 'journal.editor.notSaved' : 'journal.editor.saved')}
      </Text>
      <Button
        icon={Share}
        label={t('journal.share')}
        onPress={() => {
          Keyboard.dismiss();
          text.saveNow(() => navigation.navigate('TravelogueShare', { travelogueId }));
        }}
      />
    </View>
  );
}

function SaveFailedBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-4 pb-2.5">
      <Banner
        icon={TriangleAlert}
        title={t('journal.editor.saveFailedTitle')}
        message={t('journal.editor.saveFailedMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}
