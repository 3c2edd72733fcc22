import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';

interface StartupErrorScreenProps {
  isNewerVersion: boolean;
  onRetry: () => unknown;
}

export function StartupErrorScreen({
  isNewerVersion,
  onRetry,
}: StartupErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const cause = isNewerVersion ? 'newer' : 'failed';
  return (
    <View className="flex-1 justify-center bg-background">
      <ErrorState
        title={t(`common.startup.${cause}Title`)}
        message={t(`common.startup.${cause}Message`)}
        onRetry={onRetry}
      />
    </View>
  );
}
