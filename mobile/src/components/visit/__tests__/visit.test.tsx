import { convertPosition, type ServiceRecord } from '@home-nursing/domain';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { checkLocationAccess } from '@/src/services/location/position';
import { backend, camera, DOOR, gps, HOME, inHours, network, openApp, PATIENT } from '@/src/testing/support';
import { testIds } from '@/src/testing/testIds';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TWO_KM_AWAY = { ...DOOR, lat: DOOR.lat + 2000 / 111_195 };
const isAndroid = Platform.OS === 'android';
const find = (name) => screen.findByRole('button', { name, disabled: false });
const press = async (name) => fireEvent.press(await find(name));
const choose = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const cachedPictures = () => Paths.cache.list().filter(({ name }) => name.startsWith('picture'));

/** Opens a visit that has come as far as `lastStep`. */
async function openVisit(lastStep, prepare?) {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter(lastStep, nurse);
  await prepare?.(nurse, id);
  const app = await openApp({ nurse, path: `/visit/${id}` });
  const expectRecord = (expected) =>
    waitFor(async () => expect(await nurse.call<ServiceRecord>('GET', `/records/${id}`)).toMatchObject(expected));
  return { app, nurse, id, expectRecord };
}

beforeEach(async () => {
  jest.clearAllMocks();
  // Forgets the last test's position.
  gps.servicesEnabled = false;
  await checkLocationAccess();
  gps.servicesEnabled = true;
});

describe('location', () => {
  test('is asked for only after she has read why, and in the background only from Depart', async () => {
    gps.permissions = { foreground: 'undetermined', background: 'undetermined' };
    await openVisit('contact');
    await screen.findByText(/your route is logged from Depart/);
    await find('Allow location');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await press('Allow location');
    await screen.findByText('1.5 km to the address');
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
    await press('Depart');
    await waitFor(() => expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1));
  });

  const DENIED = { permissions: { foreground: 'denied', background: 'denied' }, answer: 'denied' };
  test.each([
    ['denied', { ...DENIED, asksAgain: true }, /Location isn't allowed yet/, 'Allow location'],
    ['denied for good', DENIED, /Location is denied/, 'Open Settings'],
    ['approximate', { isPrecise: false }, /Only your approximate location/, 'Open Settings'],
    ['switched off', { servicesEnabled: false }, /Location is switched off/, 'Open Settings'],
  ])('that is %s says so, and Arrive needs a note and stores no position', async (name, phone, notice, remedy) => {
    Object.assign(gps, structuredClone(phone), { position: DOOR });
    const { expectRecord } = await openVisit('depart');
    await screen.findByText(notice);
    await press(remedy);
    const opensSystemPage = name === 'switched off' && isAndroid;
    const settings = opensSystemPage ? Linking.sendIntent : Linking.openSettings;
    const expected = name === 'denied' ? Location.requestForegroundPermissionsAsync : settings;
    await waitFor(() => expect(expected).toHaveBeenCalledTimes(1));

    await press('Arrive');
    await screen.findByText('Your phone found no position.');
    await choose('Location is off on my phone');
    await press('Override and arrive');
    await press('Start service');
    const flagged = [{ flags: ['arrive_override', 'no_location'] }, { flags: ['no_location'] }];
    await expectRecord({ steps: [{}, {}, ...flagged.map((step) => ({ ...step, lat: null }))] });
  });

  test('from ten minutes ago at the door counts for nothing against a fresh one 2 km away', async () => {
    Object.assign(gps, { position: DOOR, ageMs: 600_000 });
    const { expectRecord } = await openVisit('depart');
    await press('Arrive');
    await screen.findByText('Finding your position…');
    await gps.moveTo(DOOR, 31_000);
    expect(screen.getByText('No position yet')).toBeTruthy();
    await gps.moveTo(TWO_KM_AWAY);
    await screen.findByText(/You are 2.0 km from the address/);

    await gps.moveTo(DOOR);
    await press('Try again');
    await expectRecord({ steps: [{}, {}, { step: 'arrive', distanceM: 0, flags: [] }] });
  });

  test('that never answers leads to the override after 10 s', async () => {
    gps.hangs = true;
    await openVisit('depart');
    const arrive = await find('Arrive');
    jest.useFakeTimers();
    try {
      fireEvent.press(arrive);
      await act(() => jest.advanceTimersByTimeAsync(9_900));
      expect(screen.queryByText('Override and arrive')).toBeNull();
      await act(() => jest.advanceTimersByTimeAsync(100));
      expect(screen.getByText('Override and arrive')).toBeTruthy();
    } finally {
      jest.useRealTimers();
    }

    // Android's own providers answer where Google's don't.
    await gps.moveTo(DOOR);
    expect(screen.queryAllByText('0 m to the address')).toHaveLength(isAndroid ? 1 : 0);
  });

  if (isAndroid)
    test("without Google's services or satellites comes from the network", async () => {
      Object.assign(gps, { hangs: true, networkPosition: DOOR });
      const { expectRecord } = await openVisit('depart');
      await press('Arrive');
      await expectRecord({ steps: [{}, {}, { step: 'arrive', distanceM: 0, flags: [] }] });
    });
});

test('a gap in the route is drawn as a gap: on a map in GCJ-02, or as a sketch on Android', async () => {
  const points = [-0.5, -0.49, -0.2, -0.19].map((hours, index) => ({
    at: inHours(hours),
    lat: HOME.lat - index / 1000,
    lng: HOME.lng,
  }));
  await openVisit('depart', (nurse, id) => nurse.call('POST', `/orders/${id}/route`, { id: `route-${id}`, points }));
  const map = await screen.findByTestId(testIds.routeMap);
  if (isAndroid) {
    expect(screen.queryByTestId('native-map')).toBeNull();
    await waitFor(() => expect(map.findAll((node) => node.type?.displayName === 'Polyline')).toHaveLength(2));
  } else {
    await waitFor(() => expect(screen.getAllByTestId('map-line')).toHaveLength(2));
    const { lat, lng } = convertPosition(DOOR, 'wgs84', 'gcj02');
    expect(screen.getByTestId('map-circle').props).toMatchObject({
      center: { latitude: lat, longitude: lng },
      radius: 300,
    });
  }
});

test('she copies the address, chats and calls from the visit, and her note joins the contact', async () => {
  const { app, id, expectRecord } = await openVisit('accept');
  await press('Copy address');
  await screen.findByText('Address copied');
  expect(setStringAsync).toHaveBeenCalledWith(PATIENT.address);
  expect(screen.queryByRole('button', { name: 'Help' })).toBeNull();

  await type(/^Note on the contact/, ' Lift is broken ');
  await press('Chat');
  await waitFor(() => expect(app.getPathname()).toBe(`/chat/${id}`));
  await press('Back');
  await press('Confirmed');
  await expectRecord({ steps: [{ payload: { outcome: 'confirmed', note: 'Lift is broken' } }] });
  await press('Call');
  await waitFor(() => expect(app.getPathname()).toBe(`/call/${id}`));
});

test('offline, a new time has to wait, but a note to reschedule and a cancellation are recorded', async () => {
  const { expectRecord } = await openVisit('accept');
  await press('Reschedule');
  await network.cut();
  await choose('No answer');
  const hasNewTime = screen.getByRole('checkbox', { name: 'We agreed a new time' });
  fireEvent.press(hasNewTime);
  await press('Save');
  await screen.findByText('Connect to change the time.');
  fireEvent.press(hasNewTime);
  await press('Save');
  await screen.findByText('Asked to reschedule');

  await press('Cancel visit');
  await press('Cancel this visit');
  await screen.findByText('Choose one above, or write a few words.');
  await choose('Nobody home');
  await press('Cancel this visit');
  await screen.findByText('Visit cancelled');
  await network.restore();
  await expectRecord({
    order: { state: 'cancelled', cancelReason: 'Nobody home' },
    steps: [{ payload: { outcome: 'reschedule', note: 'No answer' } }],
    flags: ['cancelled_by_nurse'],
  });
});

test("offline, Help dials 120 and 110, and Can't finish takes what she typed into the record", async () => {
  const { expectRecord } = await openVisit('start');
  await type(/^Temperature/, '40，2');
  await network.cut();
  await press('Help');
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No dialler'));
  await press('Call 120 (ambulance)');
  await screen.findByText('Emergency call', { includeHiddenElements: true });
  await press('Call 110 (police)');
  await screen.findByText("Couldn't open the dialler. Dial 110 yourself.");
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['tel:120'], ['tel:110']]);

  await press("Can't finish this visit");
  await choose('Patient taken to hospital');
  await press('End this visit');
  await screen.findByText('Visit not finished');
  await screen.findByText(/40.2 °C · Alarming/);
  await find('Help');

  await network.restore();
  await expectRecord({
    order: { progress: { answers: { temperature: 40.2 }, cannotFinish: true } },
    incidents: [{ note: '120' }, { note: '110' }, { kind: 'cannot_finish', note: 'Patient taken to hospital' }],
    flags: expect.arrayContaining(['emergency_call', 'cannot_finish', 'alarming_vitals']),
  });
});

test("the signing screen shows no toast and no fee, and Can't finish leaves it", async () => {
  const { app, id } = await openVisit('checklist');
  await press('Copy address');
  await screen.findByTestId(testIds.toast);
  await press('Get signature');
  await screen.findByTestId(testIds.signaturePad);
  expect(screen.queryByTestId(testIds.toast)).toBeNull();
  expect(screen.queryByText(/¥/)).toBeNull();

  await press('Help');
  await press("Can't finish this visit");
  await choose('Patient refused care');
  await press('End this visit');
  await screen.findByText('Visit not finished');
  expect(app.getPathname()).toBe(`/visit/${id}`);
});

test('killed behind the camera, the app has her vitals back and gives the photo to that visit alone', async () => {
  const { nurse, id, expectRecord } = await openVisit('start');
  const other = await backend.orderAfter('start', nurse, { requestedAt: inHours(6) });
  // Half a blood pressure can be in no step, so only the draft can bring it back.
  await type(/^Systolic/, '128');
  const taken = await ImagePicker.launchCameraAsync();
  jest.mocked(ImagePicker.launchCameraAsync).mockReturnValueOnce(new Promise(() => undefined));
  await press('Take photo');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(2));
  cleanup();

  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(taken);
  await openApp({ nurse, path: `/visit/${other.id}` });
  await find('Get signature');
  expect(screen.getByText('0 of 9')).toBeTruthy();
  cleanup();

  await openApp({ nurse, path: `/visit/${id}` });
  await screen.findByDisplayValue('128');
  await screen.findByText('1 of 9');
  await expectRecord({ attachments: [{ kind: 'photo', width: 1600 }] });
  expect(cachedPictures()).toEqual([]);

  camera.permitted = false;
  await press('Take photo');
  await screen.findByText(/Camera access is off/);
});
