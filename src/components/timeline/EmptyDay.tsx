import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Illustration } from '@/components/ui/Illustration';
import type { DayKey } from '@/lib/time/days';

/** On a shorter screen the full illustration would push the actions behind the switcher. */
const SHORT_SCREEN_HEIGHT = 700;

export function EmptyDay({ day, isToday }: { day: DayKey; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <EmptyState
      artwork={isShortScreen ? <Illustration size={88} /> : undefined}
      title={t('timeline.empty.title')}
      message={t(isToday ? 'timeline.empty.today' : 'timeline.empty.past')}
    >
      <Button
        variant="secondary"
        icon={Plus}
        label={t('timeline.addVisit')}
        onPress={() => navigation.navigate('NewVisit', { day })}
      />
      <Button
        variant="link"
        label={t('timeline.importHistory')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
