import { advanceVisit, isFinished, ORDER_STATES, type Verdict, type VisitProgress } from '@home-nursing/domain';

import { eventOf, isVisitItem, planOf, type Queued, type StoredVisit, type VisitItem } from './items';

export interface OverlaidItem {
  queued: Queued;
  item: VisitItem;
  verdict: Verdict;
}

export interface Overlay {
  progress: VisitProgress;
  /** Her items that the phone's copy of the server's record doesn't show yet, in order. */
  items: OverlaidItem[];
}

/** A step that passed when she took it still counts on this phone, unless the visit has ended. */
function keepGround(progress: VisitProgress, item: VisitItem): VisitProgress {
  if (item.type !== 'step' || isFinished(progress.state)) return progress;
  const isAhead = ORDER_STATES.indexOf(item.reached) > ORDER_STATES.indexOf(progress.state);
  return isAhead ? { ...progress, state: item.reached } : progress;
}

/** Lays her queued items over the server's record, so that a refetch never moves a visit backwards. */
export function overlayOf({ record, queue }: StoredVisit): Overlay {
  // The server may hold an item whose reply was lost.
  const recorded = new Set([...record.steps, ...record.attachments, ...record.incidents].map(({ id }) => id));
  const plan = planOf(record);
  const items: OverlaidItem[] = [];
  let { progress } = record.order;
  for (const queued of queue) {
    const { item } = queued;
    if (!isVisitItem(item) || recorded.has(item.id)) continue;
    const verdict = advanceVisit(plan, progress, eventOf(item));
    progress = verdict.ok ? verdict.progress : keepGround(progress, item);
    items.push({ queued, item, verdict });
  }
  return { progress, items };
}
