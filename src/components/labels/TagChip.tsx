import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import type { TagLabel } from '@/lib/timeline/types';

export function TagChip({ tag }: { tag: TagLabel }): ReactElement {
  return (
    <Chip label={tag.name} color={tag.color} icon={tag.kind === 'person' ? User : undefined} />
  );
}
