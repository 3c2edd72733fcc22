import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { DayRange } from '@/lib/journal/types';
import { DayRangePicker } from './DayRangePicker';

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
  const [range, setRange] = useState<DayRange>({ from: initialRange.from, to: initialRange.to });
  return (
    <>
      <DayRangePicker range={range} onChange={setRange} />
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
