import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

/** Shows a toast if the password that was entered for this session could not be stored. */
export function usePasswordSaveWarning(): void {
  const { showToast } = useToast();
  const hasFailed = useStore(useServices().sessionManager, (state) => state.hasPasswordSaveFailed);

  useEffect(() => {
    if (!hasFailed) return;
    showToast({
      tone: 'warning',
      title: 'Password not saved',
      message: 'You are connected, but Uptower will ask for the password again next time.',
    });
  }, [hasFailed, showToast]);
}
