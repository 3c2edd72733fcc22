import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardSheet } from '@/components/app/DiscardSheet';
import { TargetPickerSheet } from '@/components/insights/TargetPickerSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup, SectionTitle } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useShowToast } from '@/components/ui/Toast';
import { LiveFace } from '@/components/widgets/LiveFace';
import { WidgetPreview } from '@/components/widgets/WidgetPreview';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import { useRemoveWidget, useSaveWidget, useWidgetSeries } from '@/hooks/use-widgets';
import { createId } from '@/lib/create-id';
import { TREND_SCALES } from '@/lib/insights/trend-target';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import type { RootStackParams } from '@/lib/navigation/routes';
import { getWidgetTarget, type WidgetConfig } from '@/lib/widgets/widget-config';

function createDefaultConfig(): WidgetConfig {
  return {
    id: createId(),
    metric: 'activity',
    targetId: STARTER_ACTIVITIES.home.id,
    range: 'week',
  };
}

export function WidgetEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedConfig = useRoute<RouteProp<RootStackParams, 'WidgetEditor'>>().params.config;
  const [initialConfig] = useState(() => savedConfig ?? createDefaultConfig());
  const [config, setConfig] = useState(initialConfig);
  const { isLeaving, startLeaving } = useLeaveScreen(() => navigation.goBack());
  const save = useSaveWidget();
  const hasTarget = Boolean(useWidgetSeries(config).data?.label);
  const hasChanges =
    config.targetId !== initialConfig.targetId || config.range !== initialConfig.range;

  return (
    <Screen
      title={t(savedConfig ? 'widgets.editor.editTitle' : 'widgets.editor.newTitle')}
      actions={
        <Button
          label={t('common.save')}
          haptic="success"
          disabled={!hasTarget || save.isPending}
          onPress={() => save.mutate(config, { onSuccess: startLeaving })}
        />
      }
    >
      <View className="gap-2.5 rounded-[28px] bg-accent p-2.5">
        <LiveFace config={config}>
          {face => (
            <View className="items-center gap-2.5">
              <WidgetPreview face={face} size="medium" />
              <WidgetPreview face={face} size="small" />
            </View>
          )}
        </LiveFace>
      </View>
      <TargetField config={config} onChange={setConfig} />
      <SectionTitle>{t('widgets.editor.range')}</SectionTitle>
      <SegmentedControl
        options={TREND_SCALES.map(value => ({ value, label: t(`widgets.editor.ranges.${value}`) }))}
        value={config.range}
        onChange={range => setConfig({ ...config, range })}
      />
      {savedConfig && <RemoveButton config={savedConfig} onRemoved={startLeaving} />}
      <DiscardSheet hasUnsavedChanges={hasChanges && !isLeaving} />
    </Screen>
  );
}

function TargetField({
  config,
  onChange,
}: {
  config: WidgetConfig;
  onChange: (config: WidgetConfig) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = useWidgetSeries(config).data?.label;
  return (
    <>
      <ListGroup>
        <ListRow
          title={t('widgets.editor.target')}
          value={
            label ? (label.name ?? t('common.unnamedPlace')) : t('widgets.editor.chooseTarget')
          }
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <TargetPickerSheet
        isOpen={isPickerOpen}
        selected={getWidgetTarget(config)}
        onSelect={({ metric, id }) => onChange({ ...config, metric, targetId: id })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function RemoveButton({
  config,
  onRemoved,
}: {
  config: WidgetConfig;
  onRemoved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const remove = useRemoveWidget();
  const restore = useSaveWidget();
  function handleRemoved(): void {
    const undo = { label: t('common.undo'), onPress: () => restore.mutate(config) };
    showToast({ message: t('widgets.editor.removed'), action: undo });
    onRemoved();
  }
  return (
    <View className="mt-2">
      <ListGroup>
        <ListRow
          tone="destructive"
          title={t('widgets.editor.remove')}
          trailing={null}
          onPress={() => remove.mutate(config.id, { onSuccess: handleRemoved })}
        />
      </ListGroup>
    </View>
  );
}
