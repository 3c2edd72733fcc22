import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { PALETTE } from '@/lib/theme/colors';

/** The row at the end of a picker that opens the screen where its options are edited. */
export function ManageRow(props: { title: string; onPress: () => void }): ReactElement {
  return (
    <ListGroup>
      <ListRow {...props} leading={<IconTile icon={Settings2} color={PALETTE.grey} />} />
    </ListGroup>
  );
}
