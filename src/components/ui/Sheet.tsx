import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@rn-primitives/portal';
import { type ReactElement, type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { useThemeColors } from './theme';
import { useShowToast } from './Toast';
import { useAndroidBackButton } from './use-android-back-button';

const CLOSE_ANIMATION_MS = 250;
const TALL_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must make `isOpen` false. */
  onClose: () => void;
  title?: string;
  /** Fills the screen instead of fitting the content, for content whose height changes. */
  isTall?: boolean;
  /** Stays in view below the content of a tall sheet. */
  footer?: ReactNode;
  /** Rendered in a portal: keep the state of a text field in a component inside the sheet. */
  children: ReactNode;
}

/** A bottom sheet. Its content is mounted only while it is open or closing. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const portalName = useId();
  // The last open props are kept, so that the content does not change while the sheet slides away.
  const [shownProps, setShownProps] = useState<SheetProps | null>(null);
  if (isOpen && shownProps !== props) setShownProps(props);

  useEffect(() => {
    // A sheet avoids the keyboard only for its own fields, so it would open behind any other.
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => setShownProps(null), CLOSE_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (shownProps === null) return null;
  return (
    <Portal name={portalName}>
      <SheetPanel {...shownProps} isOpen={isOpen} />
    </Portal>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  isTall = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const showToast = useShowToast();
  useAndroidBackButton(isOpen, onClose);
  // An earlier toast would cover the sheet's buttons.
  useEffect(() => showToast(null), [showToast]);

  useEffect(() => {
    if (isOpen) return sheet.current?.snapToIndex(0);
    Keyboard.dismiss();
    sheet.current?.close({ duration: CLOSE_ANIMATION_MS });
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: colors.background, borderRadius: 28 }}
      handleIndicatorStyle={{ backgroundColor: colors.mutedForeground, opacity: 0.35, width: 36 }}
      onClose={isOpen ? onClose : undefined}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-hidden={!isOpen}
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4 pt-1"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {title !== undefined && (
            <Text role="heading" variant="title" className="px-1">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          className="border-t border-border px-4 pt-2.5"
          style={{ paddingBottom: Math.max(insets.bottom, 14) }}
        >
          {footer}
        </View>
      ) : null}
    </BottomSheet>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.5}
      accessibilityLabel={t('common.close')}
    />
  );
}
