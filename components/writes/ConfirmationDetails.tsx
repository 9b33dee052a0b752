import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BannerButton } from '@/components/ui/BannerButton';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { ValueChange } from '@/components/writes/ValueChange';
import { useSession, useSessionStatus } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import type { ConfirmationStep } from '@/hooks/useWriteFlow';
import { formatAddress } from '@/utils/profiles/profile';
import { RADIUS, SPACING } from '@/utils/theme/tokens';
import { NOT_WRITTEN_TEXTS, VALUE_CHANGED_TEXT } from '@/utils/writes/writeText';

export function ConfirmationDetails({ step }: { step: ConfirmationStep }): ReactElement {
  const { confirmation, phase, notWrittenReason } = step;
  const { colors } = useTheme();
  const { target, confirmIdentity } = useSession().connection;
  const serialNumber = useSessionStatus((status) => status.serialNumber);
  const isIdentityUnconfirmed = useSessionStatus((status) => status.isIdentityUnconfirmed);

  const serialText = serialNumber === null ? '' : ` · Serial ${serialNumber}`;
  const turbineText = `${target.profileName} · ${formatAddress(target)}${serialText}`;
  const changeNotice =
    confirmation.hasSeenChange && phase !== 'writing' ? VALUE_CHANGED_TEXT : null;
  const notice = notWrittenReason ? NOT_WRITTEN_TEXTS[notWrittenReason] : changeNotice;

  // Screen reader focus stays on Confirm, so the user would not notice a new banner.
  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.message}`);
  }, [notice]);

  function answerIdentityQuestion(): void {
    if (phase === 'ready') confirmIdentity();
  }

  return (
    <>
      <View
        accessible
        aria-label={`${target.label}, ${turbineText}`}
        style={[styles.turbine, { backgroundColor: colors.background }]}
      >
        <ListRow leading={<Logo />} title={target.label} subtitle={turbineText} />
      </View>
      {notice && <Banner tone="warning" {...notice} />}
      {isIdentityUnconfirmed && (
        <Banner
          tone="warning"
          title={`Are you still at ${target.label}?`}
          message="The app logged in again, and this controller reports no serial number. Another turbine can have the same address."
        >
          <BannerButton label="Yes, same turbine" tone="warning" onPress={answerIdentityQuestion} />
        </Banner>
      )}
      <ValueChange confirmation={confirmation} />
    </>
  );
}

const styles = StyleSheet.create({
  turbine: { paddingVertical: SPACING.xs, borderRadius: RADIUS.card },
});
