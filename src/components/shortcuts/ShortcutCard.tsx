import type { LucideIcon } from 'lucide-react-native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useDependencies } from '@/hooks/contexts';

interface ShortcutCardProps {
  shortcut: 'startVisit' | 'endVisit' | 'today';
  icon: LucideIcon;
  color: string;
  isBusy?: boolean;
  onRun: () => void;
}

export function ShortcutCard({
  shortcut,
  icon,
  color,
  isBusy,
  onRun,
}: ShortcutCardProps): ReactElement {
  const { t } = useTranslation();
  const { homeScreen } = useDependencies();
  const name = t(`shortcuts.${shortcut}.name`);
  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} color={color} />
        <Text role="heading" variant="label" className="flex-1">
          {name}
        </Text>
        <Button
          variant="secondary"
          icon={Play}
          label={t('shortcuts.run')}
          aria-label={t('shortcuts.runLabel', { name })}
          haptic="success"
          isBusy={isBusy}
          onPress={onRun}
        />
      </View>
      <Text variant="secondary" tone="muted">
        {t(`shortcuts.${shortcut}.description`)}
      </Text>
      {homeScreen === 'ios' && (
        <Text variant="secondary" className="font-medium">
          {t('shortcuts.siri', { phrase: t(`shortcuts.${shortcut}.phrase`) })}
        </Text>
      )}
    </Card>
  );
}
