import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';

interface DeleteConfirmationSheetProps {
  isOpen: boolean;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DeleteConfirmationSheet(props: DeleteConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={props.isOpen}
      title={t('storage.deleteAll.confirmTitle')}
      onClose={props.onCancel}
    >
      <ConfirmationForm {...props} />
    </Sheet>
  );
}

function ConfirmationForm({
  isBusy,
  onConfirm,
  onCancel,
}: DeleteConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const word = t('storage.deleteAll.word');
  return (
    <>
      <TextField
        label={t('storage.deleteAll.prompt', { word })}
        value={typedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        editable={!isBusy}
        onChangeText={setTypedText}
      />
      <Button
        size="large"
        variant="destructive"
        haptic="warning"
        label={t('storage.deleteAll.action')}
        disabled={typedText.trim().toUpperCase() !== word}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button variant="plain" label={t('common.cancel')} disabled={isBusy} onPress={onCancel} />
    </>
  );
}
