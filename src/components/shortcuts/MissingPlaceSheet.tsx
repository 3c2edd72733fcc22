import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/Toast';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import {
  useApplyCommandAtPlace,
  useCommandsNeedingPlace,
  useDiscardCommand,
  usePlacesAround,
} from '@/hooks/use-shortcuts';
import type { ShortcutCommand } from '@/lib/shortcuts/commands';
import { getDayInZone } from '@/lib/time/days';
import { getUtcOffsetMin } from '@/lib/time/time-zone';

/** Asks where a manual visit began when no position is known. If dismissed, it asks at the next launch. */
export function MissingPlaceSheet(): ReactElement {
  const { t } = useTranslation();
  const [postponedIds, setPostponedIds] = useState<string[]>([]);
  const commands = useCommandsNeedingPlace().data ?? [];
  const command = commands.find(({ id }) => !postponedIds.includes(id));
  const postpone = (): void => setPostponedIds(commands.map(({ id }) => id));
  return (
    <Sheet
      isOpen={command !== undefined}
      title={t('shortcuts.missingPlace.title')}
      onClose={postpone}
    >
      {command && <PlaceQuestion command={command} onPostpone={postpone} />}
    </Sheet>
  );
}

function PlaceQuestion({
  command,
  onPostpone,
}: {
  command: ShortcutCommand;
  onPostpone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const discard = useDiscardCommand();
  const timeZone = useDependencies().clock.getTimeZone();
  const { timestamp } = command;
  return (
    <>
      <Text tone="muted" className="px-1">
        {t('shortcuts.missingPlace.message', {
          day: formatter.formatDay(getDayInZone(timestamp, timeZone), 'weekdayDayMonth'),
          time: formatter.formatTime(timestamp, getUtcOffsetMin(timeZone, timestamp)),
        })}
      </Text>
      <PlaceSuggestions command={command} />
      <Button
        size="large"
        variant="neutral"
        label={t('shortcuts.missingPlace.discard')}
        isBusy={discard.isPending}
        onPress={() => discard.mutate(command)}
      />
      <Button variant="plain" label={t('common.notNow')} onPress={onPostpone} />
    </>
  );
}

function PlaceSuggestions({ command }: { command: ShortcutCommand }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const apply = useApplyCommandAtPlace(command);
  const onSuccess = (): void => showToast({ message: t('shortcuts.missingPlace.added') });
  return (
    <QueryState query={usePlacesAround(command.timestamp)} skeletonHeights={[208]}>
      {places =>
        places.length > 0 && (
          <ListGroup title={t('shortcuts.missingPlace.suggestions')}>
            {places.map(({ id, name, symbol, color }) => (
              <ListRow
                key={id}
                title={name ?? t('common.unnamedPlace')}
                leading={<Avatar symbol={symbol} color={color} size={34} />}
                onPress={() => apply.mutate(id, { onSuccess })}
              />
            ))}
          </ListGroup>
        )
      }
    </QueryState>
  );
}
