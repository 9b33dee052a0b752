import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBackButton } from '@/hooks/useBackButton';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/utils/theme/tokens';

/** With large text in a narrower window, the label would leave no room for the title. */
const LABEL_MIN_WINDOW_WIDTH = 200;

/** Also handles Android's back button, which asks first because it is easily pressed by mistake. */
export function DisconnectButton({ onDisconnect }: { onDisconnect: () => void }): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const { target } = useSession().connection;
  const [isConfirming, setIsConfirming] = useState(false);
  useBackButton(true, () => setIsConfirming(true));
  const hasLabel = width >= LABEL_MIN_WINDOW_WIDTH * fontScale;

  return (
    <>
      <Touchable
        aria-label="Disconnect"
        onPress={onDisconnect}
        style={[styles.button, { backgroundColor: colors.accentSurface }]}
      >
        <Icon icon={Unplug} size={hasLabel ? 16 : 22} color="accent" />
        {hasLabel && (
          <Text size="caption" weight="semibold" color="accent">
            Disconnect
          </Text>
        )}
      </Touchable>
      {isConfirming && (
        <Dialog
          title={`Disconnect from ${target.label}?`}
          message="Trends are not kept after you disconnect."
          confirmLabel="Disconnect"
          onConfirm={() => {
            setIsConfirming(false);
            onDisconnect();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
