import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { DiscardChangesSheet } from '@/components/forms/DiscardChangesSheet';

interface DiscardPrompt {
  /** The sheet to render; null until the user tries to leave. */
  discardSheet: ReactNode;
  goBackWithoutPrompt: () => void;
}

/** Asks before the screen is removed by any back button or gesture, while `hasChanges` is true. */
export function useDiscardPrompt(hasChanges: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const isPromptSkippedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isPromptSkippedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    discardSheet: blockedAction && (
      <DiscardChangesSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
    goBackWithoutPrompt() {
      isPromptSkippedRef.current = true;
      navigation.goBack();
    },
  };
}
