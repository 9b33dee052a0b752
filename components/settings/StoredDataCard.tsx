import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import Network from 'lucide-react-native/icons/network';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useProfiles } from '@/hooks/useProfiles';
import { useWriteLog } from '@/hooks/useWriteLog';
import { countStoredItems } from '@/utils/settings/privacyInventory';
import { MAX_WRITE_LOG_ENTRY_COUNT } from '@/utils/writes/writeLogStore';

/** A null `count` means that the data could not be read. */
type CountRowProps = { icon: LucideIcon; title: string; description: string; count: number | null };

function CountRow({ icon, title, description, count }: CountRowProps): ReactElement {
  const subtitle = count === null ? 'Could not be read' : description;
  return (
    <View accessible aria-label={`${title}, ${count ?? 'unknown'}. ${subtitle}`}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} />}
        trailing={
          <Text size="title" weight="semibold">
            {count ?? '—'}
          </Text>
        }
      />
    </View>
  );
}

export function StoredDataCard(): ReactElement {
  const log = useWriteLog();
  const { profileCount, targetCount, passwordCount } = countStoredItems(useProfiles());
  const entryCount = log.status === 'ready' ? log.value.entries.length : null;

  return (
    <Card>
      <CountRow
        icon={Folder}
        title="Profiles"
        description="Names and times of last use"
        count={profileCount}
      />
      <Divider />
      <CountRow
        icon={Network}
        title="Targets"
        description="Labels, addresses and logins"
        count={targetCount}
      />
      <Divider />
      <CountRow
        icon={KeyRound}
        title="Saved passwords"
        description="Encrypted by the phone"
        count={passwordCount}
      />
      <Divider />
      <CountRow
        icon={ClipboardList}
        title="Write log entries"
        description={`Your last ${MAX_WRITE_LOG_ENTRY_COUNT} changes`}
        count={entryCount}
      />
    </Card>
  );
}
