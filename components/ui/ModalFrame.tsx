import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useModalPresentation } from '@/hooks/useModalPresentation';
import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/utils/theme/tokens';

type ModalFrameProps = {
  justifyContent: 'center' | 'flex-end';
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
};

/** Open while mounted. To open a modal above another, render it as a descendant of that modal. */
export function ModalFrame({ justifyContent, onClose, children }: ModalFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isPresented = useModalPresentation();
  const insetStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <OverlayHost toastEdge="top">
        <Pressable
          aria-hidden
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.layer, styles.content, insetStyle, { justifyContent }]}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  content: { alignItems: 'center' },
});
