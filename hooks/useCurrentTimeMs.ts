import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/hooks/useServices';

const UPDATE_INTERVAL_MS = 60_000;

/** Updates each minute while the screen is focused, and when the app returns to the foreground. */
export function useCurrentTimeMs(): number {
  const { appStatusStore } = useServices();
  const [timeMs, setTimeMs] = useState(() => Date.now());

  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setTimeMs(Date.now());
      updateTime();
      const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
      const unsubscribe = appStatusStore.subscribe(updateTime);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    }, [appStatusStore]),
  );

  return timeMs;
}
