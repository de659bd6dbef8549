import {
  isFinished,
  isUnderWay,
  type ApiError,
  type Earning,
  type Flag,
  type IncidentKind,
  type Order,
  type RoutePoint,
  type StepInput,
  type VisitProgress,
} from '@home-nursing/domain';

import { imageName, laneOf, unsentOf, type KeptRecord, type OutboxItem, type Queued, type StoredVisit } from './items';
import { overlayOf, type OverlaidItem } from './overlay';

export type SyncStatus = 'unsynced' | 'uploading' | 'synced' | 'refused';

export interface SyncState {
  status: SyncStatus;
  /** The server's reason, when the status is `refused`. */
  refusal: ApiError | null;
}

type Marked = SyncState & { id: string; at: string };

export type VisitImage = Marked & {
  type: 'photo' | 'signature';
  /** For `useKeptImage`. The file is absent when another phone took it. */
  fileName: string;
};

export type TimelineItem =
  | VisitImage
  | (Marked &
      (
        | { type: 'step'; input: StepInput; flags: Flag[]; distanceM: number | null }
        | { type: 'cancel'; reason: string }
        | { type: 'incident'; kind: IncidentKind; note: string }
      ));

export type WaitingItem = SyncState & { item: OutboxItem };

/** A visit as she knows it: the server's record with her unsent items laid over it. */
export interface VisitView {
  /** As the server last gave it. Its `state` and `progress` may be behind: use `progress` below. */
  order: Order;
  progress: VisitProgress;
  /** She is told, and may still record the care that she gave. */
  cancelledByOperator: boolean;
  /** Completed or cancelled, on this phone or on the server. */
  finished: boolean;
  /** Departed, and neither finished nor given up: the time in which her route is logged. */
  underWay: boolean;
  /** In order, without removed photos. */
  timeline: TimelineItem[];
  photos: VisitImage[];
  route: RoutePoint[];
  /** Null until the server has the completed visit. */
  earning: Earning | null;
  /** What the server hasn't acknowledged. Route points show only when refused, or when the visit is no longer under way. */
  waiting: WaitingItem[];
}

const SYNCED: SyncState = { status: 'synced', refusal: null };

function syncStateOf({ item, synced, refusal }: Queued, uploading: ReadonlySet<string>): SyncState {
  if (synced) return SYNCED;
  if (refusal) return { status: 'refused', refusal };
  return { status: uploading.has(item.id) ? 'uploading' : 'unsynced', refusal: null };
}

export function recordedTimeline({ order, steps, attachments, incidents }: KeptRecord): TimelineItem[] {
  const items = [...steps, ...attachments, ...incidents]
    .sort((one, other) => one.sequence - other.sequence)
    .flatMap((entry): TimelineItem[] => {
      const marked = { id: entry.id, at: entry.at, ...SYNCED };
      if ('step' in entry) {
        return [{ ...marked, type: 'step', input: entry, flags: entry.flags, distanceM: entry.distanceM }];
      }
      if ('note' in entry) return [{ ...marked, type: 'incident', kind: entry.kind, note: entry.note }];
      if (entry.kind === 'chat_image') return [];
      return [{ ...marked, type: entry.kind, fileName: imageName(entry.kind, entry.id) }];
    });
  if (order.progress.state !== 'cancelled' || order.endedAt === null) return items;
  return [...items, { id: 'cancel', at: order.endedAt, ...SYNCED, type: 'cancel', reason: order.cancelReason ?? '' }];
}

function queuedTimeline(items: OverlaidItem[], record: KeptRecord, uploading: ReadonlySet<string>): TimelineItem[] {
  return items.flatMap(({ queued, item, verdict }): TimelineItem[] => {
    const state = syncStateOf(queued, uploading);
    switch (item.type) {
      case 'step': {
        const { flags = [], distanceM = null } = verdict.ok ? verdict : {};
        return [{ ...item, ...state, flags, distanceM }];
      }
      case 'photo':
      case 'signature':
        return [{ ...item, ...state, fileName: imageName(item.type, item.id) }];
      case 'cancel':
        return record.order.progress.state === 'cancelled' ? [] : [{ ...item, ...state }];
      case 'incident':
        return [{ ...item, ...state }];
      case 'photo_removal':
        return [];
    }
  });
}

function routeOf({ record, queue }: StoredVisit): RoutePoint[] {
  const queued = queue.flatMap(({ item }) => ('points' in item ? item.points : []));
  const byTime = new Map([...record.route, ...queued].map((point) => [Date.parse(point.at), point]));
  return [...byTime].sort(([one], [other]) => one - other).map(([, point]) => point);
}

function waitingOf(visit: StoredVisit, underWay: boolean, uploading: ReadonlySet<string>): WaitingItem[] {
  const unsent = unsentOf(visit);
  // The whole route counts as one item, however many pieces it was logged in.
  const route = underWay ? undefined : unsent.find(({ item, refusal }) => laneOf(item) === 'route' && !refusal);
  return unsent
    .filter((queued) => laneOf(queued.item) !== 'route' || queued.refusal || queued === route)
    .map((queued) => ({ item: queued.item, ...syncStateOf(queued, uploading) }));
}

export function viewOf(visit: StoredVisit, uploading: ReadonlySet<string> = new Set()): VisitView {
  const { record } = visit;
  const { progress, items } = overlayOf(visit);
  const removed = new Set(items.map(({ item }) => (item.type === 'photo_removal' ? item.attachmentId : null)));
  const timeline = [...recordedTimeline(record), ...queuedTimeline(items, record, uploading)].filter(
    ({ id }) => !removed.has(id),
  );
  const cancelledByOperator = record.order.cancelledBy === 'operator';
  const underWay = isUnderWay(progress) && !cancelledByOperator;
  return {
    order: record.order,
    progress,
    cancelledByOperator,
    finished: isFinished(progress.state) || cancelledByOperator,
    underWay,
    timeline,
    photos: timeline.filter((item): item is VisitImage => item.type === 'photo'),
    route: routeOf(visit),
    earning: record.earning,
    waiting: waitingOf(visit, underWay, uploading),
  };
}
