import { useToast } from '@/hooks/useToast';

/** Returns a function that awaits a settings change, reports a failure, and resolves to its success. */
export function useSettingsChange(): (change: Promise<void>) => Promise<boolean> {
  const { showToast } = useToast();

  return async (change) => {
    try {
      await change;
      return true;
    } catch {
      showToast({
        tone: 'danger',
        title: 'The change could not be saved',
        message: 'Check that the phone has free space, then try again.',
      });
      return false;
    }
  };
}
