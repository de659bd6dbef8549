import { RETENTION_MS } from '@/src/services/store/retention';
import { countUnsentMessages, sweepExpired, sweepNurse } from '@/src/services/store/sweep';

import { withCorrection, type Correction } from './corrections';
import { imageName, unsentOf, type StoredVisit } from './items';
import { openLedger, type Ledger } from './ledger';
import type { Surroundings } from './parts';
import { createRecorder, type RecordOnVisit } from './recorder';
import { createRefresher, type Refresher } from './refresher';
import { startUploader, type Uploader } from './uploader';
import { viewOf } from './visitView';

/** What signing out would leave waiting on this phone. */
export interface UnsentWork {
  /** Visit items and chat messages. */
  items: number;
  visitUnderWay: boolean;
}

export interface Outbox extends Refresher, Omit<Uploader, 'giveWayTo'>, Pick<Ledger, 'visits'> {
  record: RecordOnVisit;
  /** Stores a PNG for a `completion` entry, and gives its id. One that is never used leaves with its visit. */
  keepSignature: (nurseId: string, orderId: string, uri: string) => Promise<string>;
  correct: (nurseId: string, orderId: string, itemId: string, correction: Correction) => Promise<void>;
  countUnsent: (nurseId: string) => Promise<UnsentWork>;
  eraseNurse: (nurseId: string) => Promise<void>;
  removeExpired: () => Promise<void>;
}

/** Opens the queue on a store and starts sending. It knows nothing of React or of the phone that it runs on. */
export async function openOutbox(world: Surroundings): Promise<Outbox> {
  const { store, images, now } = world;
  const ledger = await openLedger(store, now);
  const parts = { ...world, ledger };
  const record = createRecorder(parts);
  const refresher = createRefresher(parts);
  // A refresh that fails here is made up for by the next catch-up, and the acknowledged items show meanwhile.
  const { giveWayTo, ...uploader } = startUploader(
    parts,
    (orderId) => void refresher.refreshVisit(orderId).catch(() => undefined),
  );

  async function removeVisits(isDue: (visit: StoredVisit) => boolean): Promise<void> {
    for (const { nurseId, record } of ledger.visits.get()) {
      await ledger.change(nurseId, record.order.id, (visit) => (visit && isDue(visit) ? undefined : visit));
    }
  }

  return {
    ...refresher,
    ...uploader,
    visits: ledger.visits,
    record: (nurseId, orderId, entry) => {
      const saving = record(nurseId, orderId, entry);
      return entry.type === 'step' || entry.type === 'completion' ? giveWayTo(saving) : saving;
    },
    keepSignature: async (nurseId, orderId, uri) => {
      const id = world.makeId();
      await images.keep({ nurseId, orderId }, imageName('signature', id), uri);
      return id;
    },
    correct: (nurseId, orderId, itemId, correction) =>
      ledger.change(nurseId, orderId, (visit) => visit && withCorrection(visit, itemId, correction, world)),
    countUnsent: async (nurseId) => {
      const views = ledger.visits.get().flatMap((visit) => (visit.nurseId === nurseId ? [viewOf(visit)] : []));
      const items = views.flatMap(({ waiting }) => waiting).length + (await countUnsentMessages(store, nurseId));
      return { items, visitUnderWay: views.some(({ underWay }) => underWay) };
    },
    eraseNurse: async (nurseId) => {
      await removeVisits(
        (visit) => visit.nurseId === nurseId && unsentOf(visit).length === 0 && !viewOf(visit).underWay,
      );
      await sweepNurse(store, images, nurseId);
    },
    removeExpired: async () => {
      await removeVisits(({ settledAt }) => settledAt !== null && now() - settledAt >= RETENTION_MS.finishedVisit);
      await sweepExpired(store, images, now());
    },
  };
}
