import { DAY_MS } from '@home-nursing/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatDate } from '@/src/i18n/dates';
import { backend, HOME, network, openApp, PATIENT } from '@/src/testing/support';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new nurse signs in and sets up her profile, offerings and hours', async () => {
  const phone = backend.newPhone();
  await openApp();
  await type('Phone number', phone);
  await press('Send code');
  await screen.findByLabelText('Code');
  await type('Code', backend.codeFor(phone));
  await press('Sign in');

  await type('Name', 'Sample Nurse Zhao');
  await type('Licence number', `L${phone}`);
  await press('Take photo');
  await screen.findByLabelText('Your photo');
  fireEvent(screen.getByLabelText('Service radius'), 'valueChange', 25);
  await press('Use my current position');
  await screen.findByText(/^Position found/);
  await press('Save and choose services');

  await press('Wound dressing', 'checkbox');
  await press('Save and set hours');

  await press(/^Sat/);
  await press('Morning 06:00–12:00', 'checkbox');
  await press('06:00', 'checkbox');
  await press('Done');
  await screen.findByText('06:30–12:00');
  const closed = new Date(Date.now() + 3 * DAY_MS);
  await press('Add a closed date');
  await press(formatDate(Date.now()));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, closed);
  await press('Close this date');
  await press('Save and see orders');

  await press('Me', 'tab');
  await screen.findByText('Sample Nurse Zhao');
  expect(await backend.operator('GET', `/operator/nurses?phone=${phone}`)).toMatchObject({
    items: [{ radiusKm: 25, homeLat: HOME.lat, verification: 'pending' }],
  });
  await press(/Availability/);
  await screen.findByText('06:30–12:00');
  screen.getByRole('button', { name: `Reopen ${formatDate(closed)}` });
});

test('a failed save keeps her choice, and leaving asks only while something is unsaved', async () => {
  const nurse = await backend.readyNurse({ itemIds: ['wound-dressing'] });
  await openApp({ nurse, path: '/me' });
  await press(/Service Offerings/);
  await press('Wound dressing', 'checkbox');
  await screen.findByText(/no orders will come/);
  network.failNext(/PUT/, 500);
  await press('Save');
  await screen.findByText(/^Not saved/);
  await press('Back');
  await press('Keep editing');
  expect(screen.getByRole('checkbox', { name: 'Wound dressing' })).not.toBeChecked();

  await press('Wound dressing', 'checkbox');
  await press('Back');
  await screen.findByRole('button', { name: 'Sign out' });
});

test('a completed visit is in Earnings and Records, and its signature enlarges', async () => {
  const nurse = await backend.readyNurse();
  await backend.orderAfter('complete', nurse);
  await openApp({ nurse, path: '/earnings' });
  expect(await screen.findByTestId('earnings-total')).toHaveTextContent('¥150.00');
  fireEvent(screen.getByTestId('month-bars', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await waitFor(() => expect(screen.UNSAFE_getAllByProps({ hideYAxisText: true })[0].props.data).toHaveLength(6));

  await press('Me', 'tab');
  await press(/Service Records/);
  await press(/Filter/);
  await press('Phone consultation', 'radio');
  await press('Show records');
  await press('Clear the filter');
  await press(/Wound dressing/);
  await screen.findByText(PATIENT.address);
  screen.getByText(/120\/80/);
  await press('Signature');
  await press('Zoom in');
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
});
