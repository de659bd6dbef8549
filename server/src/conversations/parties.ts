import type { OrderKind, Party, PartyEvents, PatientClientEvents, PatientEvents } from '@home-nursing/domain';
import type { DefaultEventsMap, Namespace } from 'socket.io';

import type { Context } from '../context';
import type { Db } from '../db/tables';
import { notFound, Refusal } from '../errors';

/** Who is asking. A nurse reaches each of her orders, and a patient only the order of the link. */
export type Speaker = { party: 'nurse'; nurseId: string } | { party: 'patient'; orderId: string };

export const asNurse = ({ nurseId }: { nurseId: string }): Speaker => ({ party: 'nurse', nurseId });
export const asPatient = ({ orderId }: { orderId: string }): Speaker => ({ party: 'patient', orderId });

/** An order that has both of its parties. */
export interface SharedOrder {
  id: string;
  kind: OrderKind;
  nurseId: string;
  patientPhone: string;
  endedAt: string | null;
}

/** With `lock`, in a transaction, nothing else changes the order or its chat until the commit. */
export async function findSharedOrder(db: Db, speaker: Speaker, id: string, lock = false): Promise<SharedOrder> {
  const order = await db
    .selectFrom('orders')
    .select(['id', 'kind', 'nurseId', 'patientPhone', 'endedAt'])
    .where('id', '=', id)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
  const isTheirs = speaker.party === 'nurse' ? order?.nurseId === speaker.nurseId : speaker.orderId === id;
  if (!order || !isTheirs) throw notFound('order');
  if (!order.nurseId) throw new Refusal('out_of_order', 'No nurse has accepted this order yet.');
  return { ...order, nurseId: order.nurseId };
}

export function refuseIfEnded({ endedAt }: SharedOrder): void {
  if (endedAt) throw new Refusal('out_of_order', 'This order has ended.');
}

type PatientNamespace = Namespace<PatientClientEvents, PatientEvents, DefaultEventsMap, { orderId: string }>;

/** Patients have a namespace of their own, with a room for each order, so none of a nurse's events can reach them. */
export function patientSockets({ realtime }: Context): PatientNamespace {
  return realtime.io.of('/patient') as unknown as PatientNamespace;
}

/** Reaches the parties on whichever servers they are connected to. */
export function tell<Event extends keyof PartyEvents>(
  context: Context,
  order: Pick<SharedOrder, 'id' | 'nurseId'>,
  parties: readonly Party[],
  event: Event,
  ...news: Parameters<PartyEvents[Event]>
): void {
  const rooms = { nurse: context.realtime.toNurse(order.nurseId), patient: patientSockets(context).to(order.id) };
  // Socket.IO's types can't follow an event name that is itself generic.
  for (const party of parties) (rooms[party] as { emit: (...args: unknown[]) => void }).emit(event, ...news);
}

export const BOTH_PARTIES: readonly Party[] = ['nurse', 'patient'];
