import type {
  ApiError,
  IncidentKind,
  OrderState,
  RoutePoint,
  ServiceRecord,
  StepInput,
  VisitEvent,
  VisitPlan,
} from '@home-nursing/domain';

interface Stamp {
  id: string;
  at: string;
}

/** What the visit's state machine judges. */
export type VisitItem = Stamp &
  (
    | { type: 'step'; input: StepInput; reached: OrderState }
    | { type: 'cancel'; reason: string }
    | { type: 'incident'; kind: IncidentKind; note: string }
    | { type: 'photo' }
    | { type: 'signature' }
    | { type: 'photo_removal'; attachmentId: string }
  );

/** Points as they were logged. They are gathered into a `route` batch to be sent. */
export type LoosePoints = Stamp & { type: 'points'; points: RoutePoint[] };
export type RouteBatch = Stamp & { type: 'route'; points: RoutePoint[] };

/** Items that the server refused or that waited behind one, on their way to the operator. It holds one image at most. */
export type Evidence = Stamp & {
  type: 'evidence';
  note: string;
  held: { item: OutboxItem; refusal: ApiError | null }[];
};

/** Never changes once queued, so that sending it again is always safe. */
export type OutboxItem = VisitItem | LoosePoints | RouteBatch | Evidence;

export interface Queued {
  item: OutboxItem;
  position: number;
  /** The server has it. It stays until a copy of the server's record shows it. */
  synced: boolean;
  refusal: ApiError | null;
}

export type KeptRecord = Pick<ServiceRecord, 'order' | 'steps' | 'attachments' | 'incidents' | 'route' | 'earning'>;

/** All that the phone holds of one visit. A change makes a new object. */
export interface StoredVisit {
  nurseId: string;
  record: KeptRecord;
  queue: readonly Queued[];
  /** Since when the server has had the whole of the finished visit. */
  settledAt: number | null;
}

/** Each lane of a visit uploads in order and waits for no other. */
export type Lane = 'steps' | 'incidents' | 'route' | 'evidence';

export function laneOf({ type }: OutboxItem): Lane {
  if (type === 'incident') return 'incidents';
  if (type === 'points' || type === 'route') return 'route';
  return type === 'evidence' ? 'evidence' : 'steps';
}

export function isVisitItem(item: OutboxItem): item is VisitItem {
  return laneOf(item) === 'steps' || laneOf(item) === 'incidents';
}

export function unsentOf({ queue }: StoredVisit): Queued[] {
  return queue.filter(({ synced }) => !synced);
}

export function imageName(kind: 'photo' | 'signature', id: string): string {
  return `${id}.${kind === 'photo' ? 'jpg' : 'png'}`;
}

/** The file that travels with this item. */
export function imageOf(item: OutboxItem): string | undefined {
  if (item.type === 'evidence') return item.held.map((held) => imageOf(held.item)).find(Boolean);
  return item.type === 'photo' || item.type === 'signature' ? imageName(item.type, item.id) : undefined;
}

export function eventOf(item: VisitItem): VisitEvent {
  return item.type === 'photo' || item.type === 'signature' ? { type: item.type, attachmentId: item.id } : item;
}

export function planOf({ order }: Pick<KeptRecord, 'order'>): VisitPlan {
  if (order.lat === null || order.lng === null) throw new Error('A visit has no position for its address.');
  return { address: { lat: order.lat, lng: order.lng }, checklist: order.checklist };
}

export function withAppended(visit: StoredVisit, ...items: OutboxItem[]): StoredVisit {
  const first = (visit.queue.at(-1)?.position ?? 0) + 1;
  const added = items.map((item, index) => ({ item, position: first + index, synced: false, refusal: null }));
  return { ...visit, queue: [...visit.queue, ...added] };
}

export function withUpdated(visit: StoredVisit, itemId: string, update: Partial<Queued>): StoredVisit {
  const queue = visit.queue.map((queued) => (queued.item.id === itemId ? { ...queued, ...update } : queued));
  return { ...visit, queue };
}

export function without(visit: StoredVisit, gone: readonly Queued[]): StoredVisit {
  const ids = new Set(gone.map(({ item }) => item.id));
  return { ...visit, queue: visit.queue.filter(({ item }) => !ids.has(item.id)) };
}
