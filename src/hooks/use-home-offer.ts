import { useTranslation } from 'react-i18next';
import { findHomeCandidate, type HomeCandidate, labelHome } from '@/services/editing/home-offer';
import { useDependencies } from './contexts';
import { useDatabaseMutation, useDatabaseQuery } from './use-database';
import { useNow } from './use-now';

const ANSWERED_KEY = 'hasAnsweredHomeOffer';

interface HomeOffer extends HomeCandidate {
  answerOffer: (isHome: boolean) => void;
}

/** The offer to call a place Home. It is null once the user has answered it either way. */
export function useHomeOffer(): HomeOffer | null {
  const { t } = useTranslation();
  const { clock, preferences } = useDependencies();
  const { today } = useNow();
  const { data: candidate } = useDatabaseQuery(['homeOffer', today], async database =>
    (await preferences.getItem(ANSWERED_KEY)) === null
      ? findHomeCandidate(database, clock.getTime())
      : null,
  );
  const answer = useDatabaseMutation(async (transaction, homeId: string | null) => {
    if (homeId !== null) await labelHome(transaction, homeId, t('editing.homeOffer.name'));
    await preferences.setItem(ANSWERED_KEY, 'true');
  });
  if (!candidate) return null;
  return { ...candidate, answerOffer: isHome => answer.mutate(isHome ? candidate.place.id : null) };
}
