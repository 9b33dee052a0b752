import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { HostConfirmationDialog } from '@/components/session/HostConfirmationDialog';
import { PasswordPrompt } from '@/components/session/PasswordPrompt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useConnectionTest } from '@/hooks/useConnectionTest';
import type { AccessLevel } from '@/utils/controller/controllerClient';
import type { Route } from '@/utils/profiles/profile';
import type { ConnectionFields } from '@/utils/profiles/profileForm';
import { getConnectionErrorText } from '@/utils/session/connectionErrorText';
import { SPACING } from '@/utils/theme/tokens';

const ACCESS_LEVEL_TEXTS: Record<AccessLevel, string> = {
  read: 'Read-only access',
  readwrite: 'Read-write access',
};

type ConnectionTestProps = { fields: ConnectionFields; label: string; route: Route };

export function ConnectionTest({ fields, label, route }: ConnectionTestProps): ReactElement {
  const { state, startTest, testLogin, cancelTest } = useConnectionTest(fields);
  const errorText =
    state.step === 'failed' ? getConnectionErrorText(state.errorCode, route, Platform.OS) : null;

  // The result comes first: it then appears where the button was, which is in view.
  return (
    <>
      {state.step === 'passed' && (
        <TestResult
          tone="success"
          title={ACCESS_LEVEL_TEXTS[state.accessLevel]}
          message={
            state.serialNumber === null
              ? 'Login accepted'
              : `Login accepted · Serial ${state.serialNumber}`
          }
        />
      )}
      {errorText && <TestResult tone="danger" title={errorText.title} message={errorText.advice} />}
      {state.step === 'testing' ? (
        <View style={styles.progress}>
          <Spinner />
          <Text color="textMuted" style={styles.progressText}>
            Testing…
          </Text>
          <Button label="Cancel" variant="secondary" isCompact onPress={cancelTest} />
        </View>
      ) : (
        <TestConnectionButton
          onPress={() => {
            Keyboard.dismiss();
            startTest();
          }}
        />
      )}
      {state.step === 'confirmingHost' && (
        <HostConfirmationDialog host={fields.host} onConfirmed={startTest} onCancel={cancelTest} />
      )}
      {state.step === 'promptingPassword' && (
        <PasswordPrompt
          target={{ label, login: fields.login }}
          storageNote="It is used for this test only."
          onSubmit={testLogin}
          onCancel={cancelTest}
        />
      )}
    </>
  );
}

export function TestConnectionButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button label="Test connection" variant="secondary" isCompact onPress={onPress} />;
}

type TestResultProps = { tone: 'success' | 'danger'; title: string; message: string };

function TestResult({ tone, title, message }: TestResultProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);
  return <Banner tone={tone} title={title} message={message} />;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progressText: { flex: 1 },
});
