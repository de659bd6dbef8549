import { showToast } from '@/src/components/shared';
import { words } from '@/src/i18n/words';
import type { Notifier } from '@/src/services/push/notifier';

let open: ((orderId?: string) => void) | undefined;

/** expo-notifications shows nothing in a browser, so the notice is a toast. */
export const matchNotifier: Notifier = {
  async start(onOpen) {
    open = onOpen;
    return () => {
      if (open === onOpen) open = undefined;
    };
  },
  async show({ title, body, orderId, isCancellation }) {
    const action = { label: words.hall.notice.view, onPress: () => open?.(orderId) };
    showToast(`${title} · ${body}`, { tone: isCancellation ? 'danger' : 'offer', action });
  },
};
