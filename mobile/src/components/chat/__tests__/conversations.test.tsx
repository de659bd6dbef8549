import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { AppState } from 'react-native';

import { api } from '@/src/services/api';
import { backend, camera, EmitterSocket, notifications, openApp, PATIENT, voice } from '@/src/testing/support';
import { host } from '@/src/testing/support/host';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn(async () => true) }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const pages = [];
afterEach(() => pages.splice(0).forEach((page) => page.close()));

/** The socket of the patient's page. */
function patientAt(patientUrl) {
  const auth = { token: patientUrl.split('#')[1] };
  pages.push(host.io(`${backend.server.url}/patient`, { auth, transports: ['websocket'], forceNew: true }));
  return pages.at(-1);
}

const next = (page, event) => new Promise((resolve) => page.once(event, resolve));

test('a text consultation runs from the list to its summary', async () => {
  const nurse = await backend.readyNurse();
  const { id, patientUrl } = await backend.orderAfter('accept', nurse, { itemId: 'consult-text' });
  await patientAt(patientUrl).emitWithAck('message:send', { id: 'hello', orderId: id, text: 'It itches' });
  await openApp({ nurse, path: '/consultations' });
  await screen.findByText('1 new message');
  fireEvent.press(screen.getByText(PATIENT.patientName));
  await press(/Open chat/);
  await screen.findByText('It itches');

  await type('Message', 'Keep it dry');
  await press('Send');
  camera.nextPick = [Buffer.from('not a picture')];
  await press('Add a picture');
  await press('Choose from library');
  await screen.findByText(/That file isn't a picture/);
  await press('Add a picture');
  await press('Take a photo');
  await waitFor(() => expect(screen.getAllByText(/^You · /)).toHaveLength(2));

  await press('Back');
  await press('Close consultation');
  await type('Summary', 'Advised');
  await press('Close with this summary');
  await screen.findByRole('button', { name: 'View record' });
  expect(await nurse.call('GET', `/records/${id}`)).toMatchObject({
    messages: [{ text: 'It itches' }, { text: 'Keep it dry' }, { attachmentId: expect.any(String) }],
    consultation: { summary: 'Advised' },
  });
});

test('a message in the background gives a notice that names nobody, and opens its chat', async () => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const socket = new EmitterSocket();
  await openApp({ nurse, path: `/chat/${id}`, socket });
  await screen.findByText('No messages yet');
  const message = { orderId: id, sender: 'patient', attachmentId: null, sentAt: new Date().toISOString() };
  await socket.receive('message:new', { ...message, id: 'a', sequence: 1, text: 'Seen at once' });
  await screen.findByText('Seen at once');
  expect(notifications.shown).toEqual([]);

  AppState.currentState = 'background';
  await socket.receive('message:new', { ...message, id: 'b', sequence: 2, text: 'It bleeds' });
  await waitFor(() =>
    expect(notifications.shown).toMatchObject([{ content: { title: 'New message from a patient' } }]),
  );
  expect(JSON.stringify(notifications.shown)).not.toMatch(/bleeds|Wang/);
  await notifications.tap(notifications.shown[0]);
  await screen.findByText('It bleeds');
  await press('Back');
  await screen.findByRole('tab', { name: 'Me' });
});

test('a message that is refused behind her back is announced, and stays until she removes it', async () => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const socket = new EmitterSocket();
  await openApp({ nurse, path: `/chat/${id}`, socket });
  await type('Message', 'On my way');
  await press('Send');
  await screen.findByText('Sending…');

  await press('Back');
  socket.answer('message:send', () => ({ error: { code: 'out_of_order', message: 'This order has ended.' } }));
  await waitFor(() => expect(notifications.shown).toMatchObject([{ content: { title: 'A message was not sent' } }]));
  await notifications.tap(notifications.shown[0]);
  await screen.findByText('Not sent: the order has ended.');
  await press('Remove');
  await screen.findByText('No messages yet');
});

test('a call rings, connects, mutes, and gives the microphone back', async () => {
  const nurse = await backend.readyNurse();
  const { id, patientUrl } = await backend.orderAfter('accept', nurse);
  const patient = patientAt(patientUrl);
  const ringing = next(patient, 'call:ringing');
  await openApp({ nurse, path: `/chat/${id}` });
  await press('Call patient');
  await screen.findByText('Ringing…');

  const { roomToken } = await ringing;
  await patient.emitWithAck('call:answer', { roomToken });
  patient.emit('call:signal', { roomToken, description: { type: 'offer', sdp: 'v=0' } });
  expect(await next(patient, 'call:signal')).toMatchObject({ description: { type: 'answer' } });
  await voice.setConnectionState('connected');
  await screen.findByText('Connected');
  await press('Mute');
  expect(voice.tracks).toMatchObject([{ enabled: false, readyState: 'live' }]);

  const ended = next(patient, 'call:ended');
  await press('Hang up');
  expect(await ended).toEqual({ roomToken, outcome: 'hung_up' });
  expect(voice.tracks).toMatchObject([{ readyState: 'ended' }]);
});

test('a masked number goes to the dialler, and a call without a microphone offers chat', async () => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  voice.microphonePermitted = false;
  await openApp({ nurse, path: `/chat/${id}` });
  await press('Call patient');
  await screen.findByText("Can't use the microphone");
  screen.getByRole('button', { name: 'Chat instead' });

  // This server has no call gateway, so its reply is stood in for.
  jest.spyOn(api, 'post').mockResolvedValueOnce({ maskedNumber: '+86 170 0000 0001,123#' });
  await press('Call again');
  await screen.findByText('+86 170 0000 0001,123#');
  expect(openURL).toHaveBeenCalledWith('tel:+8617000000001,123%23');
});
