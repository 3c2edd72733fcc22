import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import { getDayInZone } from '@/lib/time/days';

interface DetailHeaderProps {
  avatar: ReactElement;
  title: string;
  description: string;
  /** The start of the first visit or trip. */
  firstStart: number | null;
  /** The zone in which `firstStart` is dated. Defaults to the device's. */
  timeZone?: string;
}

/** The top of Place Detail and Tag Detail. */
export function DetailHeader(props: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { clock } = useDependencies();
  const { avatar, title, description, firstStart, timeZone = clock.getTimeZone() } = props;
  const since =
    firstStart !== null &&
    t('library.since', { month: formatDay(getDayInZone(firstStart, timeZone), 'monthYear') });
  return (
    <View className="flex-row items-center gap-3.5 pb-1.5">
      {avatar}
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary" tone="muted">
          {[description, since].filter(Boolean).join('\n')}
        </Text>
      </View>
    </View>
  );
}
