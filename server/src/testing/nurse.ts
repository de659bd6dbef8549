import type { AttachmentKind } from '@home-nursing/domain';

import { formOf, stepInput, takeOrder, uploadPicture, type Reply } from '../../../e2e/support/requests';
import { newId } from '../secrets';
import { Client, type Loose } from './client';

const MOVE_INTO = {
  accepted: 'accept',
  contacted: 'contact',
  en_route: 'depart',
  arrived: 'arrive',
  in_service: 'start',
  completed: 'complete',
} as const;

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

  accept(orderId: string): Promise<Reply<Loose>> {
    return this.send('POST', `/orders/${orderId}/accept`);
  }

  step(orderId: string, ...input: Parameters<typeof stepInput>): Promise<Reply<Loose>> {
    return this.send('POST', `/orders/${orderId}/steps`, stepInput(...input));
  }

  upload(orderId: string, kind: AttachmentKind, file: Uint8Array, changes: object = {}): Promise<Reply<Loose>> {
    const fields = { id: newId(), kind, orderId, at: new Date().toISOString(), ...changes };
    return this.send('POST', '/attachments', formOf(fields, file));
  }

  /** Uploads a signature, and gives its id. */
  sign(orderId: string): Promise<string> {
    return uploadPicture(this.ok.bind(this), orderId, 'signature');
  }

  /** Accepts an open visit, and takes its steps until it is in `state`. */
  drive(orderId: string, state: keyof typeof MOVE_INTO): Promise<void> {
    return takeOrder(this.ok.bind(this), orderId, MOVE_INTO[state]);
  }
}
