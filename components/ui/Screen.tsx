import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useTheme } from '@/hooks/useTheme';
import { MAX_CONTENT_WIDTH, SPACING } from '@/utils/theme/tokens';

type ScreenProps = {
  children: ReactNode;
  /** The primary action. It stays above the safe area and the keyboard. */
  footer?: ReactNode;
};

/** Applies the background, the safe areas and the maximum width. Children add their own padding. */
export function Screen({ children, footer }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // In landscape, a raised footer would cover the little space that the keyboard leaves.
  const isCompactHeight = useIsCompactHeight();
  const backgroundStyle = { backgroundColor: colors.background };
  const insetStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.screen, backgroundStyle, insetStyle]}>
      <View style={styles.column}>
        <View style={styles.content}>{children}</View>
        {footer ? (
          <KeyboardStickyView
            enabled={!isCompactHeight}
            offset={{ opened: insets.bottom }}
            style={[styles.footer, backgroundStyle]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
