import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityEditorSheet } from '@/components/library/ActivityEditorSheet';
import { UsageRow } from '@/components/library/UsageRow';
import { Avatar } from '@/components/ui/Avatar';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { type ActivityWithUsage, useActivityUsage } from '@/hooks/use-label-usage';
import { useDeleteActivity } from '@/hooks/use-labels';

interface OpenSheet {
  type: 'editor' | 'deletion';
  activity?: ActivityWithUsage;
}

export function ActivitiesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useActivityUsage();
  const deleteActivity = useDeleteActivity();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const selected = sheet?.activity;
  const defaultActivity = query.data?.find(activity => activity.isDefault);

  const renderRow = (activity: ActivityWithUsage): ReactElement => (
    <UsageRow
      key={activity.id}
      title={activity.name}
      usage={activity.usage}
      unit="visits"
      leading={<Avatar symbol={activity.symbol} color={activity.color} size={36} />}
      onPress={() => setSheet({ type: 'editor', activity })}
    />
  );

  return (
    <Screen
      title={t('library.activities.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('library.activities.new')}
          onPress={() => setSheet({ type: 'editor' })}
        />
      }
    >
      <QueryState query={query} skeletonHeights={[420, 80]}>
        {activities => (
          <>
            {activities.length > 1 && (
              <ListGroup>
                {activities.filter(activity => !activity.isDefault).map(renderRow)}
              </ListGroup>
            )}
            <ListGroup
              title={t('library.activities.defaultGroup')}
              footer={t('library.activities.defaultFooter')}
            >
              {defaultActivity && renderRow(defaultActivity)}
            </ListGroup>
          </>
        )}
      </QueryState>
      <ActivityEditorSheet
        isOpen={sheet?.type === 'editor'}
        activity={selected}
        onDelete={() => setSheet({ type: 'deletion', activity: selected })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isDestructive
        isOpen={sheet?.type === 'deletion'}
        title={t('library.deleteTitle', { name: selected?.name })}
        message={t('library.activities.deleteMessage', {
          count: selected?.usage.count ?? 0,
          defaultName: defaultActivity?.name,
        })}
        confirmLabel={t('common.delete')}
        isBusy={deleteActivity.isPending}
        onConfirm={() => selected && deleteActivity.mutate(selected.id, { onSettled: closeSheet })}
        onCancel={closeSheet}
      />
    </Screen>
  );
}
