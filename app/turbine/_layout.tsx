import { Stack, useIsFocused, useNavigation, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { DifferentTurbineNotice } from '@/components/session/DifferentTurbineNotice';
import { TurbineHome } from '@/components/session/TurbineHome';
import { SessionContext } from '@/contexts/SessionContext';
import { useServices } from '@/hooks/useServices';

// A drag across the chart could otherwise start the iOS back swipe and end the session.
const SCREEN_OPTIONS = { gestureEnabled: false };

export default function TurbineLayout(): ReactElement {
  const router = useRouter();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { sessionManager } = useServices();
  const { session, serialNumberMismatch } = useStore(sessionManager);
  const shouldRedirect = isFocused && session === null && serialNumberMismatch === null;

  // Leaving this route by any means ends the session, so a session never runs unseen.
  useEffect(
    () => navigation.addListener('beforeRemove', sessionManager.disconnect),
    [navigation, sessionManager],
  );

  useEffect(() => {
    if (shouldRedirect) router.dismissTo('/');
  }, [shouldRedirect, router]);

  function leaveRoute(): void {
    router.dismissTo('/');
  }

  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {session && (
        <SessionContext value={session}>
          <TurbineHome onDisconnect={leaveRoute} />
        </SessionContext>
      )}
      {serialNumberMismatch && (
        <DifferentTurbineNotice mismatch={serialNumberMismatch} onClose={leaveRoute} />
      )}
    </>
  );
}
