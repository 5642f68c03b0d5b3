import {createStore} from 'zustand';

export type Toast = {message: string; tone: 'secure' | 'warning' | 'critical'};

export type ToastState = {
  toast: Toast | null;
  showToast(message: string, tone?: Toast['tone']): void;
  hideToast(): void;
};

export function createToastStore() {
  return createStore<ToastState>()(set => ({
    toast: null,
    showToast: (message, tone = 'secure') => set({toast: {message, tone}}),
    hideToast: () => set({toast: null}),
  }));
}
