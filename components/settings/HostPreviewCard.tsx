import { Fragment, type ReactElement } from 'react';

import { HostRow } from '@/components/settings/HostRow';
import { LinkRow } from '@/components/settings/LinkRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { useKnownHosts } from '@/hooks/useKnownHosts';

const PREVIEW_HOST_COUNT = 4;

export function HostPreviewCard(): ReactElement {
  const knownHosts = useKnownHosts();
  return (
    <Card>
      {knownHosts.length === 0 && (
        <ListRow
          title="No addresses yet"
          subtitle="Uptower contacts nothing until you enter a target."
        />
      )}
      {knownHosts.slice(0, PREVIEW_HOST_COUNT).map((knownHost, index) => (
        <Fragment key={knownHost.host}>
          {index > 0 && <Divider />}
          <HostRow {...knownHost} />
        </Fragment>
      ))}
      {knownHosts.length > PREVIEW_HOST_COUNT && (
        <>
          <Divider />
          <LinkRow href="/settings/addresses" title={`Show all ${knownHosts.length} addresses`} />
        </>
      )}
    </Card>
  );
}
