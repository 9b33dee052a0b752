import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ClearPasswordsRow } from '@/components/settings/ClearPasswordsRow';
import { DurationRow } from '@/components/settings/DurationRow';
import { Footnote } from '@/components/settings/Footnote';
import { LinkRow } from '@/components/settings/LinkRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { STALE_THRESHOLD_MS } from '@/utils/variables/variableReading';

export default function SettingsRoute(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <SectionHeader title="Connection" />
        <Card>
          <DurationRow
            setting="pollIntervalMs"
            title="Poll interval"
            description="How often values are read"
          />
          <Divider />
          <DurationRow
            setting="requestTimeoutMs"
            title="Request timeout"
            description="Raise it on a slow link"
          />
        </Card>
        <Footnote
          text={`A poll interval of ${STALE_THRESHOLD_MS / 1000} s or more shows values grey between polls.`}
        />

        <SectionHeader title="Passwords" />
        <Card>
          <ClearPasswordsRow />
        </Card>

        <SectionHeader title="Uptower" />
        <Card>
          <LinkRow
            href="/settings/privacy"
            icon={ShieldCheck}
            title="Privacy"
            subtitle="See and erase what is on this phone"
          />
          <Divider />
          <LinkRow
            href="/settings/about"
            icon={Info}
            title="About"
            subtitle="Version and credits"
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
