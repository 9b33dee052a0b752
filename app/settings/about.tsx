import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { AppIdentity } from '@/components/settings/AppIdentity';
import { StatementRow } from '@/components/settings/StatementRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';

export default function AboutRoute(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScreenScrollView>
        <AppIdentity />

        <SectionHeader title="How it works" />
        <Card>
          <StatementRow
            icon={CloudOff}
            title="No internet needed"
            explanation="The phone talks straight to the controller."
          />
          <Divider />
          <StatementRow
            icon={UserCheck}
            title="The controller decides"
            explanation="Its menus, its limits and your access rights come from it, not from the app."
          />
        </Card>

        <SectionHeader title="Credits" />
        <Card>
          <ListRow title="IBM Plex Sans" subtitle="Typeface · SIL Open Font License 1.1" />
          <Divider />
          <ListRow title="Lucide" subtitle="Icons · ISC License" />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
