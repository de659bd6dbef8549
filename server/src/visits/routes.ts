import type { StepInput, VisitStep } from '@home-nursing/domain';
import {
  cancelInputSchema,
  idParamsSchema,
  incidentInputSchema,
  incidentSchema,
  orderSchema,
  routeInputSchema,
  stepInputSchema,
  visitStepSchema,
} from '@home-nursing/domain/schemas';

import type { Context } from '../context';
import { DONE, doneSchema, type Api } from '../http/api';
import { readOwnOrder, toOrder } from '../orders/queries';
import { recordEntry, type Outcome } from './entries';
import { spendUploadAllowance } from './uploadAllowance';

/** Room for a photo sent as evidence. */
const INCIDENT_BYTES = 8 * 1024 * 1024;

function toVisitStep(input: StepInput, { receipt, progress, flags, distanceM }: Outcome): VisitStep {
  const clean = input.step === 'checklist' ? { ...input, payload: { answers: progress.answers } } : input;
  return { ...clean, ...receipt, flags, distanceM: distanceM ?? null, synced: true };
}

export function visitRoutes(api: Api, context: Context): void {
  const params = idParamsSchema;

  api.post(
    '/orders/:id/steps',
    { schema: { summary: 'Record a step', params, body: stepInputSchema, response: { 200: visitStepSchema } } },
    ({ nurseId, params: { id: orderId }, body: input }) =>
      recordEntry(context, {
        nurseId,
        orderId,
        type: 'step',
        input,
        event: { type: 'step', input },
        body: (outcome) => toVisitStep(input, outcome),
      }),
  );

  api.post(
    '/orders/:id/cancel',
    { schema: { summary: 'Cancel her order', params, body: cancelInputSchema, response: { 200: orderSchema } } },
    async ({ nurseId, params: { id: orderId }, body: input }) => {
      await recordEntry(context, {
        nurseId,
        orderId,
        type: 'cancel',
        input,
        event: { type: 'cancel' },
        body: ({ receipt }) => ({ ...input, ...receipt }),
        alongside: (trx) =>
          trx
            .updateTable('orders')
            .set({ cancelReason: input.reason, cancelledBy: 'nurse' })
            .where('id', '=', orderId)
            .where('cancelledBy', 'is', null)
            .execute(),
      });
      return toOrder(context, await readOwnOrder(context.db, nurseId, orderId));
    },
  );

  api.post(
    '/orders/:id/incidents',
    {
      bodyLimit: INCIDENT_BYTES,
      schema: { summary: 'Record an incident', params, body: incidentInputSchema, response: { 200: incidentSchema } },
    },
    async ({ nurseId, params: { id: orderId }, body: input }) => {
      if (input.items?.length) {
        await readOwnOrder(context.db, nurseId, orderId);
        await spendUploadAllowance(context.db, orderId);
      }
      return recordEntry(context, {
        nurseId,
        orderId,
        type: 'incident',
        input,
        event: { type: 'incident', kind: input.kind },
        body: ({ receipt }) => ({ ...input, ...receipt }),
      });
    },
  );

  api.post(
    '/orders/:id/route',
    { schema: { summary: 'Log route points', params, body: routeInputSchema, response: { 200: doneSchema } } },
    async ({ nurseId, params: { id: orderId }, body: input }) => {
      await recordEntry(context, { nurseId, orderId, type: 'route', input, body: () => input.points });
      return DONE;
    },
  );
}
