import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndoToast } from '@/components/editing/use-undo-toast';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/contexts';
import { useEndOpenVisit } from '@/hooks/use-editing';
import { PALETTE } from '@/lib/theme/colors';
import type { DayKey } from '@/lib/time/days';

/** A button in the top corner of its parent, and the actions on the day that it opens. */
export function DayMenu({
  day,
  hasOpenVisit,
}: {
  day: DayKey;
  hasOpenVisit: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const showUndoToast = useUndoToast();
  const ending = useEndOpenVisit();
  const [isOpen, setIsOpen] = useState(false);

  function addVisit(): void {
    setIsOpen(false);
    navigation.navigate('NewVisit', { day });
  }

  function endVisit(): void {
    setIsOpen(false);
    ending.mutate(undefined, {
      onSuccess: edit => edit && showUndoToast(t('timeline.menu.ended'), edit),
    });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('timeline.menu.open')}
        className="absolute right-2 top-2"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={formatter.formatDay(day, 'weekdayDayMonth')}
        onClose={() => setIsOpen(false)}
      >
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Plus} color={PALETTE.green} />}
            title={t('timeline.addVisit')}
            onPress={addVisit}
          />
          {hasOpenVisit && (
            <ListRow
              leading={<IconTile icon={LogOut} color={PALETTE.orange} />}
              title={t('timeline.menu.endVisit')}
              subtitle={t('timeline.menu.endVisitHint')}
              trailing={null}
              onPress={endVisit}
            />
          )}
        </ListGroup>
      </Sheet>
    </>
  );
}
