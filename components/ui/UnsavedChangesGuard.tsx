import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';

type UnsavedChangesGuardProps = { hasUnsavedChanges: boolean; message: string };

/** Intercepts the header's back button, Android's back button and the iOS back swipe. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  message,
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  if (!pendingAction) return null;
  return (
    <Dialog
      title="Discard changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
