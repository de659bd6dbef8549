import { showToast } from '@/src/components/shared';
import { words } from '@/src/i18n/words';
import type { Notifier, PhoneNotice } from '@/src/services/push/notifier';

const TONES = { match: 'offer', cancellation: 'danger', message: 'primary' } as const;
let open: ((path: PhoneNotice['path']) => void) | undefined;

/** expo-notifications shows nothing in a browser, so the notice is a toast. */
export const phoneNotifier: Notifier = {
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
