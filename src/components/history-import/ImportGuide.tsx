import Archive from 'lucide-react-native/icons/archive';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListGroup, SectionTitle } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { MAXIMUM_FILE_MB } from '@/lib/history-import/limits';
import { PALETTE } from '@/lib/theme/colors';

const PHONES = ['ios', 'android'] as const;
const STEPS = ['open', 'find', 'export'] as const;

/** How to export from Google, and what else can be imported. */
export function ImportGuide(): ReactElement {
  const { t } = useTranslation();
  // The history may be on the user's previous phone, so both sets of steps are offered.
  const [phone, setPhone] = useState<(typeof PHONES)[number]>(
    Platform.OS === 'android' ? 'android' : 'ios',
  );
  return (
    <>
      <SectionTitle>{t('historyImport.guide.title')}</SectionTitle>
      <Card className="gap-3.5 p-3.5">
        <SegmentedControl
          options={PHONES.map(value => ({ value, label: t(`historyImport.guide.${value}.name`) }))}
          value={phone}
          onChange={setPhone}
        />
        {STEPS.map((step, index) => (
          <View key={step} accessible className="flex-row gap-3">
            <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-accent">
              <Text
                variant="secondary"
                tone="primary"
                allowFontScaling={false}
                className="font-bold"
              >
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1 pt-0.5">{t(`historyImport.guide.${phone}.${step}`)}</Text>
          </View>
        ))}
      </Card>
      <ListGroup
        title={t('historyImport.formats.title')}
        footer={t('historyImport.formats.footer', { sizeMb: MAXIMUM_FILE_MB })}
      >
        <ListRow
          leading={<IconTile icon={Route} color={PALETTE.teal} />}
          title={t('historyImport.formats.gpx')}
          subtitle={t('historyImport.formats.gpxDetail')}
        />
        <ListRow
          leading={<IconTile icon={Archive} color={PALETTE.green} />}
          title={t('historyImport.formats.bundle')}
          subtitle={t('historyImport.formats.bundleDetail')}
        />
      </ListGroup>
    </>
  );
}
