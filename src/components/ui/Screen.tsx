import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

interface ScreenProps {
  title?: string;
  /** Buttons at the trailing edge of the header. */
  actions?: ReactNode;
  /** False when the content is a list or map that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A pushed screen: a header with a back button, and content clear of the notch and keyboard. */
export function Screen({
  title,
  actions,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        className="flex-row items-center gap-2 px-4 pb-2.5"
        style={{ paddingTop: insets.top + 8 }}
      >
        <View className="min-w-11 flex-1 items-start">
          <BackButton />
        </View>
        {title !== undefined && (
          <Text role="heading" variant="headline" numberOfLines={1} className="max-w-[56%] shrink">
            {title}
          </Text>
        )}
        <View className="min-w-11 flex-1 flex-row justify-end gap-2">{actions}</View>
      </View>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="interactive">
          <View className="gap-2.5 px-4" style={{ paddingBottom: insets.bottom + 24 }}>
            {children}
          </View>
        </ScrollView>
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}
