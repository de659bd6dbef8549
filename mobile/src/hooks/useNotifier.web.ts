import { useMemo } from 'react';

import { useShowToast, type ShowToast } from '@/src/context/ToastContext';
import { words } from '@/src/i18n/words';
import type { Notifier, PhoneNotice } from '@/src/services/push/notifier';

const TONES = { match: 'offer', cancellation: 'danger', message: 'primary' } as const;

function toastNotifier(showToast: ShowToast): Notifier {
  let open: ((path: PhoneNotice['path']) => void) | undefined;
  return {
    async start(onOpen) {
      open = onOpen;
      return () => {
        if (open === onOpen) open = undefined;
      };
    },
    async show({ kind, title, body, path }) {
      const action = { label: words.hall.notice.view, onPress: () => open?.(path) };
      showToast([title, body].filter(Boolean).join(' · '), { tone: TONES[kind], action });
    },
  };
}

/** expo-notifications shows nothing in a browser, so the notice is a toast. */
export function useNotifier(): Notifier {
  const showToast = useShowToast();
  return useMemo(() => toastNotifier(showToast), [showToast]);
}
