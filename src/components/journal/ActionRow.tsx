import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useThemeColors } from '@/components/ui/theme';

interface ActionRowProps {
  icon: LucideIcon;
  title: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A row of an options sheet. */
export function ActionRow({ icon: Icon, isDestructive, ...props }: ActionRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <ListRow
      {...props}
      tone={isDestructive ? 'destructive' : 'default'}
      leading={<Icon size={20} color={isDestructive ? colors.destructive : colors.primary} />}
      trailing={null}
    />
  );
}
