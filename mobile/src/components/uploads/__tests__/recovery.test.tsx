import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeDraft } from '@/src/services/store/drafts';
import { phoneStore } from '@/src/services/store/phoneStore';
import { backend, DOOR, gps, network, openApp, PATIENT } from '@/src/testing/support';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const serverRecord = (id) => backend.operator('GET', `/operator/orders/${id}`);
const serverSteps = async (id) => (await serverRecord(id)).steps.map(({ step }) => step);

async function openVisit(lastStep) {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter(lastStep, nurse);
  gps.position = DOOR;
  await openApp({ nurse, path: `/visit/${id}` });
  await screen.findByText(PATIENT.address);
  return { nurse, id };
}

test('a full disk is reported, the visit stays where it was, and the step saves once there is room', async () => {
  const { id } = await openVisit('accept');
  const full = "SELECT RAISE(FAIL, 'database or disk is full')";
  await phoneStore.write([`CREATE TRIGGER full_disk BEFORE INSERT ON outbox BEGIN ${full}; END`]);
  try {
    await press('Confirmed');
    await screen.findByText(/^Not saved: this phone is out of space/);
    expect(screen.queryByRole('button', { name: 'Depart' })).toBeNull();
  } finally {
    await phoneStore.write(['DROP TRIGGER full_disk']);
  }
  await press('Confirmed');
  await waitFor(async () => expect(await serverSteps(id)).toEqual(['contact']));
});

test('care given while the operator cancelled is uploaded, and she is told', async () => {
  const { id } = await openVisit('depart');
  await network.cut();
  await backend.cancelOrder(id);
  await press('Arrive');
  await press('Start service');
  await screen.findByText('Saved on this phone, 2 items to upload');

  await network.restore();
  await screen.findByText(/operator (has )?cancelled/i);
  await waitFor(async () => expect(await serverSteps(id)).toEqual(['contact', 'depart', 'arrive', 'start']));
  expect(await serverRecord(id)).toMatchObject({ flags: ['uploaded_after_cancel'], earning: null });
});

test('a refused message on an order that has ended is found from any tab', async () => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse, { itemId: 'consult-text' });
  await backend.cancelOrder(id);
  const message = { id: 'kept', orderId: id, text: 'Stop the tablets today', image: null, refusal: null };
  await writeDraft(nurse.id, id, 'unsent-messages', [message]);
  await openApp({ nurse, path: '/earnings' });

  await press(/^The server refused 1 item/);
  fireEvent.press(await screen.findByText('1 message not delivered'));
  await screen.findByRole('button', { name: 'Remove' });
  expect(screen.getByText(message.text)).toBeTruthy();
});
