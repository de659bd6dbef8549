import type { ApiError } from '@home-nursing/domain';

import { common } from '@/src/i18n/wording/common';
import { uploads } from '@/src/i18n/wording/uploads';
import type { Unsent } from '@/src/services/chat/unsentMessages';
import type { OutboxItem } from '@/src/services/outbox/items';
import type { VisitView } from '@/src/services/outbox/visitView';

export function nameOfItem(item: OutboxItem): string {
  if (item.type === 'step') return uploads.item[item.input.step];
  if (item.type === 'incident') return uploads.item[item.kind];
  if (item.type === 'evidence') return uploads.item.refused_upload;
  return uploads.item[item.type === 'points' ? 'route' : item.type];
}

export function describeRefusal({ code, message, distanceM = 0 }: ApiError): string {
  const { reason } = uploads;
  const known: Partial<Record<ApiError['code'], string>> = {
    too_far: reason.tooFar(distanceM),
    no_location: reason.noLocation,
    out_of_order: reason.outOfOrder,
    id_reused: reason.idReused,
    checklist_incomplete: reason.checklistIncomplete,
    signature_required: reason.signatureRequired,
    blank_signature: reason.blankSignature,
    bad_image: reason.badImage,
    too_large: reason.tooLarge,
    too_many_photos: reason.tooManyPhotos,
    not_found: reason.notFound,
  };
  return known[code] ?? common.failure.refused(message);
}

export interface UploadLine {
  line: string;
  hasRefusal: boolean;
}

/** The one line that says what waits of these visits and messages, or null if nothing does. */
export function summariseUploads(visits: readonly VisitView[], messages: readonly Unsent[]): UploadLine | null {
  const items = [...visits.flatMap(({ waiting }) => waiting), ...messages];
  if (items.length === 0) return null;
  const refused = items.filter(({ refusal }) => refusal).length;
  if (refused > 0) return { line: uploads.refusedCount(refused), hasRefusal: true };
  const [only, ...others] = visits.filter(({ waiting }) => waiting.length > 0);
  const state = others.length === 0 ? only?.progress.state : undefined;
  const say = state === 'completed' || state === 'cancelled' ? uploads.endedWaiting[state] : uploads.waiting;
  return { line: say(items.length), hasRefusal: false };
}
