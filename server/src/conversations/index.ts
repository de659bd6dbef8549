import type { Context, OrderChange } from '../context';
import type { Api } from '../http/api';
import { endOpenCalls } from './calls';
import { findConsultation } from './consultations';
import { consultationRoutes, contactRoutes } from './nurseRoutes';
import { BOTH_PARTIES, patientSockets, tell } from './parties';
import { patientRoutes } from './patientRoutes';
import { listenToNurses, listenToPatients } from './sockets';

async function followOrder(context: Context, { change, order: { id, kind, nurseId } }: OrderChange): Promise<void> {
  const pages = patientSockets(context).to(id);
  if (change !== 'accepted') pages.emit('order:changed');
  if (change === 'ended') pages.disconnectSockets();
  if (!nurseId || change === 'rescheduled') return;

  if (change === 'ended') {
    for (const end of await endOpenCalls(context.db, id))
      tell(context, { id, nurseId }, BOTH_PARTIES, 'call:ended', end);
  }
  const consultation = kind === 'visit' ? undefined : await findConsultation(context.db, id);
  const event = change === 'ended' ? 'consultation:close' : 'consultation:waiting';
  if (consultation) context.realtime.toNurse(nurseId).emit(event, consultation);
}

/** Adds the routes and socket events of chat, calls and consultations. */
export function registerConversations(api: Api, context: Context): void {
  for (const addRoutes of [contactRoutes, consultationRoutes, patientRoutes]) addRoutes(api, context);
  listenToNurses(context);
  listenToPatients(context);
  // Every server hears of accepted orders in batches anyway, which spares each acceptance a broadcast of its own.
  context.realtime.on('withdrawn', ({ orderIds }) => {
    for (const id of orderIds) patientSockets(context).local.to(id).emit('order:changed');
  });
  context.orderChanges.on('changed', (change) =>
    context.background.run("tell an order's parties of a change", () => followOrder(context, change)),
  );
}
