import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  backend,
  EmitterSocket,
  inHours,
  moveApp,
  network,
  notifications,
  openApp,
  PATIENT,
} from '@/src/testing/support';
import { announceNetwork } from '@/src/testing/support/standIns/netInfo';
import { testIds } from '@/src/testing/testIds';

const QUIET_HALL = 'New matches appear here by themselves.';
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const pause = (ms) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));
const titles = () => notifications.shown.map(({ content }) => content.title);
const cardIds = () => screen.queryAllByTestId(/^order-/).map(({ props }) => props.testID.slice('order-'.length));
const hallList = () => screen.getByTestId(testIds.hallList);
const pullToRefresh = () => act(async () => hallList().props.refreshControl.props.onRefresh());

/** She hears of nothing but what the test plays. */
async function openWithEmitter(nurse, path = '/') {
  const socket = new EmitterSocket();
  await openApp({ nurse, path, socket });
  await waitFor(() => expect(socket.connected).toBe(true));
  return socket;
}

describe('notices', () => {
  test('a match becomes one notification without patient details, and two taps accept it', async () => {
    const nurse = await backend.readyNurse();
    await openApp({ nurse });
    await screen.findByText(QUIET_HALL);

    const { id } = await backend.placeOrder();
    await waitFor(() => expect(titles()).toEqual(['New order']));
    const [notice] = notifications.shown;
    expect(JSON.stringify(notice)).not.toMatch(/Sample Patient|Sample Road|Ring twice|13912345678/);

    await notifications.tap(notice);
    await press('Accept');
    await screen.findByText(PATIENT.address);
    expect(await nurse.call('GET', `/orders/${id}`)).toMatchObject({ state: 'accepted' });
  });

  test.each(['active', 'background'])('a burst is one notification while the app is %s', async (state) => {
    const nurse = await backend.readyNurse({ acceptingNow: false });
    const { id } = await backend.placeOrder();
    const brief = await nurse.call('GET', `/orders/${id}`);
    const socket = await openWithEmitter(nurse, '/visits');
    AppState.currentState = state;

    await act(async () => ['a', 'b', 'b', 'c'].forEach((name) => socket.play('order:matched', { ...brief, id: name })));
    await waitFor(() => expect(titles()).toEqual(['3 new orders']));
    await notifications.tap(notifications.shown[0]);
    await screen.findByText('Order Hall');
  });

  test('matches missed in a lift are told on reconnecting, and what she had seen is not', async () => {
    const nurse = await backend.readyNurse();
    await openApp({ nurse });
    await screen.findByText(QUIET_HALL);
    await backend.placeOrder();
    await waitFor(() => expect(titles()).toEqual(['New order']));

    await network.cut();
    await backend.placeOrder({ itemId: 'catheter-care' });
    await backend.placeOrder({ itemId: 'consult-text' });
    await network.restore();
    await waitFor(() => expect(titles()).toEqual(['New order', '2 new orders']));
    await waitFor(() => expect(cardIds()).toHaveLength(3));
  });

  test('nothing shows while the patient signs, and it follows afterwards', async () => {
    const nurse = await backend.readyNurse();
    const { id } = await backend.orderAfter('checklist', nurse);
    await openApp({ nurse, path: `/visit/${id}/sign` });
    await screen.findByTestId(testIds.signaturePad);

    await backend.placeOrder({ requestedAt: inHours(9) });
    await pause(1000);
    expect(titles()).toEqual([]);
    await press('Back');
    await waitFor(() => expect(titles()).toEqual(['New order']));
  });

  test('she is told on any screen that the operator cancelled her visit, and a tap opens it', async () => {
    const nurse = await backend.readyNurse();
    const { id } = await backend.orderAfter('contact', nurse);
    await openApp({ nurse, path: '/visits' });
    await screen.findByText(PATIENT.address);

    await backend.cancelOrder(id, 'Admitted to hospital');
    await waitFor(() => expect(titles()).toEqual(['The operator cancelled a visit']));
    expect(JSON.stringify(notifications.shown)).not.toMatch(/Sample Patient|Sample Road|hospital/);
    await notifications.tap(notifications.shown[0]);
    await screen.findAllByText(/Admitted to hospital/);
  });
});

describe('the hall', () => {
  test('a pull fetches it again, and no card moves until her dragging finger has lifted', async () => {
    const later = await backend.placeOrder({ requestedAt: inHours(9) });
    const socket = await openWithEmitter(await backend.readyNurse());
    await screen.findByTestId(testIds.orderCard(later.id));
    const sooner = await backend.placeOrder();
    await pullToRefresh();
    await waitFor(() => expect(cardIds()).toEqual([sooner.id, later.id]));

    for (const event of ['touchStart', 'scrollBeginDrag', 'touchCancel'])
      fireEvent(hallList(), event, { nativeEvent: {} });
    await backend.cancelOrder(sooner.id);
    await socket.receive('order:unavailable', { id: sooner.id });
    await pause(1200);
    expect(cardIds()).toEqual([sooner.id, later.id]);
    fireEvent(hallList(), 'scrollEndDrag', { nativeEvent: {} });
    await waitFor(() => expect(cardIds()).toEqual([later.id]));
  });

  test('returning to the foreground fetches an order that the socket missed', async () => {
    const later = await backend.placeOrder({ requestedAt: inHours(9) });
    await openWithEmitter(await backend.readyNurse());
    await screen.findByTestId(testIds.orderCard(later.id));
    await moveApp('background');
    // The catch-up that follows connecting would bring the order too.
    await pause(1000);

    const sooner = await backend.placeOrder();
    await moveApp('active');
    await waitFor(() => expect(cardIds()).toEqual([sooner.id, later.id]));
  });

  test('an empty one names each setting in the way, and leads to it', async () => {
    const nurse = await backend.newNurse();
    await nurse.call('PUT', '/me', { name: 'Sample Nurse', licenceNo: 'L1', acceptingNow: false });
    await openApp({ nurse });
    for (const obstacle of [/aren't verified/, /aren't accepting/, /any services/, /any hours/, /your home/]) {
      await screen.findByText(obstacle);
    }
    fireEvent.press(screen.getByText('Choose services'));
    await screen.findByRole('checkbox', { name: /Wound dressing/ });
  });
});

describe('Accept', () => {
  test('a 409 says that the order is taken, and returns to the hall', async () => {
    const { id } = await backend.placeOrder();
    await openApp({ nurse: await backend.readyNurse(), path: `/order/${id}` });
    network.failNext(/accept/, 409);
    await press('Accept');
    await screen.findByText('Order already taken');
    await screen.findByText('Order Hall');
  });

  test('a 401 opens Sign-in, and the order stays open', async () => {
    const nurse = await backend.readyNurse();
    const { id } = await backend.placeOrder();
    await openApp({ nurse, path: `/order/${id}` });
    network.failNext(/accept/, 401);
    await press('Accept');
    await screen.findByRole('button', { name: 'Send code' });
    expect(await nurse.call('GET', `/orders/${id}`)).toMatchObject({ state: 'open' });
  });

  test('works while the phone says it has no network, since the server answers', async () => {
    const { id } = await backend.placeOrder();
    await openApp({ nurse: await backend.readyNurse(), path: `/order/${id}` });
    await act(async () => announceNetwork(false));
    await press('Accept');
    await screen.findByText(PATIENT.address);
    await press('Confirmed');
    await waitFor(async () => expect((await backend.operator('GET', `/operator/orders/${id}`)).steps).toHaveLength(1));
  });
});
