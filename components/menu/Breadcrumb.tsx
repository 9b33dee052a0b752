import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { MenuGroup } from '@/utils/menu/menu';
import { SPACING } from '@/utils/theme/tokens';

type OpenGroup = (group: MenuGroup | null) => void;

type AncestorLinkProps = {
  ancestor: MenuGroup | null;
  isCollapsed?: boolean;
  onOpenGroup: OpenGroup;
};

function AncestorLink({
  ancestor,
  isCollapsed = false,
  onOpenGroup,
}: AncestorLinkProps): ReactElement {
  const name = ancestor?.name ?? 'Menu';
  return (
    <>
      <Touchable
        aria-label={`Go up to ${name}`}
        onPress={() => onOpenGroup(ancestor)}
        style={[styles.link, ancestor && styles.groupLink]}
      >
        <Text weight="medium" color="accent" numberOfLines={1} style={styles.linkText}>
          {isCollapsed ? '…' : name}
        </Text>
      </Touchable>
      <Icon icon={ChevronRight} size={16} />
    </>
  );
}

type BreadcrumbProps = { group: MenuGroup; onOpenGroup: OpenGroup };

/** Fits any depth on one line: the levels between the top level and the parent collapse to "…". */
export function Breadcrumb({ group, onOpenGroup }: BreadcrumbProps): ReactElement {
  const { parent } = group;
  // With large text, the parent's name would leave no room for that of the current level.
  const isParentCollapsed = useHasLargeText();
  return (
    <View style={styles.row}>
      <AncestorLink ancestor={null} onOpenGroup={onOpenGroup} />
      {parent?.parent && !isParentCollapsed && (
        <AncestorLink ancestor={parent.parent} isCollapsed onOpenGroup={onOpenGroup} />
      )}
      {parent && (
        <AncestorLink ancestor={parent} isCollapsed={isParentCollapsed} onOpenGroup={onOpenGroup} />
      )}
      <Text role="heading" weight="semibold" numberOfLines={1} style={styles.currentLevel}>
        {group.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
  linkText: { textAlign: 'center' },
  // An ancestor's name is truncated more than that of the current level.
  groupLink: { flexShrink: 4 },
  currentLevel: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
