import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorField } from '@/components/labels/ColorField';
import { EditorSheet, type EditorState } from '@/components/labels/EditorSheet';
import { NameField } from '@/components/labels/NameField';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { type Activity, useActivities, useSaveActivity } from '@/hooks/use-labels';
import type { ActivityDraft } from '@/lib/labels/activities';
import { findLeastUsedColor } from '@/lib/labels/colors';
import { findNameProblem, getActivityNameRule } from '@/lib/labels/names';
import { isSingleSymbol, NEW_ACTIVITY_SYMBOL } from '@/lib/labels/symbols';
import { SymbolGrid } from './SymbolGrid';

interface ActivityEditorSheetProps {
  isOpen: boolean;
  /** The activity to edit. Without it, the sheet creates one. */
  activity?: Activity;
  onDelete: () => void;
  onClose: () => void;
}

export function ActivityEditorSheet(props: ActivityEditorSheetProps): ReactElement {
  const { isOpen, activity, onDelete, onClose } = props;
  const { t } = useTranslation();
  const { data: activities = [] } = useActivities();
  const newActivity = {
    name: '',
    symbol: NEW_ACTIVITY_SYMBOL,
    color: findLeastUsedColor(activities),
  };
  return (
    <EditorSheet<ActivityDraft>
      isOpen={isOpen}
      title={t(activity ? 'library.activities.edit' : 'library.activities.new')}
      initialDraft={activity ?? newActivity}
      onClose={onClose}
    >
      {editor => (
        <ActivityForm
          {...editor}
          activities={activities}
          onSaved={onClose}
          onDelete={activity && !activity.isDefault ? onDelete : undefined}
        />
      )}
    </EditorSheet>
  );
}

interface ActivityFormProps extends EditorState<ActivityDraft> {
  activities: Activity[];
  onSaved: () => void;
  onDelete?: () => void;
}

function ActivityForm(props: ActivityFormProps): ReactElement {
  const { draft, changeDraft, activities, onSaved, onDelete } = props;
  const { t } = useTranslation();
  const saveActivity = useSaveActivity();
  const [wasRejected, setWasRejected] = useState(false);
  const rule = getActivityNameRule(activities, draft.id);
  const isSymbolValid = isSingleSymbol(draft.symbol);
  const isValid = findNameProblem(draft.name, rule) === null && isSymbolValid;

  function submitForm(): void {
    setWasRejected(!isValid);
    if (isValid) saveActivity.mutate(draft, { onSuccess: onSaved });
  }

  return (
    <>
      <View className="flex-row gap-3">
        <View className="justify-center">
          <Avatar symbol={isSymbolValid ? draft.symbol.trim() : ''} color={draft.color} size={64} />
        </View>
        <View className="flex-1">
          <NameField
            value={draft.name}
            rule={rule}
            wasSubmitted={wasRejected}
            placeholder={t('library.activities.placeholder')}
            onChangeText={name => changeDraft({ name })}
          />
        </View>
      </View>
      <TextField
        selectTextOnFocus
        label={t('library.activities.symbol')}
        value={draft.symbol}
        autoCorrect={false}
        returnKeyType="done"
        error={wasRejected && !isSymbolValid ? t('library.activities.invalidSymbol') : null}
        onChangeText={symbol => changeDraft({ symbol })}
      />
      <SymbolGrid value={draft.symbol} onChange={symbol => changeDraft({ symbol })} />
      <ColorField value={draft.color} onChange={color => changeDraft({ color })} />
      {/* On a small screen the fields and their messages are scrolled out of view here. */}
      {wasRejected && !isValid && (
        <Text variant="secondary" tone="destructive" className="text-center">
          {t('library.activities.invalidForm')}
        </Text>
      )}
      <View className="mt-1 gap-1">
        <Button
          size="large"
          haptic="success"
          label={t('library.activities.save')}
          isBusy={saveActivity.isPending}
          onPress={submitForm}
        />
        {onDelete && (
          <Button variant="plain" label={t('library.activities.delete')} onPress={onDelete} />
        )}
      </View>
    </>
  );
}
