import { useStore } from 'zustand';

import { useSession } from '@/hooks/useSession';
import type { Menu } from '@/utils/menu/menu';
import type { MenuState } from '@/utils/menu/menuStore';

export function useMenuState(): MenuState {
  return useStore(useSession().menuStore);
}

/** Null while the menu is loading and after a failed request. */
export function useMenu(): Menu | null {
  const menuState = useMenuState();
  return menuState.status === 'ready' ? menuState.menu : null;
}
