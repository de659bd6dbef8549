import { randomInt, randomUUID } from 'node:crypto';

import type { AttachmentKind, Availability, NewOrder, Nurse, Page, PlacedOrder, SignedIn } from '@home-nursing/domain';
import sharp from 'sharp';

import { ALL_WEEK, ANSWERS, CATALOGUE, DOOR, HOME, inHours, PATIENT, SIGNATURE_SVG } from './samples';
import type { ServerProcess } from './serverProcess';

/** Calls a path under /api and gives the reply's body. Anything but success throws. */
export type Caller = <Reply>(method: string, path: string, body?: unknown) => Promise<Reply>;

export interface TestNurse {
  id: string;
  phone: string;
  token: string;
  call: Caller;
}

export interface NurseSetup extends Partial<Pick<Nurse, 'name' | 'verification' | 'radiusKm' | 'acceptingNow'>> {
  itemIds?: string[];
  slots?: Availability['slots'];
}

const STEPS = ['accept', 'contact', 'depart', 'arrive', 'start', 'checklist', 'complete'] as const;
type LastStep = (typeof STEPS)[number];

export function callerFor(serverUrl: string, token?: string, headers: Record<string, string> = {}): Caller {
  return async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text;
  };
}

/** An upload of a signature's PNG, which also serves as any other picture. */
export async function pictureForm(fields: Record<string, string> = {}): Promise<FormData> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.set(name, value));
  const png = await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer();
  form.set('file', new Blob([new Uint8Array(png)], { type: 'image/png' }), 'picture.png');
  return form;
}

export async function uploadPicture(call: Caller, orderId: string, kind: AttachmentKind): Promise<string> {
  const id = randomUUID();
  await call('POST', '/attachments', await pictureForm({ id, kind, orderId, at: inHours(0) }));
  return id;
}

/** Everyone but the nurse under test: sets a scene through the server's public API alone. */
export class Backend {
  readonly server: ServerProcess;
  readonly operator: Caller;
  readonly callAs: (token?: string) => Caller;

  constructor(server: ServerProcess, makeCaller = callerFor) {
    this.server = server;
    this.callAs = (token) => makeCaller(server.url, token);
    this.operator = this.callAs(server.operatorKey);
  }

  /** Empties the hall and restores the sample catalogue, so that one server can serve test after test. */
  async reset(): Promise<void> {
    await this.operator('PUT', '/operator/catalogue', CATALOGUE);
    for (;;) {
      const { items } = await this.operator<Page<{ id: string }>>('GET', '/operator/orders?state=open');
      if (items.length === 0) return;
      for (const { id } of items) await this.cancelOrder(id);
    }
  }

  /** An unused mobile number, as typed in China. */
  newPhone(): string {
    return `138${randomInt(10_000_000, 100_000_000)}`;
  }

  /** The code in the last text message to this phone. */
  codeFor(phone: string): string | undefined {
    return this.server.codes.get(`+86${phone}`);
  }

  /** Signs a phone in for the first time: no profile, not verified. */
  async newNurse(): Promise<TestNurse> {
    const phone = this.newPhone();
    const anyone = this.callAs();
    await anyone('POST', '/auth/code', { phone });
    const { token, nurse } = await anyone<SignedIn>('POST', '/auth/verify', { phone, code: this.codeFor(phone) });
    return { id: nurse.id, phone, token, call: this.callAs(token) };
  }

  /** Unless told otherwise: verified, accepting, offering everything at all hours within 10 km of HOME. */
  async readyNurse(setup: NurseSetup = {}): Promise<TestNurse> {
    const {
      verification = 'verified',
      itemIds = CATALOGUE.items.map(({ id }) => id),
      slots = ALL_WEEK,
      ...rest
    } = setup;
    const nurse = await this.newNurse();
    const profile = { name: 'Sample Nurse Li', licenceNo: `L${nurse.phone}`, radiusKm: 10, acceptingNow: true };
    await nurse.call('PUT', '/me', { ...profile, homeLat: HOME.lat, homeLng: HOME.lng, ...rest });
    await nurse.call('PUT', '/me/offerings', { itemIds });
    await nurse.call('PUT', '/me/availability', { slots, exceptions: [] });
    await this.operator('PUT', `/operator/nurses/${nurse.id}/verification`, { verification });
    return nurse;
  }

  /** Unless told otherwise: a wound dressing for PATIENT at DOOR, in two hours. */
  placeOrder(changes: Partial<NewOrder> = {}): Promise<PlacedOrder> {
    const order = { itemId: 'wound-dressing', ...PATIENT, ...DOOR, coordSystem: 'wgs84', requestedAt: inHours(2) };
    return this.operator('POST', '/operator/orders', { ...order, ...changes });
  }

  async cancelOrder(id: string, reason = 'Cancelled by the test'): Promise<void> {
    await this.operator('POST', `/operator/orders/${id}/cancel`, { reason });
  }

  /** Places an order, and has the nurse take it as far as `lastStep` from another phone. */
  async orderAfter(lastStep: LastStep, { call }: TestNurse, changes: Partial<NewOrder> = {}): Promise<PlacedOrder> {
    const order = await this.placeOrder(changes);
    await call('POST', `/orders/${order.id}/accept`, {});
    for (const step of STEPS.slice(1, STEPS.indexOf(lastStep) + 1)) {
      const payload = {
        ...(step === 'contact' && { outcome: 'confirmed' }),
        ...(step === 'checklist' && { answers: ANSWERS }),
        ...(step === 'complete' && { signatureId: await uploadPicture(call, order.id, 'signature') }),
      };
      await call('POST', `/orders/${order.id}/steps`, { id: randomUUID(), step, at: inHours(0), ...DOOR, payload });
    }
    return order;
  }
}
