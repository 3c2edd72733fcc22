import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/use-app-state';
import { usePlaceSearch } from '@/hooks/use-place-choices';
import { useSettings } from '@/hooks/use-settings';
import { listUnlistedResults, toSuggestion } from '@/lib/editing/place-choices';
import type { PlaceChoice } from '@/lib/editing/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import { PALETTE } from '@/lib/theme/colors';
import { PlaceList } from './PlaceList';

interface SearchResultsProps {
  text: string;
  near: Coordinate | null;
  savedPlaces: PlaceChoice[];
  onSelect: (place: PlaceChoice) => void;
}

interface PlaceSearchProps extends SearchResultsProps {
  isSubmitted: boolean;
  onSubmit: () => void;
}

/** Searches the system geocoder. The text leaves the phone only after the user submits it. */
export function PlaceSearch({ isSubmitted, onSubmit, ...props }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: settings } = useSettings();
  if (!settings?.nameLookup)
    return (
      <StatusRow
        title={t('editing.search.switchedOff.title')}
        subtitle={t('editing.search.switchedOff.message')}
      />
    );
  if (!isOnline)
    return <StatusRow title={t('timeline.offline.title')} subtitle={t('editing.search.offline')} />;
  if (isSubmitted) return <SearchResults {...props} />;
  return (
    <StatusRow
      tone="primary"
      title={t('editing.search.submit', { text: props.text })}
      onPress={onSubmit}
    />
  );
}

function SearchResults({ text, near, savedPlaces, onSelect }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = usePlaceSearch(text, near);
  if (query.isFetching) return <Skeleton heights={[132]} />;
  if (query.data === undefined) {
    const retryButton = (
      <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    );
    return <StatusRow title={t('editing.search.failed')} trailing={retryButton} />;
  }
  const results = listUnlistedResults(query.data, savedPlaces, text);
  if (results.length === 0) return <StatusRow title={t('editing.search.empty', { text })} />;
  return (
    <PlaceList
      title={t('editing.search.title')}
      suggestions={results.map(place => toSuggestion(place, near))}
      selectedId={null}
      onSelect={onSelect}
    />
  );
}

function StatusRow(props: ListRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('editing.search.title')}>
      <ListRow leading={<Avatar icon={Globe} color={PALETTE.green} size={36} />} {...props} />
    </ListGroup>
  );
}
