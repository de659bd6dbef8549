import type { NewOrder } from '@home-nursing/domain';
import { expect } from 'vitest';

import { newId } from '../../secrets';
import { Client, type Listener, type TestServer } from '../../testing';

export const secretOf = (patientUrl: string) => new URL(patientUrl).hash.slice(1);

/** An accepted order whose two parties are connected, the patient perhaps to another server. */
export async function acceptedOrder(server: TestServer, changes: Partial<NewOrder> = {}, patientServer = server) {
  const nurse = await server.addNurse();
  const { id, patientUrl } = await server.placeOrder(changes);
  const patient = new Client(patientServer.url, secretOf(patientUrl));
  const [phone, page] = await Promise.all([nurse.listen(), patient.listen('/patient')]);
  await nurse.drive(id, 'accepted');
  const say = ({ socket }: Listener, message: object) =>
    socket.emitWithAck('message:send', { id: newId(), orderId: id, ...message });
  const record = () => nurse.ok('GET', `/records/${id}`);
  return { id, nurse, patient, phone, page, say, record };
}

export const refusal = (code: string) => ({ error: expect.objectContaining({ code }) });
