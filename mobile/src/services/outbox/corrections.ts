import { advanceVisit, isFinished } from '@home-nursing/domain';

import {
  eventOf,
  imageOf,
  laneOf,
  planOf,
  unsentOf,
  withAppended,
  without,
  withUpdated,
  type Evidence,
  type Queued,
  type StoredVisit,
} from './items';
import { overlayOf } from './overlay';
import { stampFrom, type Surroundings } from './parts';

/** What she can do about a refused item. None of these loses it. */
export type Correction =
  /** Sends the same item again. */
  | { action: 'retry' }
  /** A new Arrive with this note takes the place, time and position of the refused one. */
  | { action: 'override'; note: string }
  /** Sends the item to the operator, with what can't stand without it. The visit goes on from there. */
  | { action: 'set_aside'; note: string }
  /** Sends the item and every step and image that waits behind it to the operator. */
  | { action: 'hand_over'; note: string };

/** The refused item, and the later ones that the visit's rules refuse once it is gone. */
function withDependants(visit: StoredVisit, refused: Queued): Queued[] {
  const plan = planOf(visit.record);
  const gone = [refused];
  let { progress } = visit.record.order;
  for (const { queued, item } of overlayOf(without(visit, gone)).items) {
    const verdict = advanceVisit(plan, progress, eventOf(item));
    if (verdict.ok) progress = verdict.progress;
    else if (!queued.synced) gone.push(queued);
  }
  return gone;
}

function withEvidence(visit: StoredVisit, gone: Queued[], note: string, world: Surroundings): StoredVisit {
  const held = gone.map(({ item, refusal }) => ({ item, refusal }));
  const images = held.filter(({ item }) => imageOf(item));
  const bundles = [held.filter((entry) => !images.includes(entry)), ...images.map((image) => [image])];
  const evidence = bundles
    .filter((bundle) => bundle.length > 0)
    .map((bundle): Evidence => ({ ...stampFrom(world), type: 'evidence', note, held: bundle }));
  return withAppended(without(visit, gone), ...evidence);
}

function handOver(visit: StoredVisit, note: string, world: Surroundings): StoredVisit {
  const gone = unsentOf(visit).filter(({ item }) => laneOf(item) === 'steps');
  const rest = withEvidence(visit, gone, note, world);
  // She has ended the visit but the server never will, so it must stop holding her hours and logging her route.
  const { progress } = overlayOf(rest);
  const reopens = isFinished(overlayOf(visit).progress.state) && !isFinished(progress.state) && !progress.cannotFinish;
  return reopens ? withAppended(rest, { ...stampFrom(world), type: 'incident', kind: 'cannot_finish', note }) : rest;
}

/** Leaves the visit as it is unless the item stands refused, so a double tap corrects once. */
export function withCorrection(
  visit: StoredVisit,
  itemId: string,
  correction: Correction,
  world: Surroundings,
): StoredVisit {
  const refused = visit.queue.find(({ item, refusal }) => item.id === itemId && refusal);
  if (!refused) return visit;
  const { item } = refused;
  if (correction.action === 'retry') return withUpdated(visit, itemId, { refusal: null });
  if (correction.action === 'override') {
    if (item.type !== 'step' || item.input.step !== 'arrive') return visit;
    const id = world.makeId();
    const input = { ...item.input, id, payload: { overrideNote: correction.note } };
    return withUpdated(visit, itemId, { item: { ...item, id, input }, refusal: null });
  }
  if (laneOf(item) !== 'steps') return withEvidence(visit, [refused], correction.note, world);
  if (correction.action === 'hand_over') return handOver(visit, correction.note, world);
  return withEvidence(visit, withDependants(visit, refused), correction.note, world);
}
