import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { ModalFrame } from '@/components/ui/ModalFrame';
import { ModalScrollView } from '@/components/ui/ModalScrollView';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/utils/theme/tokens';

type SheetProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
  /** Ignores the close button, the scrim and Android's back button. */
  isCloseDisabled?: boolean;
};

export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isFullHeight = false,
  isCloseDisabled = false,
}: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function closeSheet(): void {
    if (!isCloseDisabled) onClose();
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" size="title" weight="semibold">
          {title}
        </Text>
        {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
      </View>
      <IconButton
        icon={X}
        label="Close"
        color="textMuted"
        isDisabled={isCloseDisabled}
        onPress={onClose}
      />
    </View>
  );

  return (
    <ModalFrame title={title} justifyContent="flex-end" onClose={closeSheet}>
      <View
        style={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        ]}
      >
        {isFullHeight ? (
          <View style={[styles.content, styles.fullHeight]}>
            {header}
            {children}
          </View>
        ) : (
          <ModalScrollView key={title} contentStyle={styles.content}>
            {header}
            {children}
          </ModalScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  fullHeight: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.md },
  titles: { flex: 1, alignSelf: 'center' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
