import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BannerButton } from '@/components/ui/BannerButton';
import { useTheme } from '@/hooks/useTheme';
import type { ControllerErrorCode } from '@/utils/controller/controllerClient';
import type { Route } from '@/utils/profiles/profile';
import { getConnectionErrorText } from '@/utils/session/connectionErrorText';
import { SPACING } from '@/utils/theme/tokens';

type ConnectionErrorProps = {
  errorCode: ControllerErrorCode;
  route: Route;
  onRetry: () => void;
  onEnterPassword: () => void;
  onEditProfile: () => void;
};

export function ConnectionError({
  errorCode,
  route,
  onRetry,
  onEnterPassword,
  onEditProfile,
}: ConnectionErrorProps): ReactElement {
  const { colors } = useTheme();
  const { title, advice } = getConnectionErrorText(errorCode, route, Platform.OS);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${advice}`);
  }, [title, advice]);

  return (
    <View style={[styles.row, { backgroundColor: colors.dangerSurface }]}>
      <Banner tone="danger" title={title} message={advice}>
        {errorCode === 'credentialsRejected' && (
          <BannerButton label="Enter password" tone="danger" onPress={onEnterPassword} />
        )}
        {errorCode === 'notController' && (
          <BannerButton label="Edit address" tone="danger" onPress={onEditProfile} />
        )}
        <BannerButton label="Retry" tone="danger" onPress={onRetry} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
});
