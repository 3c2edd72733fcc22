import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface InsightCardProps {
  title: string;
  /** A control at the trailing edge of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function InsightCard({ title, accessory, children }: InsightCardProps): ReactElement {
  return (
    <Card className="gap-1.5 p-3.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

interface ExpandButtonProps {
  itemCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** The last row of a card whose list is truncated. */
export function ExpandButton({ itemCount, isExpanded, onChange }: ExpandButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      className="-mb-2"
      label={isExpanded ? t('insights.showFewer') : t('insights.showAll', { count: itemCount })}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
