import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { useProfileForm } from '@/hooks/useProfileForm';
import { MAX_TARGET_COUNT } from '@/utils/profiles/profile';
import { formatTargetTitle } from '@/utils/profiles/targetText';

type TargetMenuProps = {
  index: number;
  targetCount: number;
  onDuplicate: () => void;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
};

export function TargetMenu({
  index,
  targetCount,
  onDuplicate,
  onMove,
  onRemove,
}: TargetMenuProps): ReactElement {
  const { control } = useProfileForm();
  const [label, host] = useWatch({
    control,
    name: [`targets.${index}.label`, `targets.${index}.host`],
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const title = formatTargetTitle(label, index);
  const isBlank = label === '' && host === '';

  const actions: SheetAction[] = [
    {
      label: 'Duplicate',
      icon: Copy,
      isDisabled: targetCount === MAX_TARGET_COUNT,
      onPress: onDuplicate,
    },
    { label: 'Move up', icon: ArrowUp, isDisabled: index === 0, onPress: () => onMove(index - 1) },
    {
      label: 'Move down',
      icon: ArrowDown,
      isDisabled: index === targetCount - 1,
      onPress: () => onMove(index + 1),
    },
    {
      label: 'Remove',
      icon: Trash,
      isDestructive: true,
      isDisabled: targetCount === 1,
      onPress: isBlank ? onRemove : () => setIsConfirmingRemoval(true),
    },
  ];

  function openMenu(): void {
    Keyboard.dismiss();
    setIsMenuOpen(true);
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={`Actions for ${title}`}
        color="textMuted"
        onPress={openMenu}
      />
      {isMenuOpen && (
        <ActionSheet title={title} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
      {isConfirmingRemoval && (
        <Dialog
          title={`Remove “${title}”?`}
          message="Its address, login and password are deleted when you save the profile."
          confirmLabel="Remove"
          isDestructive
          onConfirm={onRemove}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
