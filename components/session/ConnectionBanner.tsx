import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { PasswordPrompt } from '@/components/session/PasswordPrompt';
import { Banner } from '@/components/ui/Banner';
import { BannerButton } from '@/components/ui/BannerButton';
import { Spinner } from '@/components/ui/Spinner';
import { useServices } from '@/hooks/useServices';
import { useSession, useSessionStatus } from '@/hooks/useSession';
import { getConnectionErrorText } from '@/utils/session/connectionErrorText';
import { SPACING } from '@/utils/theme/tokens';

/** Says why the session is not logged in, and offers the next step. */
export function ConnectionBanner(): ReactElement {
  const { sessionManager } = useServices();
  const { target } = useSession().connection;
  const state = useSessionStatus((status) => status.state);
  const errorCode = useSessionStatus((status) => status.errorCode ?? 'noResponse');
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { title, advice } = getConnectionErrorText(errorCode, target.route, Platform.OS);

  function reconnectSession(newPassword?: string): void {
    setIsPromptOpen(false);
    void sessionManager.reconnect(newPassword);
  }

  return (
    <>
      <ScrollView style={styles.frame} alwaysBounceVertical={false}>
        {state === 'connecting' && (
          <Banner tone="accent" title={`Connecting to ${target.label}…`} trailing={<Spinner />} />
        )}
        {state === 'offline' && (
          <Banner tone="danger" icon={WifiOff} title={title} message={advice}>
            <BannerButton label="Reconnect" tone="danger" onPress={reconnectSession} />
          </Banner>
        )}
        {state === 'failed' && (
          <Banner
            tone="danger"
            title={title}
            message={`${advice} Uptower has stopped trying, so that the account is not locked.`}
          >
            <BannerButton
              label="Enter password"
              tone="danger"
              onPress={() => setIsPromptOpen(true)}
            />
            <BannerButton label="Retry" tone="danger" onPress={reconnectSession} />
          </Banner>
        )}
      </ScrollView>
      {isPromptOpen && (
        <PasswordPrompt
          target={target}
          onSubmit={reconnectSession}
          onCancel={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the banner scrolls, so that the tab below it stays reachable.
  frame: {
    flexGrow: 0,
    maxHeight: '45%',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
  },
});
