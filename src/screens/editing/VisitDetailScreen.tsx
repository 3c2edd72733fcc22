import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { DetailState } from '@/components/editing/DetailState';
import { VisitEditor } from '@/components/editing/VisitEditor';
import { useVisitDetail } from '@/hooks/use-editing';
import { createStoredDraft } from '@/lib/editing/visit-draft';
import type { RootStackParams } from '@/lib/navigation/routes';

export function VisitDetailScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootStackParams, 'VisitDetail'>): ReactElement {
  const query = useVisitDetail(params.visitId);
  const detail = query.data;
  // A visit that is deleted on this screen stays on it while the screen slides away.
  const [wasLive, setWasLive] = useState(false);
  if (detail && !detail.isDeleted && !wasLive) setWasLive(true);

  if (!detail || !wasLive) return <DetailState kind="visit" query={query} />;
  return (
    <VisitEditor
      base={createStoredDraft(detail)}
      detail={detail}
      pickedPlace={params.pickedPlace}
      onDone={() => navigation.goBack()}
    />
  );
}
