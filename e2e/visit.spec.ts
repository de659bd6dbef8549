import type { ServiceRecord } from '@home-nursing/domain';

import { chinaTimeIn, DOOR, expect, expectAccessibleAtAllSizes, inHours, test } from './support';

const METRES_PER_DEGREE = 111_195;
const northOfDoor = (metres) => ({ lat: DOOR.lat + metres / METRES_PER_DEGREE, lng: DOOR.lng });
const button = (page, name) => page.getByRole('button', { name, exact: true });
const recordOf = (nurse, id): Promise<ServiceRecord> => nurse.call('GET', `/records/${id}`);
const stateOf = async (nurse, id) => (await recordOf(nurse, id)).order.state;

test('Arrive geofence', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('depart', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, position: northOfDoor(2000) });
  await expect(page.getByText('2.0 km to the address')).toBeVisible();

  await button(page, 'Arrive').click();
  await expect(page.getByText('You are 2.0 km from the address')).toBeVisible();
  await button(page, 'Override and arrive').click();
  await expect(page.getByText('Choose one above, or write a few words.')).toBeVisible();
  expect(await stateOf(nurse, id)).toBe('en_route');

  await page.getByRole('radio', { name: 'Indoors, weak signal' }).click();
  await button(page, 'Override and arrive').dblclick();
  await expect(button(page, 'Start service')).toBeEnabled();
  await expect.poll(() => stateOf(nurse, id)).toBe('arrived');
  expect((await recordOf(nurse, id)).steps.at(-1)).toMatchObject({
    step: 'arrive',
    distanceM: 2000,
    flags: ['arrive_override'],
    payload: { overrideNote: 'Indoors, weak signal' },
  });
});

test('a double tap takes one step, and Arrive passes at 299 m but not at 301 m', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const { page, moveTo } = await openApp({ nurse, path: `/visit/${id}`, position: northOfDoor(301) });

  await expect(button(page, 'Confirmed')).toBeEnabled();
  await button(page, 'Confirmed').dblclick({ delay: 60 });
  await expect(button(page, 'Depart')).toBeEnabled();
  await expect.poll(() => stateOf(nurse, id)).toBe('contacted');
  await button(page, 'Depart').click();
  await button(page, 'Arrive').click();
  await expect(page.getByText('You are 301 m from the address')).toBeVisible();
  await button(page, 'Close').click();

  await moveTo(northOfDoor(299));
  await expect(page.getByText('299 m to the address')).toBeVisible();
  await button(page, 'Arrive').click();
  await expect.poll(() => stateOf(nurse, id)).toBe('arrived');
  expect((await recordOf(nurse, id)).steps.at(-1)).toMatchObject({ distanceM: 299, flags: [] });

  await button(page, 'Cancel visit').click();
  await page.getByRole('radio', { name: 'Nobody home' }).click();
  await button(page, 'Cancel this visit').click();
  await expect(page.getByText('Visit cancelled')).toBeVisible();
  await expect.poll(async () => (await recordOf(nurse, id)).order.cancelReason).toBe('Nobody home');
  await expect.poll(async () => (await recordOf(nurse, id)).route.length).toBeGreaterThan(0);
});

test('without the location permission, Arrive needs a note and is flagged', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('depart', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, position: null });

  await button(page, 'Arrive').click();
  await expect(page.getByText('Your phone found no position.')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  await page.getByRole('textbox', { name: 'Note' }).fill('At the door');
  await button(page, 'Override and arrive').click();
  await expect.poll(() => stateOf(nurse, id)).toBe('arrived');
  expect((await recordOf(nurse, id)).steps.at(-1)).toMatchObject({
    lat: null,
    flags: ['arrive_override', 'no_location'],
  });
});

test("one visit is under way at a time, and Can't finish frees her for the next", async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const first = await backend.orderAfter('depart', nurse);
  const second = await backend.orderAfter('contact', nurse, { requestedAt: inHours(6) });
  const { page } = await openApp({ nurse, path: `/visit/${first.id}` });
  await expect(button(page, 'Arrive')).toBeVisible();

  await page.goto(`/visit/${second.id}`);
  await button(page, 'Depart').click();
  await expect(page.getByText('Another visit is under way')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
  await button(page, 'Open that visit').click();
  await button(page, 'Help').click();
  await button(page, "Can't finish this visit").click();
  await page.getByRole('radio', { name: "I don't feel safe" }).click();
  await button(page, 'End this visit').click();
  await expect(page.getByText('Visit not finished')).toBeVisible();
  await expect(button(page, 'Back to my visits')).toBeEnabled();
  await expectAccessibleAtAllSizes(page);
  await expect.poll(async () => (await recordOf(nurse, first.id)).incidents).toMatchObject([{ kind: 'cannot_finish' }]);

  await page.goBack();
  await button(page, 'Depart').click();
  await expect(page.getByText('Depart this early?')).toBeVisible();
  await button(page, 'Depart now').click();
  await expect.poll(() => stateOf(nurse, second.id)).toBe('en_route');
});

test('a new time that clashes keeps the old one, and a free one moves the visit', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  await backend.orderAfter('accept', nurse, { requestedAt: chinaTimeIn(2, '14:00') });
  const { id } = await backend.orderAfter('accept', nurse, { requestedAt: chinaTimeIn(2, '09:00') });
  const { page } = await openApp({ nurse, path: `/visit/${id}` });

  await button(page, 'Reschedule').click();
  await page.getByRole('radio', { name: 'Patient asked for another time' }).click();
  await page.getByRole('checkbox', { name: 'We agreed a new time' }).click();
  await page.getByLabel('New time', { exact: true }).fill('14:10');
  await button(page, 'Save').click();
  await expect(page.getByText('That time overlaps another of your visits.')).toBeVisible();
  expect(Date.parse((await recordOf(nurse, id)).order.requestedAt)).toBe(Date.parse(chinaTimeIn(2, '09:00')));

  await page.getByLabel('New time', { exact: true }).fill('17:00');
  await button(page, 'Save').click();
  await expect(page.getByText(/17:00–/)).toBeVisible();
  await expect(page.getByText('Asked to reschedule')).toBeVisible();
  await expect(button(page, 'Confirmed')).toBeVisible();
});

test('on a small phone, each step brings its advice into view, so she reads why Depart logs her route', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const { page } = await openApp({ nurse, path: `/visit/${id}`, viewport: { width: 320, height: 568 } });
  await button(page, 'Cancel visit').scrollIntoViewIfNeeded();
  await expect(page.getByText('Step 1 of 6')).not.toBeInViewport();

  await button(page, 'Confirmed').click();
  await expect(page.getByText('your route is logged from Depart')).toBeInViewport({ ratio: 1 });
});
