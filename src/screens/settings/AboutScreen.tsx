import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Code from 'lucide-react-native/icons/code';
import Flag from 'lucide-react-native/icons/flag';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DescribedRow } from '@/components/settings/DescribedRow';
import { Illustration } from '@/components/ui/Illustration';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { APP_VERSION } from '@/lib/about/about.generated';
import { PALETTE } from '@/lib/theme/colors';

const DATA_CREDITS = [
  { topic: 'maps', icon: MapIcon, color: PALETTE.green },
  { topic: 'weather', icon: CloudSun, color: PALETTE.yellow },
  { topic: 'timeZones', icon: Clock, color: PALETTE.indigo },
  { topic: 'countries', icon: Flag, color: PALETTE.red },
  { topic: 'weeks', icon: CalendarDays, color: PALETTE.teal },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.about.title')}>
      <View className="items-center pb-2 pt-1">
        <Illustration size={112} />
        <Text role="heading" variant="title" className="mt-3">
          {t('settings.appName')}
        </Text>
        <Text tone="muted">{t('settings.about.version', { version: APP_VERSION })}</Text>
      </View>
      <ListGroup title={t('settings.about.dataCredits')}>
        {DATA_CREDITS.map(({ topic, icon, color }) => (
          <DescribedRow
            key={topic}
            icon={icon}
            color={color}
            title={t(`settings.about.${topic}.title`)}
            description={t(`settings.about.${topic}.credit`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.about.software')}>
        <ListRow
          title={t('settings.about.licenses')}
          leading={<IconTile icon={Code} color={PALETTE.grey} />}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ListGroup>
    </Screen>
  );
}
