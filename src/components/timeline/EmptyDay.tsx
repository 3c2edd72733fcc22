import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { DayKey } from '@/lib/time/days';

export function EmptyDay({ day, isToday }: { day: DayKey; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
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
