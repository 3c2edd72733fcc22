import CalendarIcon from 'lucide-react-native/icons/calendar';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DescribedRow } from '@/components/settings/DescribedRow';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Toggle } from '@/components/ui/Toggle';
import { useDependencies } from '@/hooks/contexts';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { PALETTE } from '@/lib/theme/colors';

const DISCLOSURE_GROUPS = {
  whileUsing: [
    { topic: 'maps', icon: MapIcon, color: PALETTE.green },
    { topic: 'search', icon: Search, color: PALETTE.indigo },
    { topic: 'rank', icon: Globe, color: PALETTE.purple },
  ],
  byChoice: [
    { topic: 'calendar', icon: CalendarIcon, color: PALETTE.red },
    { topic: 'backup', icon: Cloud, color: PALETTE.teal },
    { topic: 'sharing', icon: Share, color: PALETTE.orange },
    { topic: 'health', icon: Heart, color: PALETTE.pink },
  ],
} as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const settingsQuery = useSettings();
  return (
    <Screen title={t('settings.privacy.title')}>
      <View className="items-center gap-2 px-3 pb-2 pt-1">
        <Avatar icon={ShieldCheck} color={colors.primary} size={72} />
        <Text role="heading" variant="title" className="mt-1 text-center">
          {t('settings.privacy.heading')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('settings.privacy.summary')}
        </Text>
      </View>
      <QueryState query={settingsQuery} skeletonHeights={[240]}>
        {({ nameLookup, weatherLookup }) => (
          <LookupsGroup isNameLookupOn={nameLookup} isWeatherLookupOn={weatherLookup} />
        )}
      </QueryState>
      <DisclosureGroup group="whileUsing" />
      <DisclosureGroup group="byChoice" />
    </Screen>
  );
}

interface LookupsGroupProps {
  isNameLookupOn: boolean;
  isWeatherLookupOn: boolean;
}

function LookupsGroup({ isNameLookupOn, isWeatherLookupOn }: LookupsGroupProps): ReactElement {
  const { t } = useTranslation();
  const hasWeather = useDependencies().weatherSource !== null;
  const updateSettings = useUpdateSettings();
  return (
    <ListGroup title={t('settings.privacy.lookups')} footer={t('settings.privacy.lookupsFooter')}>
      <DescribedRow
        icon={MapPin}
        color={PALETTE.blue}
        title={t('settings.privacy.names.title')}
        description={t('settings.privacy.names.description')}
        trailing={
          <Toggle
            label={t('settings.privacy.names.title')}
            isOn={isNameLookupOn}
            onChange={nameLookup => updateSettings.mutate({ nameLookup })}
          />
        }
      />
      <DescribedRow
        icon={CloudSun}
        color={PALETTE.yellow}
        title={t('settings.privacy.weather.title')}
        description={t(`settings.privacy.weather.${hasWeather ? 'description' : 'unavailable'}`)}
        trailing={
          <Toggle
            label={t('settings.privacy.weather.title')}
            isOn={isWeatherLookupOn}
            onChange={weatherLookup => updateSettings.mutate({ weatherLookup })}
          />
        }
      />
    </ListGroup>
  );
}

function DisclosureGroup({ group }: { group: keyof typeof DISCLOSURE_GROUPS }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t(`settings.privacy.${group}`)}>
      {DISCLOSURE_GROUPS[group].map(({ topic, icon, color }) => (
        <DescribedRow
          key={topic}
          icon={icon}
          color={color}
          title={t(`settings.privacy.${topic}.title`)}
          description={t(`settings.privacy.${topic}.description`)}
        />
      ))}
    </ListGroup>
  );
}
