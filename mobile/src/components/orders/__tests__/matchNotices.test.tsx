import { screen, waitFor } from '@testing-library/react-native';

import { backend, notifications, openApp } from '@/src/testing/support';

test('a match becomes one notification without patient details, and a tap opens the order', async () => {
  const nurse = await backend.readyNurse();
  await openApp({ nurse, path: '/' });
  await screen.findByText('New matches appear here by themselves.');

  const { id } = await backend.placeOrder();
  await waitFor(() => expect(notifications.shown).toHaveLength(1));
  const [notice] = notifications.shown;
  expect(notice.content).toMatchObject({ title: 'New order', data: { path: `/order/${id}` } });
  expect(JSON.stringify(notice)).not.toMatch(/Sample Patient|Sample Road|Ring twice|13912345678/);

  await notifications.tap(notice);
  expect(await screen.findByRole('button', { name: 'Accept' })).toBeTruthy();
});
