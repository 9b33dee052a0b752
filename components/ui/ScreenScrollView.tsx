import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { SPACING } from '@/utils/theme/tokens';

const FIELD_ERROR_CLEARANCE = 56;
/** The screen's footer rises with the keyboard, except at a compact height. */
const FOOTER_CLEARANCE = 80;

export function ScreenScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  const footerClearance = useIsCompactHeight() ? 0 : FOOTER_CLEARANCE;
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerClearance + FIELD_ERROR_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
