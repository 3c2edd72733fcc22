import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarNoticeBanner } from '@/components/calendar/CalendarNoticeBanner';
import { CalendarSyncRow } from '@/components/calendar/CalendarSyncRow';
import { TargetCalendarRow } from '@/components/calendar/TargetCalendarRow';
import { HealthSyncRow } from '@/components/health/HealthSyncRow';
import { RecordingCard } from '@/components/recording/RecordingCard';
import { UnitsGroup } from '@/components/settings/UnitsGroup';
import { YourDataGroup } from '@/components/storage/YourDataGroup';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useSettings } from '@/hooks/use-settings';
import { useWidgetConfigs } from '@/hooks/use-widgets';
import { APP_VERSION } from '@/lib/about/about.generated';
import { PALETTE } from '@/lib/theme/colors';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settingsQuery = useSettings();
  return (
    <Screen title={t('settings.title')}>
      <QueryState query={settingsQuery} skeletonHeights={[74, 236, 130, 130]}>
        {({ isRecordingPaused }) => (
          <>
            <RecordingCard isPaused={isRecordingPaused} />
            <CalendarNoticeBanner />
            <ConnectionsGroup />
            <LabelsGroup />
            <UnitsGroup />
            <AboutGroup />
            <YourDataGroup />
            <Text variant="secondary" tone="muted" className="mt-1 text-center">
              {t('settings.footer', { version: APP_VERSION })}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ConnectionsGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { data: settings } = useSettings();
  const widgetCount = useWidgetConfigs().data?.length;
  return (
    <ListGroup title={t('settings.connections')}>
      <CalendarSyncRow />
      {settings?.calendarSync && <TargetCalendarRow calendarId={settings.calendarId} />}
      <HealthSyncRow />
      <ListRow
        title={t('settings.widgets')}
        value={widgetCount ? formatter.formatNumber(widgetCount) : undefined}
        leading={<IconTile icon={LayoutGrid} color={PALETTE.blue} />}
        onPress={() => navigation.navigate('Widgets')}
      />
      <ListRow
        title={t('settings.shortcuts')}
        leading={<IconTile icon={Zap} color={PALETTE.purple} />}
        onPress={() => navigation.navigate('Shortcuts')}
      />
    </ListGroup>
  );
}

function LabelsGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('settings.labels')}>
      <ListRow
        title={t('settings.activities')}
        leading={<IconTile icon={Shapes} color={PALETTE.green} />}
        onPress={() => navigation.navigate('Activities')}
      />
      <ListRow
        title={t('settings.tags')}
        leading={<IconTile icon={Tag} color={PALETTE.indigo} />}
        onPress={() => navigation.navigate('Tags')}
      />
    </ListGroup>
  );
}

function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('settings.appName')}>
      <ListRow
        title={t('settings.privacy.title')}
        leading={<IconTile icon={ShieldCheck} color={PALETTE.blue} />}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title={t('settings.about.title')}
        leading={<IconTile icon={Info} color={PALETTE.grey} />}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
