import { createContext } from 'react';

import type { ToastStore } from '@/utils/toasts/toastStore';

export const ToastContext = createContext<ToastStore | null>(null);
