import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onCancel} title={props.title}>
      <Text tone="muted" className="px-1">
        {props.message}
      </Text>
      {props.children}
      <View className="mt-2 gap-1">
        <Button
          size="large"
          variant={props.isDestructive ? 'destructive' : 'primary'}
          haptic={props.isDestructive ? 'warning' : 'success'}
          label={props.confirmLabel}
          isBusy={props.isBusy}
          onPress={props.onConfirm}
        />
        <Button
          size="large"
          variant="plain"
          label={props.cancelLabel ?? t('common.cancel')}
          onPress={props.onCancel}
        />
      </View>
    </Sheet>
  );
}
