import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { PALETTE } from '@/lib/theme/colors';

export function FileCard({ fileName, note }: { fileName: string; note: string }): ReactElement {
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={FileText} color={PALETTE.indigo} />}
        title={fileName}
        subtitle={note}
      />
    </Card>
  );
}
