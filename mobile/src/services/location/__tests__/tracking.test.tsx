import { waitFor } from '@testing-library/react-native';
import { startLocationUpdatesAsync } from 'expo-location';
import { isTaskDefined } from 'expo-task-manager';
import { Platform } from 'react-native';

import { keepSignature, recordOnVisit } from '@/src/services/outbox/phoneOutbox';
import { refreshVisit } from '@/src/services/outbox/uploads';
import { beginSession, endSession } from '@/src/services/session';
import { backend, DOOR, gps, HOME, SIGNATURE_SVG } from '@/src/testing/support';
import { host } from '@/src/testing/support/host';

import { trackVisits } from '../tracking';

async function expectTracking(isOn) {
  await waitFor(() => expect(Boolean(gps.backgroundUpdates())).toBe(isOn));
  expect(gps.watcherCount()).toBe(isOn && Platform.OS === 'android' ? 1 : 0);
}

let stopFollowing;
afterEach(() => stopFollowing());

/** Starts the app on a phone that holds a visit which has come as far as `lastStep`. */
async function startWith(lastStep) {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter(lastStep, nurse);
  await beginSession({ token: nurse.token, nurseId: nurse.id });
  await refreshVisit(id);
  stopFollowing = trackVisits();
  return { nurse, id, record: (entry) => recordOnVisit(nurse.id, id, entry) };
}

test('the route is logged from Depart until she cancels, without the position from before', async () => {
  const { nurse, id, record } = await startWith('contact');
  await expectTracking(false);

  await record({ type: 'step', step: 'depart', payload: {}, fix: null });
  await expectTracking(true);
  await gps.moveTo(HOME, 600_000);
  // On Android, that leaves only the system's own providers.
  gps.hangs = Platform.OS === 'android';
  await gps.moveTo(DOOR);

  await record({ type: 'cancel', reason: 'Nobody home' });
  await expectTracking(false);
  await waitFor(async () => expect(await nurse.call('GET', `/records/${id}`)).toMatchObject({ route: [DOOR] }));
});

const WAYS_OUT = {
  'she completes': async ({ nurse, id, record }) => {
    const png = await host.sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer();
    const signatureId = await keepSignature(nurse.id, id, `data:image/png;base64,${png.toString('base64')}`);
    await record({ type: 'completion', signatureId, signer: null, fix: null });
  },
  "she can't finish": ({ record }) => record({ type: 'incident', kind: 'cannot_finish', note: 'Unsafe' }),
  'the operator cancels': ({ id }) => backend.cancelOrder(id).then(() => refreshVisit(id)),
  'she signs out': ({ nurse }) => endSession(nurse.token),
};

test.each(Object.entries(WAYS_OUT))('tracking resumes at start-up, and stops when %s', async (_way, leave) => {
  const visit = await startWith('checklist');
  await expectTracking(true);
  await leave(visit);
  await expectTracking(false);
});

// Last, because the entry's own tracking can't be ended.
test("with no screen, the app's entry has the route's task, and stops one that outlived its visit", async () => {
  await import('../startTracking');
  expect(isTaskDefined('visit-route')).toBe(true);
  await startLocationUpdatesAsync('visit-route', {});
  await startWith('complete');
  await expectTracking(false);
});
