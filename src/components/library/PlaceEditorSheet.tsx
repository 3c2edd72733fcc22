import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EditorSheet, type EditorState } from '@/components/labels/EditorSheet';
import { NameField } from '@/components/labels/NameField';
import { PlaceMap } from '@/components/route-map/PlaceMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { type PlaceChanges, type PlaceDetail, useUpdatePlace } from '@/hooks/use-place-detail';
import { findNameProblem, PLACE_NAME_RULE } from '@/lib/labels/names';
import { findLargerRadius, findSmallerRadius } from '@/lib/labels/place-radius';
import { formatRadius } from './format-figures';

const MAP_INSETS = { top: 12, right: 12, bottom: 12, left: 12 };
const MINIMUM_MAP_SPAN_M = 300;

interface PlaceEditorSheetProps {
  isOpen: boolean;
  detail: PlaceDetail;
  onClose: () => void;
}

/** The draft holds changed fields only, so a name that arrives from the geocoder meanwhile stays. */
export function PlaceEditorSheet({ isOpen, detail, onClose }: PlaceEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorSheet<PlaceChanges>
      isOpen={isOpen}
      title={t('library.place.edit')}
      initialDraft={{}}
      onClose={onClose}
    >
      {editor => <PlaceForm {...editor} detail={detail} onSaved={onClose} />}
    </EditorSheet>
  );
}

interface PlaceFormProps extends EditorState<PlaceChanges> {
  detail: PlaceDetail;
  onSaved: () => void;
}

function PlaceForm({ draft, changeDraft, detail, onSaved }: PlaceFormProps): ReactElement {
  const { place, activity } = detail;
  const { t } = useTranslation();
  const updatePlace = useUpdatePlace(place.id);
  const [wasRejected, setWasRejected] = useState(false);
  const radiusM = draft.radiusM ?? place.radiusM;

  function submitForm(): void {
    const isValid =
      draft.name === undefined || findNameProblem(draft.name, PLACE_NAME_RULE) === null;
    setWasRejected(!isValid);
    if (isValid) updatePlace.mutate(draft, { onSuccess: onSaved });
  }

  return (
    <>
      <NameField
        value={draft.name ?? place.name ?? ''}
        rule={PLACE_NAME_RULE}
        wasSubmitted={wasRejected}
        placeholder={t('common.unnamedPlace')}
        autoCapitalize="words"
        onChangeText={name => changeDraft({ name })}
      />
      <Card className="h-44">
        <PlaceMap
          place={{ ...place, radiusM }}
          activity={activity}
          insets={MAP_INSETS}
          minimumSpanM={MINIMUM_MAP_SPAN_M}
        />
      </Card>
      <ListGroup footer={t('library.place.radiusHint')}>
        <ListRow
          title={t('library.place.radius')}
          trailing={
            <RadiusStepper radiusM={radiusM} onChange={value => changeDraft({ radiusM: value })} />
          }
        />
      </ListGroup>
      <Button
        size="large"
        haptic="success"
        className="mt-1"
        label={t('library.place.save')}
        isBusy={updatePlace.isPending}
        onPress={submitForm}
      />
    </>
  );
}

interface RadiusStepperProps {
  radiusM: number;
  onChange: (radiusM: number | undefined) => void;
}

function RadiusStepper({ radiusM, onChange }: RadiusStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [smallerM, largerM] = [findSmallerRadius(radiusM), findLargerRadius(radiusM)];
  return (
    <View className="flex-row items-center rounded-full bg-muted">
      <IconButton
        variant="plain"
        haptic="selection"
        icon={Minus}
        label={t('library.place.smallerRadius')}
        disabled={smallerM === undefined}
        onPress={() => onChange(smallerM)}
      />
      <Text variant="label" isTabular aria-live="polite" className="min-w-14 text-center">
        {formatRadius(radiusM, formatter, t)}
      </Text>
      <IconButton
        variant="plain"
        haptic="selection"
        icon={Plus}
        label={t('library.place.largerRadius')}
        disabled={largerM === undefined}
        onPress={() => onChange(largerM)}
      />
    </View>
  );
}
