import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TagEditorSheet } from '@/components/labels/TagEditorSheet';
import { TRANSPORT_ICONS } from '@/components/labels/transport-icons';
import { QueryState } from '@/components/ui/QueryState';
import { type Tag, useTags } from '@/hooks/use-labels';
import { BUILT_IN_TRANSPORTS } from '@/lib/detection/transport';
import { Tile } from './Tile';

const CELL_CLASSES = 'w-1/4 flex-row p-1';

interface TransportOptionsProps {
  selectedId: string;
  onSelect: (tagId: string) => void;
}

/** The built-in transports, then the user's own, then a tile that creates one. */
export function TransportOptions({ selectedId, onSelect }: TransportOptionsProps): ReactElement {
  const { t } = useTranslation();
  const query = useTags();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  return (
    <>
      <QueryState query={query} skeletonHeights={[144]}>
        {tags => (
          <View role="radiogroup" className="-m-1 flex-row flex-wrap">
            {listTransports(tags).map(tag => (
              <View key={tag.id} className={CELL_CLASSES}>
                <Tile
                  icon={TRANSPORT_ICONS[tag.builtInTransport ?? 'custom']}
                  label={tag.name}
                  isSelected={tag.id === selectedId}
                  onPress={() => onSelect(tag.id)}
                />
              </View>
            ))}
            <View className={CELL_CLASSES}>
              <Tile
                icon={Plus}
                label={t('editing.trip.newTransport')}
                onPress={() => setIsEditorOpen(true)}
              />
            </View>
          </View>
        )}
      </QueryState>
      <TagEditorSheet
        isOpen={isEditorOpen}
        initialKind="transport"
        onSaved={tag => onSelect(tag.id)}
        onClose={() => setIsEditorOpen(false)}
      />
    </>
  );
}

function listTransports(tags: Tag[]): Tag[] {
  const getRank = ({ builtInTransport }: Tag): number =>
    builtInTransport === null
      ? BUILT_IN_TRANSPORTS.length
      : BUILT_IN_TRANSPORTS.indexOf(builtInTransport);
  return tags
    .filter(tag => tag.kind === 'transport')
    .sort((left, right) => getRank(left) - getRank(right));
}
