import type { ApiError, VisitProgress } from '@home-nursing/domain';

import { preciseFix } from './location/position';
import { recordOnVisit } from './outbox/phoneOutbox';
import type { StepContent, VisitEntry } from './outbox/recorder';
import { compressPhoto, pickPhotos, recoverPhotos, type PhotoSource, type PickedPhoto } from './photos';
import { readDraft, removeDraft, writeDraft } from './store/drafts';
import { discardTemporary } from './temporaryFiles';

/** Marks the visit that opened the camera, so that a recovered photo can never join another patient's record. */
const PICKING_DRAFT = 'picking-photos';

/** The visit's own rules refused an entry, on the phone. */
export class CareRefusal extends Error {
  readonly code: ApiError['code'];

  constructor({ code, message }: ApiError) {
    super(message);
    this.code = code;
  }
}

export function stepHere(content: StepContent): VisitEntry {
  return { type: 'step', fix: preciseFix(), ...content };
}

/** Rejects with a `CareRefusal` or a `StoreFailure`. */
export async function recordCare(nurseId: string, orderId: string, entry: VisitEntry): Promise<VisitProgress> {
  const verdict = await recordOnVisit(nurseId, orderId, entry);
  if (!verdict.ok) throw new CareRefusal(verdict.refusal);
  return verdict.progress;
}

export async function addVisitPhoto(nurseId: string, orderId: string, picked: PickedPhoto): Promise<void> {
  const uri = await compressPhoto(picked);
  await recordCare(nurseId, orderId, { type: 'photo', uri }).finally(() => discardTemporary(uri));
}

export async function pickVisitPhotos(
  nurseId: string,
  orderId: string,
  source: PhotoSource,
  limit: number,
): Promise<PickedPhoto[]> {
  // Side by side, because a browser opens its picker only straight after a tap.
  const [, picked] = await Promise.all([
    writeDraft(nurseId, orderId, PICKING_DRAFT, true),
    pickPhotos(source, limit),
  ]).finally(() => removeDraft(nurseId, orderId, PICKING_DRAFT));
  return picked;
}

/** What she took for this visit just before the system closed the app. */
export async function recoverVisitPhotos(nurseId: string, orderId: string): Promise<PickedPhoto[]> {
  if (!(await readDraft(nurseId, orderId, PICKING_DRAFT))) return [];
  await removeDraft(nurseId, orderId, PICKING_DRAFT);
  return recoverPhotos();
}
