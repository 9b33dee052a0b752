import { useRouter, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

type LinkRowProps = { href: Href; title: string; subtitle?: string; icon?: LucideIcon };

export function LinkRow({ href, title, subtitle, icon }: LinkRowProps): ReactElement {
  const router = useRouter();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={icon && <IconTile icon={icon} />}
      trailing={<Icon icon={ChevronRight} />}
      onPress={() => router.navigate(href)}
    />
  );
}
