import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { SearchScope } from '@/hooks/useMenuNavigation';
import { formatCount } from '@/utils/text/formatCount';
import { SPACING } from '@/utils/theme/tokens';

type SearchSummaryProps = {
  matchCount: number;
  searchScope: SearchScope;
  onChangeScope: (searchScope: SearchScope) => void;
};

/** Stays next to the search field, where the keyboard cannot cover its button. */
export function SearchSummary({
  matchCount,
  searchScope,
  onChangeScope,
}: SearchSummaryProps): ReactElement {
  const isLevelSearch = searchScope === 'level';
  return (
    <View style={styles.row}>
      <Text
        aria-live="polite"
        size="caption"
        weight="semibold"
        color="textMuted"
        style={styles.count}
      >
        {formatCount(matchCount, 'result')} {isLevelSearch ? 'on this level' : 'in all menus'}
      </Text>
      <Button
        label={isLevelSearch ? 'Search all menus' : 'This level only'}
        variant="secondary"
        isCompact
        onPress={() => onChangeScope(isLevelSearch ? 'allMenus' : 'level')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  count: { paddingLeft: SPACING.xs },
});
