import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { trackVisits } from '@/src/services/location/tracking';
import { backend, DOOR, drawOnPad, gps, openApp, PATIENT } from '@/src/testing/support';
import { testIds } from '@/src/testing/testIds';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const tick = async (name) => fireEvent.press(await screen.findByRole('checkbox', { name }));
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('a nurse takes an order from its match to her earning, tracked only on the visit', async () => {
  const nurse = await backend.readyNurse();
  trackVisits();
  await openApp({ nurse });
  await screen.findByText('No matching orders — check offerings and hours.');

  const { id } = await backend.placeOrder();
  fireEvent.press(await screen.findByTestId(testIds.orderCard(id)));
  await screen.findByRole('button', { name: 'Accept' });
  expect(screen.queryByText(PATIENT.address)).toBeNull();
  await press('Accept');
  await screen.findByText(PATIENT.address);

  await press('Confirmed');
  await screen.findByRole('button', { name: 'Depart' });
  expect(gps.backgroundUpdates()).toBeUndefined();
  await press('Depart');
  await waitFor(() => expect(gps.backgroundUpdates()).toBeDefined());
  await gps.moveTo(DOOR);
  await press('Arrive');
  await press('Start service');

  await tick('Identity checked');
  await type(/^Temperature/, '36,5');
  await type(/Systolic/, '120');
  await type(/Diastolic/, '80');
  await tick('Medical waste removed');
  await press('Take photo');
  await screen.findByText('1 of 9');
  await press('Get signature');
  await drawOnPad();
  await press('Complete');

  await waitFor(async () => expect((await nurse.call('GET', `/records/${id}`)).order.state).toBe('completed'));
  expect(await nurse.call('GET', `/records/${id}`)).toMatchObject({
    order: { progress: { answers: { temperature: 36.5 } } },
    attachments: [{ kind: 'photo', width: 1600 }, { kind: 'signature' }],
    earning: { state: 'pending', amountCents: 15_000 },
  });
  expect(await screen.findAllByText(/¥150\.00/)).not.toHaveLength(0);
  expect(gps.backgroundUpdates()).toBeUndefined();
});
