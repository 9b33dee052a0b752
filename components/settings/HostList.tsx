import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HostRow } from '@/components/settings/HostRow';
import { CardSegment } from '@/components/ui/CardSegment';
import { useKnownHosts } from '@/hooks/useKnownHosts';
import { SPACING } from '@/utils/theme/tokens';

export function HostList(): ReactElement {
  const knownHosts = useKnownHosts();
  return (
    <FlashList
      data={knownHosts}
      keyExtractor={({ host }) => host}
      contentContainerStyle={styles.content}
      // Blocking a host moves its row down the list, and the viewport must not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === knownHosts.length - 1}>
          <HostRow {...item} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
