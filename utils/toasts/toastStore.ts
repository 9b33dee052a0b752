import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/utils/stores/readonlyStore';

const TOAST_DURATION_MS = 4000;

/** A `warning` or `danger` toast stays until it is dismissed; the others expire. */
export type Toast = {
  tone: 'accent' | 'success' | 'warning' | 'danger';
  title: string;
  message?: string;
};

export type ToastStore = ReadonlyStore<{ toasts: Toast[] }> & {
  showToast: (toast: Toast) => void;
  dismissToast: (toast: Toast) => void;
};

function isPersistent(toast: Toast): boolean {
  return toast.tone === 'warning' || toast.tone === 'danger';
}

export function getToastText(toast: Toast): string {
  return toast.message ? `${toast.title}. ${toast.message}` : toast.title;
}

export function createToastStore(): ToastStore {
  const { setState, ...store } = createStore<{ toasts: Toast[] }>(() => ({ toasts: [] }));

  function dismissToast(toast: Toast): void {
    setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
  }

  function showToast(toast: Toast): void {
    const retainedToasts = store
      .getState()
      .toasts.filter((other) => isPersistent(other) && getToastText(other) !== getToastText(toast));
    setState({ toasts: [...retainedToasts, toast] });
    if (!isPersistent(toast)) setTimeout(() => dismissToast(toast), TOAST_DURATION_MS);
  }

  return { ...store, showToast, dismissToast };
}
