import ImagePlus from 'lucide-react-native/icons/image-plus';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { ActionRow } from './ActionRow';

interface CoverSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  onChoosePhoto: () => void;
  onUseArtwork: () => void;
}

export function CoverSheet({
  isOpen,
  onClose,
  onChoosePhoto,
  onUseArtwork,
}: CoverSheetProps): ReactElement {
  const { t } = useTranslation();
  const actions = [
    { icon: ImagePlus, title: t('journal.cover.choose'), runAction: onChoosePhoto },
    { icon: Mountain, title: t('journal.cover.useArtwork'), runAction: onUseArtwork },
  ];
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('journal.cover.title')}>
      <ListGroup>
        {actions.map(({ icon, title, runAction }) => (
          <ActionRow
            key={title}
            icon={icon}
            title={title}
            onPress={() => {
              onClose();
              runAction();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
