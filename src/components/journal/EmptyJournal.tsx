import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_SHADOW } from '@/components/ui/theme';
import { Artwork } from './Cover';

/** The last one is on top. */
const POSTCARDS = [
  { seed: 'coast', transform: [{ translateX: -62 }, { translateY: 8 }, { rotate: '-11deg' }] },
  { seed: 'north', transform: [{ translateX: 62 }, { translateY: 8 }, { rotate: '10deg' }] },
  { seed: 'fjord', transform: [{ rotate: '-1deg' }] },
];

export function EmptyJournal({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const postcards = (
    <View aria-hidden className="h-[180px] w-[124px] justify-center">
      {POSTCARDS.map(({ seed, transform }) => (
        <View
          key={seed}
          className="absolute h-[156px] w-full rounded-2xl bg-raised p-1.5"
          style={{ ...FLOATING_SHADOW, transform }}
        >
          <View className="flex-1 overflow-hidden rounded-[11px]">
            <Artwork seed={seed} />
          </View>
        </View>
      ))}
    </View>
  );
  return (
    <EmptyState
      title={t('journal.list.emptyTitle')}
      message={t('journal.list.emptyMessage')}
      artwork={postcards}
    >
      <Button icon={PenLine} label={t('journal.list.emptyAction')} onPress={onCreate} />
    </EmptyState>
  );
}
