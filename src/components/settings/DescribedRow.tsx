import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

interface DescribedRowProps {
  icon: LucideIcon;
  color: string;
  title: string;
  description: string;
  trailing?: ReactNode;
}

/** A row whose description is too long for a subtitle, so it runs on beneath the control. */
export function DescribedRow({
  icon,
  color,
  title,
  description,
  trailing,
}: DescribedRowProps): ReactElement {
  return (
    <View>
      <ListRow title={title} leading={<IconTile icon={icon} color={color} />} trailing={trailing} />
      <Text variant="secondary" tone="muted" className="-mt-2 pb-3 pl-14 pr-3.5">
        {description}
      </Text>
    </View>
  );
}
