import { createContext } from 'react';

import { useRequiredContext } from './useApp';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface ToastControls {
  showToast(toast: Toast): void;
  showError(error: unknown): void;
}

export const ToastContext = createContext<ToastControls | undefined>(undefined);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext);
}
