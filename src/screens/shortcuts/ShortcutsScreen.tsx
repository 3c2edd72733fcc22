import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutCard } from '@/components/shortcuts/ShortcutCard';
import { Screen } from '@/components/ui/Screen';
import { useShowToast } from '@/components/ui/Toast';
import { StepList } from '@/components/widgets/StepList';
import { useDependencies } from '@/hooks/contexts';
import { useRunCommand } from '@/hooks/use-shortcuts';
import type { CommandAction, CommandOutcome } from '@/lib/shortcuts/commands';
import { PALETTE } from '@/lib/theme/colors';

const COMMAND_STYLES = {
  startVisit: { icon: MapPinPlus, color: PALETTE.green },
  endVisit: { icon: CircleStop, color: PALETTE.red },
};

export function ShortcutsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { homeScreen } = useDependencies();
  const help = `shortcuts.help.${homeScreen}` as const;
  return (
    <Screen title={t('shortcuts.title')}>
      <CommandCard action="startVisit" />
      <CommandCard action="endVisit" />
      <ShortcutCard
        shortcut="today"
        icon={ChartPie}
        color={PALETTE.purple}
        onRun={() => navigation.navigate('TodaySummary')}
      />
      <StepList
        title={t(`${help}.title`)}
        footer={t(`${help}.footer`)}
        steps={[t(`${help}.first`), t(`${help}.second`), t(`${help}.third`)]}
      />
    </Screen>
  );
}

function CommandCard({ action }: { action: CommandAction }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const run = useRunCommand();
  // For `needsPlace`, the sheet that asks for the place opens by itself.
  function showOutcome(outcome: CommandOutcome): void {
    if (outcome === 'applied') showToast({ message: t(`shortcuts.${action}.applied`) });
    if (outcome === 'noOpenVisit') showToast({ message: t('shortcuts.noOpenVisit') });
  }
  return (
    <ShortcutCard
      {...COMMAND_STYLES[action]}
      shortcut={action}
      isBusy={run.isPending}
      onRun={() => run.mutate(action, { onSuccess: showOutcome })}
    />
  );
}
