import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthPicker } from '@/components/days/MonthPicker';
import { useRangeSelection } from '@/components/days/use-range-selection';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useNow } from '@/hooks/use-now';
import { formatDayRange, MAXIMUM_DAY_COUNT } from '@/lib/journal/day-range';
import type { DayRange } from '@/lib/journal/types';

interface DatesFormProps {
  initialRange: DayRange;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm: (range: DayRange) => void;
}

type DatesSheetProps = DatesFormProps & Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>;

export function DatesSheet({ isOpen, onClose, title, ...form }: DatesSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <DatesForm {...form} />
    </Sheet>
  );
}

function DatesForm({
  initialRange,
  confirmLabel,
  isBusy,
  onConfirm,
}: DatesFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useNow();
  const selection = useRangeSelection(
    { firstDay: initialRange.from, lastDay: initialRange.to },
    MAXIMUM_DAY_COUNT,
  );
  const range = { from: selection.range.firstDay, to: selection.range.lastDay };
  return (
    <>
      <View className="gap-1">
        <View aria-live="polite" className="px-1">
          <Text variant="label" tone="primary">
            {formatDayRange(range, formatter)}
          </Text>
          <Text variant="secondary" tone={selection.step === 'tooLong' ? 'destructive' : 'muted'}>
            {t(`journal.dates.${selection.step}`)}
          </Text>
        </View>
        <MonthPicker
          selectedDay={range.from}
          lastSelectedDay={range.to}
          today={today}
          onSelect={selection.selectDay}
        />
      </View>
      <Button
        size="large"
        haptic="success"
        label={confirmLabel}
        isBusy={isBusy}
        onPress={() => onConfirm(range)}
      />
    </>
  );
}
