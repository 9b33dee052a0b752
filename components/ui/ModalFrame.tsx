import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { ToastList } from '@/components/ui/ToastList';
import { useModalPresentation } from '@/hooks/useModalPresentation';
import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/utils/theme/tokens';

// Android animates the window, because Reanimated's layout animations have crashed its modals.
// iOS animates the content, because animationType would also prolong the dismissal.
const WINDOW_ANIMATION = Platform.OS === 'android' ? 'fade' : 'none';
const CONTENT_ANIMATION = Platform.OS === 'ios' ? FadeInDown.duration(160) : undefined;

type ModalFrameProps = {
  /** A change of `title` marks a new step of the same modal. */
  title: string;
  justifyContent: 'center' | 'flex-end';
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

/**
 * Open while mounted, once each earlier modal has closed. Modals never stack, because iOS leaves
 * the lower one frozen on screen if both unmount together: use steps within one modal instead.
 */
export function ModalFrame({
  title,
  justifyContent,
  onClose,
  children,
}: ModalFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isPresented = useModalPresentation();
  const insetStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  useEffect(() => {
    if (isPresented) AccessibilityInfo.announceForAccessibility(title);
  }, [isPresented, title]);

  return (
    <Modal
      visible={isPresented}
      animationType={WINDOW_ANIMATION}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the children already add.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <Animated.View
          entering={CONTENT_ANIMATION}
          onAccessibilityEscape={onClose}
          style={[styles.content, insetStyle, { justifyContent }]}
        >
          <Pressable
            accessible={false}
            aria-hidden
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastList edge="top" />
      <DoubleTapGuard key={title} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  content: { flex: 1, alignItems: 'center' },
});
