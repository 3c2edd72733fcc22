import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/components/ui/theme';
import type { MapViewProps } from '@/lib/interfaces/map-view';

const TOOLBAR_HEIGHT = 60;
/** The content's rounded corners cover this much of the map. */
const CONTENT_OVERLAP = 24;

interface MapHeaderScreenProps {
  /** Shown in the toolbar once the map has scrolled away. */
  title: string;
  action: ReactNode;
  /** The visible height of the map below the status bar. */
  mapHeight: number;
  renderMap: (layout: Pick<MapViewProps, 'insets' | 'attributionInset'>) => ReactNode;
  /** The margin between the status bar and what the map shows. */
  mapTopMargin: number;
  children: ReactNode;
}

/** A pushed screen whose content starts below a map, with a floating toolbar. */
export function MapHeaderScreen(props: MapHeaderScreenProps): ReactElement {
  const { mapHeight } = props;
  const insets = useSafeAreaInsets();
  const [isMapHidden, setIsMapHidden] = useState(false);
  const mapInsets = {
    top: insets.top + props.mapTopMargin,
    right: 48,
    bottom: CONTENT_OVERLAP + 32,
    left: 48,
  };
  return (
    // On iOS the scroll view avoids the keyboard by itself, and also keeps the caret visible.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      className="flex-1 bg-background"
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - TOOLBAR_HEIGHT)
        }
      >
        <View
          aria-hidden
          className="pointer-events-none bg-muted"
          style={{ height: insets.top + mapHeight + CONTENT_OVERLAP }}
        >
          {props.renderMap({ insets: mapInsets, attributionInset: CONTENT_OVERLAP })}
        </View>
        <View
          className="gap-2.5 rounded-t-[24px] bg-background px-4 pt-4"
          style={{ marginTop: -CONTENT_OVERLAP, paddingBottom: insets.bottom + 24 }}
        >
          {props.children}
        </View>
      </ScrollView>
      <View
        className={mergeClasses(
          'absolute inset-x-0 top-0 flex-row items-center gap-3 border-b px-4 pb-2',
          isMapHidden ? 'border-border bg-background' : 'border-transparent',
        )}
        style={{ paddingTop: insets.top + 8 }}
      >
        <BackButton />
        <Text aria-hidden variant="headline" numberOfLines={1} className="flex-1 text-center">
          {isMapHidden ? props.title : ''}
        </Text>
        {props.action}
      </View>
    </KeyboardAvoidingView>
  );
}
