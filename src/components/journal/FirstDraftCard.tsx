import MapPinned from 'lucide-react-native/icons/map-pinned';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useVisitsInRange } from '@/hooks/use-journal';
import type { DayRange } from '@/lib/journal/types';
import { PALETTE } from '@/lib/theme/colors';

interface FirstDraftCardProps {
  range: DayRange;
  onAddVisits: (visitIds: string[]) => void;
}

/** What the editor shows while a travelogue has no blocks. */
export function FirstDraftCard({ range, onAddVisits }: FirstDraftCardProps): ReactElement {
  const { t } = useTranslation();
  const query = useVisitsInRange(range);
  return (
    <View className="px-4 pt-1">
      <QueryState query={query} skeletonHeights={[132]}>
        {visits => {
          const hasVisits = visits.length > 0;
          return (
            <Card className="gap-3 p-3.5">
              <View className="flex-row items-center gap-3">
                <Avatar icon={hasVisits ? MapPinned : PenLine} color={PALETTE.green} />
                <View className="flex-1">
                  <Text variant="label">
                    {t(hasVisits ? 'journal.editor.draftTitle' : 'journal.editor.blankTitle')}
                  </Text>
                  <Text variant="secondary" tone="muted">
                    {hasVisits
                      ? t('journal.editor.draftMessage', { count: visits.length })
                      : t('journal.editor.blankMessage')}
                  </Text>
                </View>
              </View>
              {hasVisits && (
                <Button
                  variant="secondary"
                  haptic="success"
                  label={t('journal.editor.addAllVisits')}
                  className="px-3"
                  onPress={() => onAddVisits(visits.map(visit => visit.id))}
                />
              )}
            </Card>
          );
        }}
      </QueryState>
    </View>
  );
}
