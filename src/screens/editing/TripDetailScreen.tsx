import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DetailState } from '@/components/editing/DetailState';
import { TripEditor } from '@/components/editing/TripEditor';
import { useTripDetail } from '@/hooks/use-editing';
import type { RootStackParams } from '@/lib/navigation/routes';

export function TripDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'TripDetail'>): ReactElement {
  const query = useTripDetail(route.params.tripId);
  return query.data ? (
    <TripEditor detail={query.data} />
  ) : (
    <DetailState kind="trip" query={query} />
  );
}
