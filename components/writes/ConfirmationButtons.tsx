import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useSessionStatus } from '@/hooks/useSession';
import type { ConfirmationStep } from '@/hooks/useWriteFlow';
import { SPACING } from '@/utils/theme/tokens';

/** On a lower window, a confirmation with stacked buttons would need scrolling. */
const MIN_STACKED_WINDOW_HEIGHT = 600;

type ConfirmationButtonsProps = {
  phase: ConfirmationStep['phase'];
  isRestricted: boolean;
  onConfirm: () => void;
  onBack: () => void;
};

export function ConfirmationButtons({
  phase,
  isRestricted,
  onConfirm,
  onBack,
}: ConfirmationButtonsProps): ReactElement {
  const isIdentityUnconfirmed = useSessionStatus((status) => status.isIdentityUnconfirmed);
  const isSideBySide = useWindowDimensions().height < MIN_STACKED_WINDOW_HEIGHT;
  const isWriting = phase === 'writing';
  return (
    <View style={[styles.buttons, isSideBySide && styles.row]}>
      <View style={styles.button}>
        <Button
          label={isWriting ? 'Writing…' : 'Confirm'}
          isBusy={isWriting}
          isDisabled={phase === 'guarded' || isRestricted || isIdentityUnconfirmed}
          onPress={onConfirm}
        />
      </View>
      <View style={styles.button}>
        <Button label="Back" variant="neutral" isDisabled={phase !== 'ready'} onPress={onBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1, flexShrink: 1 },
});
