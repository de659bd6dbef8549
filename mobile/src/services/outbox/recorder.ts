import {
  advanceVisit,
  type Position,
  type RoutePoint,
  type Signer,
  type StepInput,
  type Verdict,
} from '@home-nursing/domain';

import { takeTurns } from '@/src/services/store/turns';

import {
  eventOf,
  imageName,
  isVisitItem,
  planOf,
  withAppended,
  type LoosePoints,
  type StoredVisit,
  type VisitItem,
} from './items';
import { overlayOf } from './overlay';
import { stampFrom, type OutboxParts } from './parts';

type StepOf<Input> = Input extends StepInput ? Pick<Input, 'step' | 'payload'> : never;
export type StepContent = StepOf<StepInput>;

/** What she records. The outbox adds the id and the time. */
export type VisitEntry =
  | ({ type: 'step'; fix: Position | null } & StepContent)
  | { type: 'cancel'; reason: string }
  | { type: 'incident'; kind: 'emergency_call' | 'cannot_finish'; note: string }
  /** A JPEG, copied from a `file:`, `blob:` or `data:` URI. */
  | { type: 'photo'; uri: string }
  /** A kept signature and the Complete step, which are queued together or not at all. No signer means the patient. */
  | { type: 'completion'; signatureId: string; signer: Signer | null; fix: Position | null }
  | { type: 'photo_removal'; attachmentId: string }
  | { type: 'route'; points: RoutePoint[] };

export type RecordOnVisit = (nurseId: string, orderId: string, entry: VisitEntry) => Promise<Verdict>;

const DOUBLE_TAP_MS = 1000;
const NOT_HERE: Verdict = { ok: false, refusal: { code: 'not_found', message: "This visit isn't on this phone." } };

type NewItem = VisitItem | LoosePoints;

function itemsFrom(entry: VisitEntry, parts: OutboxParts): [NewItem, ...NewItem[]] {
  const stamp = stampFrom(parts);
  switch (entry.type) {
    case 'step': {
      const { type, fix, ...content } = entry;
      const input = { ...stamp, ...content, lat: fix?.lat ?? null, lng: fix?.lng ?? null };
      return [{ ...stamp, type, input, reached: 'accepted' }];
    }
    case 'completion': {
      const { signatureId, signer, fix } = entry;
      const step = itemsFrom({ type: 'step', step: 'complete', payload: { signatureId, signer }, fix }, parts);
      return [{ ...stamp, id: signatureId, type: 'signature' }, ...step];
    }
    case 'route':
      return [{ ...stamp, type: 'points', points: entry.points.map(({ at, lat, lng }) => ({ at, lat, lng })) }];
    case 'photo':
      return [{ ...stamp, type: entry.type }];
    default:
      return [{ ...stamp, ...entry }];
  }
}

function judge(visit: StoredVisit, item: NewItem): Verdict {
  const { progress } = overlayOf(visit);
  return isVisitItem(item)
    ? advanceVisit(planOf(visit.record), progress, eventOf(item))
    : { ok: true, progress, flags: [] };
}

export function createRecorder(parts: OutboxParts): RecordOnVisit {
  const { ledger, images, now } = parts;
  const inTurn = takeTurns();
  let last: { gist: string; at: number; verdict: Verdict } | undefined;

  async function commit(nurseId: string, orderId: string, entry: VisitEntry): Promise<Verdict> {
    const items = itemsFrom(entry, parts);
    const photo = entry.type === 'photo' ? { name: imageName('photo', items[0].id), uri: entry.uri } : null;
    // The file goes first: a kill in between leaves a stray file, never an item without its image.
    if (photo) await images.keep({ nurseId, orderId }, photo.name, photo.uri);
    let verdict = NOT_HERE;
    let isQueued = false;
    try {
      await ledger.change(nurseId, orderId, (visit) => {
        if (!visit) return visit;
        let revised = visit;
        for (const item of items) {
          verdict = judge(revised, item);
          if (!verdict.ok) return visit;
          revised = withAppended(revised, item.type === 'step' ? { ...item, reached: verdict.progress.state } : item);
        }
        return revised;
      });
      isQueued = verdict.ok;
    } finally {
      // On a full disk the file would take the very room that she needs. What can't go now goes with the visit.
      if (photo && !isQueued) await images.remove(photo.name).catch(() => undefined);
    }
    return verdict;
  }

  return (nurseId, orderId, entry) => {
    if (entry.type === 'route') return commit(nurseId, orderId, entry);
    const tappedAt = now();
    return inTurn(async () => {
      // The state machine allows some entries twice running, such as a checklist or an incident.
      const gist = JSON.stringify([nurseId, orderId, { ...entry, fix: undefined }]);
      if (last?.gist === gist && Math.abs(tappedAt - last.at) < DOUBLE_TAP_MS) return last.verdict;
      const verdict = await commit(nurseId, orderId, entry);
      last = verdict.ok ? { gist, at: tappedAt, verdict } : undefined;
      return verdict;
    });
  };
}
