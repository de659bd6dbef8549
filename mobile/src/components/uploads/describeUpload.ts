import type { ApiError } from '@home-nursing/domain';

import { common } from '@/src/i18n/wording/common';
import { uploads } from '@/src/i18n/wording/uploads';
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

/** The one line that says what waits on these visits, or null if nothing does. */
export function summariseUploads(visits: readonly VisitView[]): { line: string; hasRefusal: boolean } | null {
  const [only, ...others] = visits.filter(({ waiting }) => waiting.length > 0);
  if (!only) return null;
  const items = visits.flatMap(({ waiting }) => waiting);
  const refused = items.filter(({ refusal }) => refusal).length;
  if (refused > 0) return { line: uploads.refusedCount(refused), hasRefusal: true };
  const state = others.length === 0 ? only.progress.state : undefined;
  const ended = state === 'completed' ? uploads.completedWaiting : uploads.cancelledWaiting;
  const say = state === 'completed' || state === 'cancelled' ? ended : uploads.waiting;
  return { line: say(items.length), hasRefusal: false };
}
