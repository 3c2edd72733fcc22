import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './Banner';
import { Text } from './Text';
import { FLOATING_SHADOW } from './theme';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears the hub's switcher. */
const BOTTOM_OFFSET = 88;

export interface Toast {
  message: string;
  /** Usually Undo. */
  action?: Action;
}

const ToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Returns a function that shows a toast, which outlives its screen, or with null dismisses it. */
export function useShowToast(): (toast: Toast | null) => void {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error('ToastProvider is missing above this component');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({
  toast: { message, action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="alert"
      className="absolute inset-x-4 min-h-[52px] flex-row items-center rounded-card bg-foreground pl-4"
      style={{ ...FLOATING_SHADOW, bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Text className="flex-1 py-3 pr-4 text-background">{message}</Text>
      {action && (
        <Touchable
          aria-label={action.label}
          className="justify-center self-stretch px-4"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <Text variant="label" className="text-accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
