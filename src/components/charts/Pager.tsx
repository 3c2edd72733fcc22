import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';

interface PagerProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
  /** Shown between the buttons. */
  children?: ReactNode;
}

export function Pager(props: PagerProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={props.previousLabel}
        haptic="selection"
        disabled={!props.hasPrevious}
        onPress={() => props.onStep(-1)}
      />
      {props.children}
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={props.nextLabel}
        haptic="selection"
        disabled={!props.hasNext}
        onPress={() => props.onStep(1)}
      />
    </View>
  );
}
