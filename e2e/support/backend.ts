import type { Availability, NewOrder, Nurse, Page, PlacedOrder, SignedIn } from '@home-nursing/domain';

import { callerFor, newPhone, takeOrder, type Caller, type Move } from './requests';
import { ALL_WEEK, CATALOGUE, HOME, inHours, VISIT_ORDER } from './samples';
import type { ServerProcess } from './serverProcess';

export { callerFor, uploadPicture, type Caller } from './requests';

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

/** Everyone but the nurse under test: sets a scene through the server's public API alone. */
export class Backend {
  readonly server: ServerProcess;
  readonly operator: Caller;
  readonly callAs: (token?: string) => Caller;
  readonly newPhone = newPhone;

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

  /** The code in the last text message to this phone. */
  codeFor(phone: string): string | undefined {
    return this.server.codes.get(`+86${phone}`);
  }

  /** Signs a phone in for the first time: no profile, not verified. */
  async newNurse(): Promise<TestNurse> {
    const phone = newPhone();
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
    return this.operator('POST', '/operator/orders', { ...VISIT_ORDER, requestedAt: inHours(2), ...changes });
  }

  async cancelOrder(id: string, reason = 'Cancelled by the test'): Promise<void> {
    await this.operator('POST', `/operator/orders/${id}/cancel`, { reason });
  }

  /** Places an order, and has the nurse take it as far as `lastStep` from another phone. */
  async orderAfter(lastStep: Move, { call }: TestNurse, changes: Partial<NewOrder> = {}): Promise<PlacedOrder> {
    const order = await this.placeOrder(changes);
    await takeOrder(call, order.id, lastStep);
    return order;
  }
}
