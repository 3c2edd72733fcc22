import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface DiscardPrompt {
  isOpen: boolean;
  discard: () => void;
  keepEditing: () => void;
}

/** Intercepts every way of leaving the screen while it has unsaved changes. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return {
    isOpen: blockedAction !== null,
    discard() {
      setBlockedAction(null);
      if (blockedAction !== null) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
  };
}
