import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { RADIUS, SPACING, TONE_COLORS } from '@/utils/theme/tokens';
import { getToastText, type Toast } from '@/utils/toasts/toastStore';

/** Clears the tab bar or a screen's primary action. */
const BOTTOM_OFFSET = 80;
/** Older toasts reappear as newer ones are dismissed. */
const MAX_VISIBLE_TOAST_COUNT = 2;

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { colors } = useTheme();
  const { dismissToast } = useToast();
  const { foreground } = TONE_COLORS[toast.tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(getToastText(toast));
  }, [toast]);

  return (
    <View style={[styles.card, { borderColor: colors[foreground] }]}>
      <Banner
        {...toast}
        trailing={
          <View style={styles.dismissButton}>
            <IconButton
              icon={X}
              label="Dismiss"
              color={foreground}
              onPress={() => dismissToast(toast)}
            />
          </View>
        }
      />
    </View>
  );
}

export function ToastList({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets();
  const toasts = useStore(useToast(), (state) => state.toasts);
  const position =
    edge === 'top' ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_OFFSET };

  return (
    <View style={[styles.list, position]}>
      {toasts.slice(-MAX_VISIBLE_TOAST_COUNT).map((toast) => (
        <ToastCard key={getToastText(toast)} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 480,
    borderWidth: 1,
    borderRadius: RADIUS.card + 1,
    boxShadow: '0 4px 16px #00000033',
  },
  dismissButton: { marginHorizontal: -SPACING.sm },
});
