import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

type ScreenHeaderProps = { title: string; trailing?: ReactNode };

export function ScreenHeader({ title, trailing }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();

  function closeScreen(): void {
    // The second tap of a double tap would also close the screen below, which can end a session.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Go back" onPress={closeScreen} />
      <Text role="heading" size="title" weight="semibold" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
});
