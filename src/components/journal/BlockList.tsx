import { type ReactElement, useRef } from 'react';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Block } from '@/lib/journal/types';
import { ADD_BAR_CLEARANCE } from './AddBlockBar';

/** Leaves horizontal swipes to the back gesture. */
const DRAG_ACTIVATION_OFFSET_Y: [number, number] = [-4, 4];

interface BlockListProps {
  blocks: Block[];
  header: ReactElement;
  emptyContent: ReactElement;
  renderBlock: (block: Block, index: number) => ReactElement;
  /** Keeps the end of the list in view as it grows, after a block was added. */
  followsEnd: boolean;
  onTouchStart: () => void;
  onMoveBlock: (block: Block, toIndex: number) => void;
}

export function BlockList({
  blocks,
  header,
  emptyContent,
  renderBlock,
  followsEnd,
  onTouchStart,
  onMoveBlock,
}: BlockListProps): ReactElement {
  const list = useRef<FlatList<Block>>(null);
  const insets = useSafeAreaInsets();
  return (
    <ReorderableList
      ref={list}
      data={blocks}
      keyExtractor={block => block.id}
      renderItem={({ item, index }) => renderBlock(item, index)}
      panGesture={Gesture.Pan().activeOffsetY(DRAG_ACTIVATION_OFFSET_Y)}
      autoscrollThresholdOffset={{ end: ADD_BAR_CLEARANCE }}
      windowSize={9}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyContent}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: insets.bottom + ADD_BAR_CLEARANCE }}
      onReorder={({ from, to }) => blocks[from] && onMoveBlock(blocks[from], to)}
      onTouchStart={onTouchStart}
      onContentSizeChange={(_width, height) => {
        if (followsEnd) list.current?.scrollToOffset({ offset: height, animated: true });
      }}
    />
  );
}
