import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useShowToast } from '@/components/ui/Toast';
import { useFormatter } from '@/hooks/contexts';
import {
  type MergeCandidate,
  type PlaceDetail,
  useMergeCandidates,
  useMergePlaces,
} from '@/hooks/use-place-detail';
import { getMergedRadius } from '@/lib/labels/place-radius';
import { containsEveryTerm, parseSearchTerms } from '@/lib/text/search-terms';

const MAXIMUM_ROW_COUNT = 20;

type Place = PlaceDetail['place'];

/** Lets the user choose a nearby duplicate of `place`, and merges it after a confirmation. */
export function MergePlaceRow({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPlaceName } = useFormatter();
  const showToast = useShowToast();
  const mergePlaces = useMergePlaces(place.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const [duplicate, setDuplicate] = useState<MergeCandidate | null>(null);

  function describeMerge(candidate: MergeCandidate): string {
    const message = t('library.merge.confirmMessage', {
      count: candidate.visitCount,
      duplicate: formatPlaceName(candidate),
      distance: formatDistance(candidate.distanceM),
      name: formatPlaceName({ ...place, name: place.name ?? candidate.name }),
    });
    const radiusM = getMergedRadius(place, candidate);
    if (radiusM === place.radiusM) return message;
    return `${message} ${t('library.merge.radiusGrows', { radius: formatDistance(radiusM) })}`;
  }

  function confirmMerge(): void {
    if (duplicate === null) return;
    mergePlaces.mutate(duplicate.id, {
      onSuccess: () => showToast({ message: t('library.merge.done') }),
      onSettled: () => setDuplicate(null),
    });
  }

  return (
    <>
      <ListRow title={t('library.merge.title')} onPress={() => setIsChoosing(true)} />
      <Sheet
        isTall
        isOpen={isChoosing}
        title={t('library.merge.title')}
        onClose={() => setIsChoosing(false)}
      >
        <CandidateList
          place={place}
          onSelect={candidate => {
            setIsChoosing(false);
            setDuplicate(candidate);
          }}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={duplicate !== null}
        title={t('library.merge.confirmTitle')}
        message={duplicate === null ? '' : describeMerge(duplicate)}
        confirmLabel={t('library.merge.confirm')}
        isBusy={mergePlaces.isPending}
        onConfirm={confirmMerge}
        onCancel={() => setDuplicate(null)}
      />
    </>
  );
}

interface CandidateListProps {
  place: Place;
  onSelect: (candidate: MergeCandidate) => void;
}

function CandidateList({ place, onSelect }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPlaceName } = useFormatter();
  const query = useMergeCandidates(place);
  const [text, setText] = useState('');
  const terms = parseSearchTerms(text);

  function renderCandidates(candidates: MergeCandidate[]): ReactElement {
    const matches = candidates.filter(candidate => containsEveryTerm(candidate.name ?? '', terms));
    if (matches.length === 0) {
      return (
        <Text tone="muted" className="px-1 py-8 text-center">
          {t(candidates.length === 0 ? 'library.merge.noPlaces' : 'library.merge.noMatches')}
        </Text>
      );
    }
    return (
      <ListGroup title={t('library.merge.nearest')}>
        {matches.slice(0, MAXIMUM_ROW_COUNT).map(candidate => (
          <ListRow
            key={candidate.id}
            title={formatPlaceName(candidate)}
            subtitle={t('common.visitCount', { count: candidate.visitCount })}
            value={t('library.merge.away', { distance: formatDistance(candidate.distanceM) })}
            onPress={() => onSelect(candidate)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <Text tone="muted" className="px-1">
        {t('library.merge.message', { name: formatPlaceName(place) })}
      </Text>
      <TextField
        isLabelHidden
        icon={Search}
        label={t('library.merge.search')}
        placeholder={t('library.merge.search')}
        value={text}
        autoCorrect={false}
        onChangeText={setText}
      />
      <QueryState query={query} skeletonHeights={[240]}>
        {renderCandidates}
      </QueryState>
    </>
  );
}
