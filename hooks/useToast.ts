import { ToastContext } from '@/contexts/ToastContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { ToastStore } from '@/utils/toasts/toastStore';

export function useToast(): ToastStore {
  return useRequiredContext(ToastContext, 'ToastContext');
}
