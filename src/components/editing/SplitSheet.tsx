import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { type AppliedEdit, useSplitVisit } from '@/hooks/use-editing';
import { useNow } from '@/hooks/use-now';
import type { VisitDetail } from '@/lib/editing/types';
import { validateSplit } from '@/lib/editing/validation';
import { floorToMinute } from '@/lib/editing/visit-times';
import { getStartDay } from '@/lib/timeline/start-day';
import { DateTimeRow, type PickerMode } from './DateTimeRow';
import { formatSpanEnds } from './format-span';

interface SplitFormProps {
  detail: VisitDetail;
  onSplit: (edit: AppliedEdit) => void;
}

export function SplitSheet({
  isOpen,
  onClose,
  ...formProps
}: SplitFormProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('editing.split.title')} onClose={onClose}>
      <SplitForm {...formProps} />
    </Sheet>
  );
}

function SplitForm({ detail: { visit, place }, onSplit }: SplitFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { now } = useNow();
  const split = useSplitVisit(visit.id);
  const visitEnd = visit.end ?? now;
  const [time, setTime] = useState(floorToMinute((visit.start + visitEnd) / 2));
  const [openPicker, setOpenPicker] = useState<PickerMode | null>(null);
  const error = validateSplit(visit, time, now);
  const [start, end] = formatSpanEnds(visit, getStartDay(visit), formatter, t);
  const cut = Math.min(visitEnd, Math.max(visit.start, time));
  const partsMs = [cut - visit.start, visitEnd - cut];

  return (
    <>
      <Text tone="muted" className="px-1">
        {t('editing.split.message')}
      </Text>
      <Card>
        <View className="gap-1.5 border-b border-border p-3.5">
          <View className="flex-row justify-between">
            {partsMs.map((durationMs, index) => (
              <Text key={index} variant="label" isTabular>
                {formatter.formatDuration(durationMs)}
              </Text>
            ))}
          </View>
          <View className="flex-row gap-1">
            {partsMs.map((durationMs, index) => (
              <View
                key={index}
                className="h-2.5 min-w-2.5 rounded-full"
                style={{
                  flex: durationMs / (visitEnd - visit.start || 1),
                  backgroundColor: visit.activity.color,
                }}
              />
            ))}
          </View>
          <View className="flex-row justify-between">
            {[start, end].map((text, index) => (
              <Text key={index} variant="secondary" tone="muted" isTabular>
                {text}
              </Text>
            ))}
          </View>
        </View>
        <DateTimeRow
          label={t('editing.split.at')}
          time={time}
          timeZone={place.timeZone}
          error={error === null ? undefined : t(`editing.errors.${error}`, { start, end })}
          openPicker={openPicker}
          onOpenPicker={setOpenPicker}
          onChange={setTime}
        />
      </Card>
      <Button
        size="large"
        haptic="success"
        className="mt-1"
        label={t('editing.split.confirm')}
        disabled={error !== null}
        isBusy={split.isPending}
        onPress={() => split.mutate(time, { onSuccess: onSplit })}
      />
    </>
  );
}
