import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { BannerButton } from '@/components/ui/BannerButton';
import { useMenuState } from '@/hooks/useMenu';
import { useSession } from '@/hooks/useSession';

/** Explains why the write log offers no restore after a failed menu request. */
export function MenuFailureBanner(): ReactElement | null {
  const { menuStore } = useSession();
  const { status } = useMenuState();

  if (status !== 'failed') return null;
  return (
    <Banner
      tone="warning"
      title="Could not load the menu"
      message="Restoring a value needs the controller's menu."
    >
      <BannerButton label="Retry" tone="warning" onPress={menuStore.loadMenu} />
    </Banner>
  );
}
