import { uploads } from '@/src/i18n/wording/uploads';
import type { Correction } from '@/src/services/outbox/corrections';
import { laneOf } from '@/src/services/outbox/items';
import type { WaitingItem } from '@/src/services/outbox/visitView';

/** A correction that she confirms, with the words that explain it. */
export interface Remedy {
  action: Exclude<Correction['action'], 'retry'>;
  title: string;
  help: string;
  confirm: string;
  /** The visit needs her again afterwards. */
  reopensVisit?: boolean;
}

function firstRemedy({ item, refusal }: WaitingItem): Remedy {
  const code = refusal?.code;
  if (code === 'too_far' || code === 'no_location') return { action: 'override', ...uploads.override };
  if (item.type === 'photo') return { action: 'set_aside', ...uploads.dropPhoto };
  if (item.type === 'signature' || code === 'signature_required' || code === 'checklist_incomplete') {
    return { action: 'set_aside', reopensVisit: true, ...uploads.signAgain };
  }
  return { action: 'set_aside', ...uploads.setAside };
}

/** The likeliest first. What was already on its way to the operator can only be tried again. */
export function remediesFor(refused: WaitingItem): Remedy[] {
  const lane = laneOf(refused.item);
  if (lane === 'evidence') return [];
  return lane === 'steps'
    ? [firstRemedy(refused), { action: 'hand_over', ...uploads.handOver }]
    : [firstRemedy(refused)];
}
