import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import { ExpandButton, InsightCard } from './InsightCard';

const COLLAPSED_ROW_COUNT = 5;

interface RankingRow {
  id: string;
  name: string;
  detail: string;
  color: string;
  symbol?: string;
  icon?: LucideIcon;
  durationMs: number;
}

interface RankingCardProps {
  title: string;
  /** Longest first. The card is hidden when there are none. */
  rows: RankingRow[];
  onOpenRow: (id: string) => void;
}

export function RankingCard({ title, rows, onOpenRow }: RankingCardProps): ReactElement | null {
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const longestMs = rows[0]?.durationMs;
  if (longestMs === undefined) return null;
  return (
    <InsightCard title={title}>
      {rows.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(row => {
        const duration = formatter.formatDuration(row.durationMs);
        return (
          <Touchable
            key={row.id}
            aria-label={`${row.name}, ${row.detail}, ${duration}`}
            className="min-h-11 flex-row items-center gap-3 py-1"
            onPress={() => onOpenRow(row.id)}
          >
            <Avatar symbol={row.symbol} icon={row.icon} color={row.color} size={38} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row items-baseline gap-2">
                <Text numberOfLines={1} className="flex-1">
                  {row.name}
                </Text>
                <Text variant="secondary" isTabular className="font-semibold">
                  {duration}
                </Text>
              </View>
              <View className="h-[5px] rounded-full bg-muted">
                <View
                  className="h-full min-w-[5px] rounded-full"
                  style={{
                    width: `${(100 * row.durationMs) / longestMs}%`,
                    backgroundColor: row.color,
                  }}
                />
              </View>
              <Text variant="secondary" tone="muted" className="text-[12px]">
                {row.detail}
              </Text>
            </View>
          </Touchable>
        );
      })}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <ExpandButton itemCount={rows.length} isExpanded={isExpanded} onChange={setIsExpanded} />
      )}
    </InsightCard>
  );
}
