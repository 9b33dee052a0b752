import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getAncestors, type MenuGroup } from '@/utils/menu/menu';
import { SPACING } from '@/utils/theme/tokens';

type BreadcrumbProps = { group: MenuGroup; onOpenGroup: (group: MenuGroup | null) => void };

export function Breadcrumb({ group, onOpenGroup }: BreadcrumbProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {[null, ...getAncestors(group)].map((ancestor, depth) => {
        const name = ancestor?.name ?? 'Menu';
        return (
          <Fragment key={depth}>
            <Touchable
              aria-label={`Go up to ${name}`}
              onPress={() => onOpenGroup(ancestor)}
              style={styles.link}
            >
              <Text weight="medium" color="accent">
                {name}
              </Text>
            </Touchable>
            <Icon icon={ChevronRight} size={16} />
          </Fragment>
        );
      })}
      <Text role="heading" weight="semibold" style={styles.link}>
        {group.name}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
