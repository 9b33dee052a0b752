import type { LucideIcon } from 'lucide-react-native';
import {
  useCallback,
  useEffect,
  useRef,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { RADIUS, SPACING, type ColorName } from '@/utils/theme/tokens';

const ACTION_WIDTH = 80;
/** A label fits ACTION_WIDTH up to this scale. The row's menu has each action at full scale. */
const MAX_ACTION_FONT_SCALE = 1.25;

export type SwipeAction = {
  label: string;
  icon: LucideIcon;
  foreground: ColorName;
  background: ColorName;
  onPress: () => void;
};

type SwipeableRowProps = {
  actions: SwipeAction[];
  rowId: string;
  /** A change to false closes the row. Only a swipe opens it. */
  isOpen: boolean;
  /** Shared by the rows of a list, so that at most one is open. */
  setOpenRowId: Dispatch<SetStateAction<string | null>>;
  children: ReactNode;
};

export function SwipeableRow({
  actions,
  rowId,
  isOpen,
  setOpenRowId,
  children,
}: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Swipeable rebuilds its gestures whenever one of these callbacks changes.
  const markOpen = useCallback(() => setOpenRowId(rowId), [rowId, setOpenRowId]);
  const markClosed = useCallback(
    () => setOpenRowId((currentId) => (currentId === rowId ? null : currentId)),
    [rowId, setOpenRowId],
  );

  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  function runAction(action: SwipeAction): void {
    markClosed();
    action.onPress();
  }

  // Swipeable measures the cells when a drag starts. Their buttons exist only in the open row.
  function renderActions(): ReactElement {
    return (
      <View style={styles.actions}>
        {actions.map((action) => (
          <View
            key={action.label}
            style={[styles.cell, { backgroundColor: colors[action.background] }]}
          >
            {isOpen && <SwipeActionButton {...action} onPress={() => runAction(action)} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={markOpen}
      onSwipeableWillClose={markClosed}
      containerStyle={styles.container}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

function SwipeActionButton({ label, icon, foreground, onPress }: SwipeAction): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={foreground} />
      <Text
        size="caption"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  actions: { flexDirection: 'row' },
  cell: { width: ACTION_WIDTH },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
