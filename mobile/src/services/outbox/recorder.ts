import { advanceVisit, type Position, type RoutePoint, type StepInput, type Verdict } from '@home-nursing/domain';

import { takeTurns } from '@/src/services/store/turns';

import {
  eventOf,
  imageOf,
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
  /** A JPEG photo or a PNG signature, copied from a `file:`, `blob:` or `data:` URI. Its id is in the verdict's progress. */
  | { type: 'photo' | 'signature'; uri: string }
  | { type: 'photo_removal'; attachmentId: string }
  | { type: 'route'; points: RoutePoint[] };

export type RecordOnVisit = (nurseId: string, orderId: string, entry: VisitEntry) => Promise<Verdict>;

const DOUBLE_TAP_MS = 1000;
const NOT_HERE: Verdict = { ok: false, refusal: { code: 'not_found', message: "This visit isn't on this phone." } };

function itemFrom(entry: VisitEntry, stamp: { id: string; at: string }): VisitItem | LoosePoints {
  switch (entry.type) {
    case 'step': {
      const { type, fix, ...content } = entry;
      const input = { ...stamp, ...content, lat: fix?.lat ?? null, lng: fix?.lng ?? null };
      return { ...stamp, type, input, reached: 'accepted' };
    }
    case 'route':
      return { ...stamp, type: 'points', points: entry.points.map(({ at, lat, lng }) => ({ at, lat, lng })) };
    case 'photo':
    case 'signature':
      return { ...stamp, type: entry.type };
    default:
      return { ...stamp, ...entry };
  }
}

function judge(visit: StoredVisit, item: VisitItem | LoosePoints): Verdict {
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
    const item = itemFrom(entry, stampFrom(parts));
    const image = imageOf(item);
    // The file goes first: a kill in between leaves a stray file, never an item without its image.
    if (image && 'uri' in entry) await images.keep({ nurseId, orderId }, image, entry.uri);
    let verdict = NOT_HERE;
    let isQueued = false;
    try {
      await ledger.change(nurseId, orderId, (visit) => {
        if (visit) verdict = judge(visit, item);
        if (!visit || !verdict.ok) return visit;
        return withAppended(visit, item.type === 'step' ? { ...item, reached: verdict.progress.state } : item);
      });
      isQueued = verdict.ok;
    } finally {
      // On a full disk the file would take the very room that she needs. What can't go now goes with the visit.
      if (image && !isQueued) await images.remove(image).catch(() => undefined);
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
