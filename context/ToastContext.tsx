import { createContext, useState, type PropsWithChildren } from 'react';
import { useProvided } from '@/hooks/useProvided';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

// Apart, so that a screen that shows a toast is not redrawn by it.
const ShowToastContext = createContext<((toast: Toast | undefined) => void) | null>(null);
const CurrentToastContext = createContext<Toast | undefined | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast() {
  return useProvided(ShowToastContext, 'ToastProvider');
}

export function useCurrentToast() {
  return useProvided(CurrentToastContext, 'ToastProvider');
}
