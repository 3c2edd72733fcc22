import { useMutation, useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WIDGET_HEIGHT, WidgetPreview } from '@/components/widgets/WidgetPreview';
import type { WidgetChooserProps } from '@/lib/interfaces/widgets';
import { getWidgetFace } from '@/lib/widgets/snapshot';

export function WidgetChooserScreen({
  loadSnapshot,
  onChoose,
  onCancel,
}: WidgetChooserProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useQuery({ queryKey: ['widgetSnapshot'], queryFn: () => loadSnapshot() });
  const choose = useMutation({ mutationFn: (configId: string | null) => onChoose(configId) });
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top + 8 }}>
      <View className="flex-row items-center gap-3 px-4 pb-2.5">
        <IconButton icon={X} label={t('common.cancel')} onPress={onCancel} />
        <Text role="heading" variant="headline" className="flex-1">
          {t('widgets.chooser.title')}
        </Text>
      </View>
      <ScrollView>
        <View className="gap-2.5 px-4" style={{ paddingBottom: insets.bottom + 24 }}>
          <QueryState query={query} skeletonHeights={[WIDGET_HEIGHT, WIDGET_HEIGHT]}>
            {snapshot =>
              snapshot.widgets.length > 0 ? (
                snapshot.widgets.map(({ id, name }) => (
                  <Touchable
                    key={id}
                    aria-label={name}
                    haptic="selection"
                    onPress={() => choose.mutate(id)}
                  >
                    <WidgetPreview
                      face={getWidgetFace(snapshot, id, snapshot.createdAt)}
                      size="medium"
                    />
                  </Touchable>
                ))
              ) : (
                <EmptyState
                  title={t('widgets.chooser.emptyTitle')}
                  message={t('widgets.chooser.emptyMessage')}
                >
                  <Button
                    label={t('widgets.chooser.addAnyway')}
                    onPress={() => choose.mutate(null)}
                  />
                </EmptyState>
              )
            }
          </QueryState>
        </View>
      </ScrollView>
    </View>
  );
}
