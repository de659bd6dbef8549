import { describeAnswerProblem, readChecklist, sameAnswers } from './checklist';
import { metresBetween, type Position } from './geo';
import { LIMITS } from './limits';
import type { ChecklistField } from './schemas/catalogue';
import type { ApiError } from './schemas/common';
import type { StepInput, VisitProgress } from './schemas/visits';
import type { Flag, IncidentKind, OrderState, StepName } from './vocabulary';

export const ARRIVAL_RADIUS_M = 300;

/** What the order fixes for a visit. */
export interface VisitPlan {
  address: Position;
  checklist: readonly ChecklistField[];
}

export type VisitEvent =
  | { type: 'step'; input: StepInput }
  | { type: 'cancel' }
  | { type: 'incident'; kind: IncidentKind }
  | { type: 'photo' | 'photo_removal' | 'signature'; attachmentId: string };

export type Verdict =
  { ok: true; progress: VisitProgress; flags: Flag[]; distanceM?: number } | { ok: false; refusal: ApiError };

export const JUST_ACCEPTED: VisitProgress = {
  state: 'accepted',
  answers: {},
  photoIds: [],
  signatureIds: [],
  cannotFinish: false,
};

const STATE_BEFORE: Record<StepName, OrderState> = {
  contact: 'accepted',
  depart: 'contacted',
  arrive: 'en_route',
  start: 'arrived',
  checklist: 'in_service',
  complete: 'in_service',
};

const allow = (progress: VisitProgress, flags: Flag[] = []): Verdict => ({ ok: true, progress, flags });
const refuse = (refusal: ApiError): Verdict => ({ ok: false, refusal });
const outOfOrder = (what: string, { state }: VisitProgress): Verdict =>
  refuse({ code: 'out_of_order', message: `${what} isn't possible while the visit is ${state}.` });

export function canCancel(state: OrderState): boolean {
  return ['accepted', 'contacted', 'en_route', 'arrived'].includes(state);
}

export function canReschedule(state: OrderState): boolean {
  return state === 'accepted' || state === 'contacted';
}

/** From Depart until she completes, cancels or can't finish: the only time that her route is logged. */
export function isUnderWay({ state, cannotFinish }: VisitProgress): boolean {
  return !cannotFinish && ['en_route', 'arrived', 'in_service'].includes(state);
}

function arrive(plan: VisitPlan, progress: VisitProgress, fix: Position | null, overridden: boolean): Verdict {
  const distanceM = fix ? metresBetween(fix, plan.address) : undefined;
  if (!overridden && distanceM === undefined) {
    return refuse({ code: 'no_location', message: 'Arriving without a position needs an overrideNote.' });
  }
  if (!overridden && distanceM !== undefined && distanceM > ARRIVAL_RADIUS_M) {
    const message = `The phone is ${distanceM} m from the address. Arrive within ${ARRIVAL_RADIUS_M} m, or add an overrideNote.`;
    return refuse({ code: 'too_far', message, distanceM });
  }
  return {
    ok: true,
    progress: { ...progress, state: 'arrived' },
    flags: overridden ? ['arrive_override'] : [],
    distanceM,
  };
}

function saveChecklist(plan: VisitPlan, progress: VisitProgress, typed: Record<string, unknown>): Verdict {
  const { answers, problems, alarmingKeys } = readChecklist(plan.checklist, typed);
  if (problems.length > 0) {
    const message = problems.map(({ key, problem }) => `payload.answers.${key} ${describeAnswerProblem(problem)}`);
    return refuse({ code: 'invalid', message: message.join('; '), keys: problems.map(({ key }) => key) });
  }
  // A signature vouches for the answers that the signer saw.
  const signatureIds = sameAnswers(plan.checklist, answers, progress.answers) ? progress.signatureIds : [];
  return allow({ ...progress, answers, signatureIds }, alarmingKeys.length > 0 ? ['alarming_vitals'] : []);
}

function complete(plan: VisitPlan, progress: VisitProgress, signatureId: string | null | undefined): Verdict {
  const { missingKeys } = readChecklist(plan.checklist, progress.answers);
  if (missingKeys.length > 0) {
    const message = `Required checklist fields are missing: ${missingKeys.join(', ')}.`;
    return refuse({ code: 'checklist_incomplete', message, keys: missingKeys });
  }
  if (!signatureId || !progress.signatureIds.includes(signatureId)) {
    const message = "signatureId must name a signature given for this visit since the checklist's last change.";
    return refuse({ code: 'signature_required', message });
  }
  return allow({ ...progress, state: 'completed', signatureIds: [signatureId] });
}

function takeStep(plan: VisitPlan, progress: VisitProgress, input: StepInput, fix: Position | null): Verdict {
  if (progress.state !== STATE_BEFORE[input.step]) return outOfOrder(`The ${input.step} step`, progress);
  switch (input.step) {
    case 'contact':
      if (input.payload.outcome === 'confirmed') return allow({ ...progress, state: 'contacted' });
      return input.payload.note?.trim()
        ? allow(progress)
        : refuse({ code: 'invalid', message: 'payload.note is required when the outcome is reschedule.' });
    case 'depart':
      return allow({ ...progress, state: 'en_route' });
    case 'arrive':
      return arrive(plan, progress, fix, Boolean(input.payload.overrideNote?.trim()));
    case 'start':
      return allow({ ...progress, state: 'in_service' });
    case 'checklist':
      return saveChecklist(plan, progress, input.payload.answers);
    case 'complete':
      return complete(plan, progress, input.payload.signatureId);
  }
}

function addPhoto(progress: VisitProgress, attachmentId: string): Verdict {
  return progress.photoIds.length < LIMITS.photosPerVisit
    ? allow({ ...progress, photoIds: [...progress.photoIds, attachmentId] })
    : refuse({ code: 'too_many_photos', message: `A visit holds at most ${LIMITS.photosPerVisit} photos.` });
}

/** The visit's state machine. The phone runs it before queueing an event, and the server before storing it. */
export function advanceVisit(plan: VisitPlan, progress: VisitProgress, event: VisitEvent): Verdict {
  if (event.type === 'step') {
    const { lat, lng } = event.input;
    const fix = lat === null || lng === null ? null : { lat, lng };
    const verdict = takeStep(plan, progress, event.input, fix);
    return verdict.ok && !fix ? { ...verdict, flags: [...verdict.flags, 'no_location'] } : verdict;
  }
  if (event.type === 'cancel') {
    return canCancel(progress.state)
      ? allow({ ...progress, state: 'cancelled' }, ['cancelled_by_nurse'])
      : outOfOrder('Cancelling', progress);
  }
  if (event.type === 'incident') {
    // Incidents overtake queued steps, so no state refuses one, and none bars the steps behind it.
    return allow({ ...progress, cannotFinish: progress.cannotFinish || event.kind === 'cannot_finish' }, [event.kind]);
  }
  if (progress.state !== 'in_service') return outOfOrder('Changing photos or signatures', progress);
  switch (event.type) {
    case 'photo':
      return addPhoto(progress, event.attachmentId);
    case 'photo_removal':
      return allow({ ...progress, photoIds: progress.photoIds.filter((id) => id !== event.attachmentId) });
    case 'signature':
      return allow({ ...progress, signatureIds: [...progress.signatureIds, event.attachmentId] });
  }
}
