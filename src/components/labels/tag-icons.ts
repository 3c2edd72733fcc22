import type { LucideIcon } from 'lucide-react-native';
import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';
import type { Tag } from '@/hooks/use-labels';
import { TRANSPORT_ICONS } from './transport-icons';

export function getTagIcon(
  tag: Pick<Tag, 'kind'> & Partial<Pick<Tag, 'builtInTransport'>>,
): LucideIcon {
  if (tag.kind === 'transport') return TRANSPORT_ICONS[tag.builtInTransport ?? 'custom'];
  return tag.kind === 'person' ? User : Hash;
}
