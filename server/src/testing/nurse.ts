import type { AttachmentKind, OrderState, StepName } from '@home-nursing/domain';

import { ANSWERS, DOOR } from '../../../e2e/support/samples';
import { newId } from '../secrets';
import { Client, formOf, type Loose, type Reply } from './client';
import { makeSignature } from './images';

const USUAL_PAYLOADS: Partial<Record<StepName, object>> = {
  contact: { outcome: 'confirmed' },
  checklist: { answers: ANSWERS },
};

/** A step taken now, at the sample patient's door. */
export function stepInput(step: StepName, payload = USUAL_PAYLOADS[step] ?? {}, changes: object = {}): Loose {
  return { id: newId(), step, at: new Date().toISOString(), ...DOOR, payload, ...changes };
}

export class TestNurse extends Client {
  constructor(
    url: string,
    token: string,
    readonly id: string,
    readonly phone: string,
  ) {
    super(url, token);
  }

  async hallIds(): Promise<string[]> {
    return (await this.list('/orders/matched')).map(({ id }) => id);
  }

  accept(orderId: string): Promise<Reply> {
    return this.send('POST', `/orders/${orderId}/accept`);
  }

  step(orderId: string, ...input: Parameters<typeof stepInput>): Promise<Reply> {
    return this.send('POST', `/orders/${orderId}/steps`, stepInput(...input));
  }

  upload(orderId: string, kind: AttachmentKind, file: Uint8Array, changes: object = {}): Promise<Reply> {
    const fields = { id: newId(), kind, orderId, at: new Date().toISOString(), ...changes };
    return this.send('POST', '/attachments', formOf(fields, file));
  }

  /** Uploads a signature, and gives its id. */
  async sign(orderId: string): Promise<string> {
    return (await this.upload(orderId, 'signature', await makeSignature())).body.id;
  }

  /** Accepts an open visit, and takes its steps until it is in `state`. */
  async drive(orderId: string, state: Exclude<OrderState, 'open' | 'cancelled'>): Promise<void> {
    const steps = `/orders/${orderId}/steps`;
    await this.ok('POST', `/orders/${orderId}/accept`);
    const before = { accepted: 'contact', contacted: 'depart', en_route: 'arrive', arrived: 'start' } as const;
    for (const [reached, step] of Object.entries({ ...before, in_service: 'checklist' } as const)) {
      if (reached === state) return;
      await this.ok('POST', steps, stepInput(step));
    }
    await this.ok('POST', steps, stepInput('complete', { signatureId: await this.sign(orderId) }));
  }
}
