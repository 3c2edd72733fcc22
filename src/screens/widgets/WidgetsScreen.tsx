import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LiveFace } from '@/components/widgets/LiveFace';
import { StepList } from '@/components/widgets/StepList';
import { WIDGET_HEIGHT, WidgetPreview } from '@/components/widgets/WidgetPreview';
import { useDependencies } from '@/hooks/contexts';
import { useWidgetConfigs } from '@/hooks/use-widgets';
import { createAppNotice } from '@/lib/widgets/faces';
import type { WidgetConfig } from '@/lib/widgets/widget-config';

export function WidgetsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const configs = useWidgetConfigs();
  const addWidget = (): void => navigation.navigate('WidgetEditor', {});
  const hasWidgets = (configs.data?.length ?? 0) > 0;
  return (
    <Screen
      title={t('widgets.title')}
      actions={
        hasWidgets && (
          <IconButton variant="primary" icon={Plus} label={t('widgets.add')} onPress={addWidget} />
        )
      }
    >
      <QueryState query={configs} skeletonHeights={[WIDGET_HEIGHT, WIDGET_HEIGHT]}>
        {savedConfigs =>
          hasWidgets ? (
            <>
              {savedConfigs.map(config => (
                <SavedWidget key={config.id} config={config} />
              ))}
              <HomeScreenHelp />
            </>
          ) : (
            <EmptyState title={t('widgets.empty.title')} message={t('widgets.empty.message')}>
              <Button icon={Plus} label={t('widgets.add')} onPress={addWidget} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function SavedWidget({ config }: { config: WidgetConfig }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LiveFace config={config}>
      {(face, name) => (
        <Touchable
          aria-label={t('widgets.edit', { name })}
          accessibilityHint={face.accessibilityLabel}
          onPress={() => navigation.navigate('WidgetEditor', { config })}
        >
          <WidgetPreview face={face} size="medium" />
        </Touchable>
      )}
    </LiveFace>
  );
}

function HomeScreenHelp(): ReactElement {
  const { t } = useTranslation();
  const { homeScreen } = useDependencies();
  const steps = (['first', 'second', 'third'] as const).map(step =>
    t(`widgets.help.${homeScreen}.${step}`),
  );
  return (
    <>
      <StepList title={t('widgets.help.title')} steps={steps} />
      <View className="mt-2 flex-row items-center gap-3.5">
        <WidgetPreview face={createAppNotice('stale', t)} size="small" />
        <View className="flex-1 gap-1">
          <Text variant="label">{t('widgets.help.staleTitle')}</Text>
          <Text variant="secondary" tone="muted">
            {t('widgets.help.staleMessage')}
          </Text>
        </View>
      </View>
    </>
  );
}
