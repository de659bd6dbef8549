import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { Tone } from '@/src/design-system';

interface ToastOptions {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}
type ToastContent = ToastOptions & { text: string };
export type ShowToast = (text: string, options?: ToastOptions) => void;

const SHOWN_MS = 3000;
/** A gloved thumb needs longer to reach a button. */
const SHOWN_WITH_ACTION_MS = 6000;

// Two contexts, so that a toast redraws its slot and not every screen that can show one.
const CurrentToastContext = createContext<ToastContent | null>(null);
const ShowToastContext = createContext<ShowToast>(() => undefined);

/** Holds one sign-in's toast, so that the next nurse sees nothing of it. */
export function ToastScope({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [show] = useState((): ShowToast => (text, { tone, action } = {}) => {
    const onPress = (): void => {
      setToast(null);
      action?.onPress();
    };
    setToast({ text, tone, action: action && { ...action, onPress } });
  });
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ShowToastContext value={show}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return use(ShowToastContext);
}

export function useCurrentToast(): ToastContent | null {
  return use(CurrentToastContext);
}
