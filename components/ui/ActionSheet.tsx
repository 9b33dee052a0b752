import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { MODAL_DISMISS_DURATION_MS } from '@/hooks/useModalPresentation';
import { SPACING } from '@/utils/theme/tokens';

export type SheetAction = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = { title: string; actions: readonly SheetAction[]; onClose: () => void };

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    onClose();
    // iOS dismisses a share sheet or file picker together with the modal that presented it.
    setTimeout(action.onPress, MODAL_DISMISS_DURATION_MS);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.list}>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            leading={
              <Icon
                icon={action.icon}
                size={22}
                color={action.isDestructive ? 'danger' : 'accent'}
              />
            }
            disabled={action.isDisabled}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.lg },
});
