import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { ModalFrame } from '@/components/ui/ModalFrame';
import { ModalScrollView } from '@/components/ui/ModalScrollView';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/utils/theme/tokens';

type DialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Also ignores Cancel, the scrim and Android's back button. */
  isBusy?: boolean;
  children?: ReactNode;
};

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isBusy = false,
  children,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function closeDialog(): void {
    if (!isBusy) onCancel();
  }

  return (
    <ModalFrame title={title} justifyContent="center" onClose={closeDialog}>
      <View
        style={[
          styles.dialog,
          { backgroundColor: colors.surface, marginBottom: insets.bottom + SPACING.sm },
        ]}
      >
        <ModalScrollView contentStyle={styles.content}>
          <Text role="heading" size="title" weight="semibold">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          {children}
          <View style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="neutral" isDisabled={isBusy} onPress={onCancel} />
          </View>
        </ModalScrollView>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 420,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
  buttons: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
