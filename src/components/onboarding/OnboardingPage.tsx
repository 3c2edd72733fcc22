import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';

export interface OnboardingStepProps {
  onContinue: () => void;
}

interface OnboardingPageProps {
  artwork: ReactNode;
  title: string;
  children: ReactNode;
  /** The buttons, which stay in view while the content scrolls. */
  footer: ReactNode;
}

export function OnboardingPage({
  artwork,
  title,
  children,
  footer,
}: OnboardingPageProps): ReactElement {
  return (
    <>
      <ScrollView className="flex-1">
        <View className="gap-5 px-6 pb-4 pt-3">
          <View className="items-center">{artwork}</View>
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={1.4}
            className="text-center"
          >
            {title}
          </Text>
          {children}
        </View>
      </ScrollView>
      <View className="gap-1 px-6 pt-2">{footer}</View>
    </>
  );
}

interface OnboardingPointProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function OnboardingPoint({
  icon: Icon,
  title,
  message,
}: OnboardingPointProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View accessible className="flex-row items-center gap-3.5">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent">
        <Icon size={20} color={colors.primary} />
      </View>
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="secondary" tone="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

/** An icon in concentric rings, as the artwork of a step. */
export function OnboardingEmblem({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="h-44 w-44 items-center justify-center rounded-full bg-accent">
      <View className="h-32 w-32 items-center justify-center rounded-full bg-primary/20">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-primary">
          <Icon size={36} color={colors.primaryForeground} />
        </View>
      </View>
    </View>
  );
}
