import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '@/components/labels/NameField';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCreatePlaceChoice } from '@/hooks/use-place-choices';
import type { PlaceChoice } from '@/lib/editing/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import { findNameProblem, PLACE_NAME_RULE } from '@/lib/labels/names';

interface NewPlaceFormProps {
  coordinate: Coordinate;
  initialName: string;
  onCreate: (place: PlaceChoice) => void;
  onCancel: () => void;
}

export function NewPlaceForm({
  coordinate,
  initialName,
  onCreate,
  onCancel,
}: NewPlaceFormProps): ReactElement {
  const { t } = useTranslation();
  const createChoice = useCreatePlaceChoice();
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function submitForm(): void {
    setWasSubmitted(true);
    if (findNameProblem(name, PLACE_NAME_RULE) === null)
      onCreate(createChoice({ lat: coordinate.lat, lon: coordinate.lon, name: name.trim() }));
  }

  return (
    <>
      <Text tone="muted" className="px-1">
        {t('editing.newPlace.message')}
      </Text>
      <NameField
        autoFocus
        autoCapitalize="words"
        value={name}
        rule={PLACE_NAME_RULE}
        wasSubmitted={wasSubmitted}
        placeholder={t('editing.newPlace.placeholder')}
        onChangeText={setName}
        onSubmitEditing={submitForm}
      />
      <Button size="large" label={t('editing.newPlace.confirm')} onPress={submitForm} />
      <Button variant="plain" label={t('editing.newPlace.cancel')} onPress={onCancel} />
    </>
  );
}
