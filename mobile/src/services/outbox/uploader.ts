import { LIMITS } from '@home-nursing/domain';

import { logError } from '@/src/logging/log';
import { RequestFailure } from '@/src/services/requestFailure';
import { takeTurns } from '@/src/services/store/turns';
import { createObservable, type Observable } from '@/src/utils/observable';

import {
  imageOf,
  laneOf,
  unsentOf,
  withAppended,
  without,
  withUpdated,
  type Lane,
  type OutboxItem,
  type Queued,
  type StoredVisit,
} from './items';
import { stampFrom, type Account, type OutboxParts, type Pacing } from './parts';
import { sendItem, type SendableItem } from './sendItem';
import { viewOf } from './visitView';

export interface Uploader {
  /** The ids of the items whose request is on its way. */
  uploading: Observable<ReadonlySet<string>>;
  /** Ends every wait, and sends again what seems stuck on a connection that has gone. */
  retryNow: () => void;
  /** Starts no step's upload until this is saved and has had time to be drawn, so that a slow phone shows it first. */
  giveWayTo: <Result>(saving: Promise<Result>) => Promise<Result>;
  stop: () => void;
}

const PACING: Pacing = { firstRetryMs: 1000, longestRetryMs: 30_000, routeBatchMs: 30_000, afterTapMs: 200 };
const LANES: Lane[] = ['incidents', 'steps', 'route', 'evidence'];
const STUCK_AFTER_MS = 2000;

interface LaneState {
  busy: boolean;
  failures: number;
  pause?: ReturnType<typeof setTimeout>;
  /** Gives up the request on its way, if it may be given up. */
  unstick?: () => void;
}

/** A refusal holds up the steps behind it, which depend on it. In the other lanes each item stands alone. */
function nextIn(visit: StoredVisit, lane: Lane): OutboxItem | undefined {
  const unsent = unsentOf(visit).filter(({ item }) => laneOf(item) === lane);
  if (lane === 'steps') return unsent[0]?.refusal ? undefined : unsent[0]?.item;
  const ready = unsent.filter(({ refusal }) => !refusal);
  return (ready.find(({ item }) => item.type !== 'points') ?? ready[0])?.item;
}

function withPointsBatched(visit: StoredVisit, parts: OutboxParts): StoredVisit {
  const loose = visit.queue.filter(({ item }) => item.type === 'points');
  const points = loose.flatMap(({ item }) => ('points' in item ? item.points : []));
  const batches: OutboxItem[] = [];
  while (points.length > 0) {
    batches.push({ ...stampFrom(parts), type: 'route', points: points.splice(0, LIMITS.routePointsPerBatch) });
  }
  return withAppended(without(visit, loose), ...batches);
}

/** Sends the signed-in nurse's items for as long as it runs. `onAnswered` hears when a lane has no more to send. */
export function startUploader(parts: OutboxParts, onAnswered: (orderId: string) => void): Uploader {
  const { ledger, account, now, pacing = PACING } = parts;
  const uploading = createObservable<ReadonlySet<string>>(new Set());
  const lanes = new Map<string, LaneState>();
  const oneImageAtATime = takeTurns();
  let tapsAhead = 0;
  let stopped = false;

  /** Gives the server's answer, or null if the item is no longer to be sent. */
  async function request(
    { nurseId, token }: Account,
    orderId: string,
    item: SendableItem,
    state: LaneState,
  ): Promise<Partial<Queued> | null> {
    const isQueued = ledger.find(nurseId, orderId)?.queue.some((queued) => queued.item === item);
    if (stopped || !isQueued || account.get()?.token !== token) return null;
    const controller = new AbortController();
    const startedAt = now();
    state.unstick = () => {
      // An image on a weak signal is given up once at most, or it might never get through.
      const mayGiveUp = !imageOf(item) || state.failures === 0;
      if (mayGiveUp && now() - startedAt > STUCK_AFTER_MS) controller.abort();
    };
    uploading.set(new Set([...uploading.get(), item.id]));
    try {
      await sendItem(parts, orderId, item, { token, signal: controller.signal });
      return { synced: true };
    } catch (error) {
      if (error instanceof RequestFailure && error.kind === 'refused') {
        return { refusal: error.reply ?? { code: 'invalid', message: 'The server gave no reason.' } };
      }
      if (!controller.signal.aborted) throw error;
      state.failures += 1;
      return null;
    } finally {
      state.unstick = undefined;
    }
  }

  /** Gives how long the lane should pause afterwards. */
  async function advance(sender: Account, orderId: string, item: OutboxItem, state: LaneState): Promise<number> {
    const { nurseId } = sender;
    if (item.type === 'points') {
      await ledger.change(nurseId, orderId, (visit) => visit && withPointsBatched(visit, parts));
      return 0;
    }
    const send = (): Promise<Partial<Queued> | null> => request(sender, orderId, item, state);
    const answer = await (imageOf(item) ? oneImageAtATime(send) : send());
    if (!answer) return 0;
    await ledger.change(nurseId, orderId, (visit) => visit && withUpdated(visit, item.id, answer));
    state.failures = 0;

    const visit = ledger.find(nurseId, orderId);
    if (!visit) return 0;
    const next = nextIn(visit, laneOf(item));
    if (item.type === 'route' && viewOf(visit).underWay) return next?.type === 'route' ? 0 : pacing.routeBatchMs;
    if (!next) onAnswered(orderId);
    return 0;
  }

  async function run(sender: Account, orderId: string, item: OutboxItem, state: LaneState): Promise<void> {
    state.busy = true;
    const pauseMs = await advance(sender, orderId, item, state).catch((error: unknown) => {
      if (!(error instanceof RequestFailure)) logError('upload failed on the phone', error);
      const ceiling = Math.min(pacing.firstRetryMs * 2 ** state.failures++, pacing.longestRetryMs);
      // Spread out, so that the phones don't all return at once to a server that was down.
      return ceiling * (0.5 + Math.random() / 2);
    });
    state.busy = false;
    if (pauseMs > 0 && !stopped) state.pause = setTimeout(() => resume([state]), pauseMs);
    uploading.set(new Set([...uploading.get()].filter((id) => id !== item.id)));
    wake();
  }

  function wake(): void {
    const sender = account.get();
    if (stopped || !sender) return;
    for (const visit of ledger.visits.get().filter(({ nurseId }) => nurseId === sender.nurseId)) {
      const orderId = visit.record.order.id;
      for (const lane of LANES) {
        const item = nextIn(visit, lane);
        if (!item || (lane === 'steps' && tapsAhead > 0)) continue;
        const state = lanes.get(`${orderId} ${lane}`) ?? { busy: false, failures: 0 };
        lanes.set(`${orderId} ${lane}`, state);
        // The pause between route batches ends with the visit.
        if (lane === 'route' && state.pause && state.failures === 0 && !viewOf(visit).underWay) endPause(state);
        if (!state.busy && !state.pause) void run(sender, orderId, item, state);
      }
    }
  }

  function endPause(state: LaneState): void {
    clearTimeout(state.pause);
    state.pause = undefined;
  }

  function resume(states: Iterable<LaneState>): void {
    for (const state of states) endPause(state);
    wake();
  }

  function retryNow(): void {
    lanes.forEach((state) => state.unstick?.());
    resume(lanes.values());
  }

  function giveWayTo<Result>(saving: Promise<Result>): Promise<Result> {
    tapsAhead += 1;
    return saving.finally(() =>
      setTimeout(() => {
        tapsAhead -= 1;
        wake();
      }, pacing.afterTapMs),
    );
  }

  const subscriptions = [ledger.visits.subscribe(wake), account.subscribe(retryNow)];
  wake();

  return {
    uploading,
    retryNow,
    giveWayTo,
    stop: () => {
      stopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      lanes.forEach(endPause);
    },
  };
}
