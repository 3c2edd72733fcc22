import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '@/lib/theme/colors';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={title ?? t('common.loadFailed.title')}
      message={message ?? t('common.loadFailed.message')}
      artwork={<Avatar icon={TriangleAlert} color={PALETTE.orange} size={88} />}
    >
      <Button variant="secondary" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
