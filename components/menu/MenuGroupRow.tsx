import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/utils/text/formatCount';
import type { MenuGroup } from '@/utils/menu/menu';
import { getMenuPath } from '@/utils/menu/searchMenu';

type MenuGroupRowProps = {
  group: MenuGroup;
  shouldShowPath: boolean;
  onOpen: (group: MenuGroup) => void;
};

export const MenuGroupRow = memo(function MenuGroupRow({
  group,
  shouldShowPath,
  onOpen,
}: MenuGroupRowProps): ReactElement {
  const path = shouldShowPath ? getMenuPath(group) : '';
  const countText = formatCount(group.itemCount, 'item');
  const subtitle = path ? `${path} · ${countText}` : countText;
  return (
    <ListRow
      aria-label={`${group.name}, ${subtitle}`}
      title={group.name}
      subtitle={subtitle}
      trailing={<Icon icon={ChevronRight} />}
      onPress={() => onOpen(group)}
    />
  );
});
