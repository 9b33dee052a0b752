import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HostConfirmationDialog } from '@/components/session/HostConfirmationDialog';
import { PasswordPrompt } from '@/components/session/PasswordPrompt';
import { ConnectingRow } from '@/components/targets/ConnectingRow';
import { ConnectionError } from '@/components/targets/ConnectionError';
import { NetworkBanner } from '@/components/targets/NetworkBanner';
import { TargetRow } from '@/components/targets/TargetRow';
import { CardSegment } from '@/components/ui/CardSegment';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLoginFlow } from '@/hooks/useLoginFlow';
import { useReachability } from '@/hooks/useReachability';
import { useScrollIntoView } from '@/hooks/useScrollIntoView';
import { useTheme } from '@/hooks/useTheme';
import type { Profile, Target } from '@/utils/profiles/profile';
import { SPACING } from '@/utils/theme/tokens';

export function TargetPicker({ profile }: { profile: Profile }): ReactElement {
  const router = useRouter();
  const { colors } = useTheme();
  const { getTargetReachability, hasNetworkWarning, refreshResults, recordResult } =
    useReachability(profile);
  const loginFlow = useLoginFlow(recordResult);
  const login = useStore(loginFlow);
  const { scrollViewProps, scrollIntoView } = useScrollIntoView();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function editProfile(): void {
    router.navigate(`/profiles/${profile.id}/edit`);
  }

  async function refreshWithSpinner(): Promise<void> {
    setIsRefreshing(true);
    await refreshResults();
    setIsRefreshing(false);
  }

  function renderTarget(target: Target, index: number): ReactElement {
    const isConnecting = login.step === 'connecting' && login.target.id === target.id;
    const hasFailed = login.step === 'failed' && login.target.id === target.id;
    const sessionTarget = { ...target, profileId: profile.id, profileName: profile.name };
    return (
      <View key={target.id} onLayout={(event) => hasFailed && scrollIntoView(event)}>
        <CardSegment isFirst={index === 0} isLast={index === profile.targets.length - 1}>
          {isConnecting ? (
            <ConnectingRow label={target.label} onCancel={loginFlow.cancelLogin} />
          ) : (
            <TargetRow
              target={target}
              reachability={getTargetReachability(target)}
              onPress={() => void loginFlow.selectTarget(sessionTarget)}
            />
          )}
          {hasFailed && (
            <ConnectionError
              errorCode={login.errorCode}
              route={target.route}
              onRetry={() => void loginFlow.retryLogin()}
              onEnterPassword={loginFlow.promptForPassword}
              onEditProfile={editProfile}
            />
          )}
        </CardSegment>
      </View>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={profile.name}
        trailing={
          <>
            <IconButton
              icon={RefreshCw}
              label="Check again"
              color="accent"
              onPress={() => void refreshResults()}
            />
            <IconButton icon={Pencil} label="Edit profile" color="accent" onPress={editProfile} />
          </>
        }
      />
      <ScrollView
        {...scrollViewProps}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshWithSpinner}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        {hasNetworkWarning && <NetworkBanner targets={profile.targets} />}
        <View style={styles.heading}>
          <SectionHeader title="Choose a turbine" />
        </View>
        {profile.targets.map(renderTarget)}
      </ScrollView>
      {/* An error that opens or closes moves the rows, so a second tap would hit another target. */}
      <DoubleTapGuard key={login.step} />
      {login.step === 'confirmingHost' && (
        <HostConfirmationDialog
          host={login.target.host}
          onConfirmed={loginFlow.retryLogin}
          onCancel={loginFlow.cancelLogin}
        />
      )}
      {login.step === 'promptingPassword' && (
        <PasswordPrompt
          target={login.target}
          onSubmit={loginFlow.submitPassword}
          onCancel={loginFlow.cancelLogin}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  heading: { paddingBottom: SPACING.sm },
});
