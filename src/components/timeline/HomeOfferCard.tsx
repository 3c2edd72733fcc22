import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useHomeOffer } from '@/hooks/use-home-offer';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';

export function HomeOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const offer = useHomeOffer();
  if (offer === null) return null;
  const { symbol, color } = STARTER_ACTIVITIES.home;
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <Avatar symbol={symbol} color={color} />
        <View className="flex-1">
          <Text role="heading" variant="headline">
            {t('editing.homeOffer.title')}
          </Text>
          <Text variant="secondary" tone="muted">
            {t('editing.homeOffer.message', {
              count: offer.nightCount,
              place: formatter.formatPlaceName(offer.place),
            })}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          variant="neutral"
          className="grow"
          label={t('editing.homeOffer.decline')}
          onPress={() => offer.answerOffer(false)}
        />
        <Button
          haptic="success"
          className="grow"
          label={t('editing.homeOffer.accept')}
          onPress={() => offer.answerOffer(true)}
        />
      </View>
    </Card>
  );
}
