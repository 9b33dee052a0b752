import { useRouter } from 'expo-router';
import ListTree from 'lucide-react-native/icons/list-tree';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { MenuBrowser } from '@/components/menu/MenuBrowser';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useMenuState } from '@/hooks/useMenu';
import { useSession } from '@/hooks/useSession';
import { getMenuErrorText } from '@/utils/menu/menuErrorText';

export default function MenuRoute(): ReactElement {
  const router = useRouter();
  const { menuStore } = useSession();
  const menuState = useMenuState();
  const retryButton = <Button label="Retry" onPress={menuStore.loadMenu} />;

  if (menuState.status === 'loading') return <LoadingState label="Loading the menu…" />;
  if (menuState.status === 'failed') {
    return (
      <EmptyState icon={TriangleAlert} tone="danger" {...getMenuErrorText(menuState.errorCode)}>
        {retryButton}
        {menuState.errorCode === 'noResponse' && (
          <Button
            label="Open Settings"
            variant="text"
            isCompact
            onPress={() => router.navigate('/settings')}
          />
        )}
      </EmptyState>
    );
  }
  if (menuState.menu.rootEntries.length === 0) {
    return (
      <EmptyState
        icon={ListTree}
        title="The menu is empty"
        message="The controller lists no applications. If it has just started, try again in a moment."
      >
        {retryButton}
      </EmptyState>
    );
  }
  return <MenuBrowser menu={menuState.menu} />;
}
