import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { EARLIEST_YEAR, MAXIMUM_FILE_MB, MAXIMUM_RECORD_MB } from '@/lib/history-import/limits';
import type { ImportFailure } from '@/lib/history-import/summary';
import { PALETTE } from '@/lib/theme/colors';
import { FileCard } from './FileCard';
import { ImportHeading } from './ImportHeading';

const LIMITS = { sizeMb: MAXIMUM_FILE_MB, recordMb: MAXIMUM_RECORD_MB, year: EARLIEST_YEAR };

interface ImportFailureViewProps {
  fileName: string;
  failure: ImportFailure;
}

export function ImportFailureView({ fileName, failure }: ImportFailureViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ImportHeading
        artwork={<Avatar icon={FileX} color={PALETTE.red} size={88} />}
        title={t(`historyImport.failures.${failure}.title`)}
        message={t(`historyImport.failures.${failure}.message`, LIMITS)}
      />
      <FileCard fileName={fileName} note={t('historyImport.nothingChanged')} />
    </>
  );
}
