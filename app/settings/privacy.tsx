import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { EraseDataButton } from '@/components/settings/EraseDataButton';
import { Footnote } from '@/components/settings/Footnote';
import { HostPreviewCard } from '@/components/settings/HostPreviewCard';
import { OutgoingDataCard } from '@/components/settings/OutgoingDataCard';
import { PrivacySummary } from '@/components/settings/PrivacySummary';
import { StoredDataCard } from '@/components/settings/StoredDataCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';

export default function PrivacyRoute(): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        <PrivacySummary />

        <SectionHeader title="On this phone" />
        <StoredDataCard />
        <Footnote text="Your settings are stored too. None of this goes into a cloud backup. Live values, menus and trends are gone when you disconnect." />

        <SectionHeader title="Addresses that Uptower may contact" />
        <HostPreviewCard />
        <Footnote text="An address that could be on the internet is blocked until you confirm that it is inside the park network." />

        <SectionHeader title="What leaves this phone" />
        <OutgoingDataCard />

        <SectionHeader title="Return to a fresh install" />
        <EraseDataButton onErased={() => router.dismissTo('/')} />
      </ScreenScrollView>
    </Screen>
  );
}
