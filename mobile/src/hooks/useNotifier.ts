import type { Notifier } from '@/src/services/push/notifier';
import { systemNotifier } from '@/src/services/push/systemNotifier';

export function useNotifier(): Notifier {
  return systemNotifier;
}
