import { useRouter } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/utils/theme/tokens';

const MENU_LINKS = [
  { label: 'Import targets', icon: FileSpreadsheet, path: '/profiles/import' },
  { label: 'Write log', icon: ScrollText, path: '/write-log' },
  { label: 'Settings', icon: Settings, path: '/settings' },
];

export function ProfilesHeader(): ReactElement {
  const router = useRouter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text size="caption" weight="semibold" color="accent">
          Uptower
        </Text>
        <Text role="heading" size="display" weight="semibold">
          Profiles
        </Text>
      </View>
      <IconButton
        icon={EllipsisVertical}
        label="More options"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title="More"
          actions={MENU_LINKS.map(({ label, icon, path }) => ({
            label,
            icon,
            onPress: () => router.navigate(path),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
