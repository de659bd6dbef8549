import { DAY_MS } from '@home-nursing/domain';
import { catalogueSchema } from '@home-nursing/domain/schemas';
import { expect, onTestFinished, test } from 'vitest';

import { Client, startTestServer } from '../../testing';
import { sampleCatalogue } from '../catalogue';
import { restockOrders, seedDemo } from '../seed';

test.each(['en', 'zh'])(
  'the %s templates open with identity and consent, and end with waste and teaching',
  (language) => {
    const { templates } = catalogueSchema.parse(sampleCatalogue(language));
    expect(templates).toHaveLength(8);
    for (const { fields } of templates) {
      const ends = [...fields.slice(0, 2), ...fields.slice(-2)];
      expect(ends).toMatchObject(['identity', 'consent', 'waste', 'teaching'].map((key) => ({ key, required: true })));
    }
  },
);

test('the demo leaves real data alone, and always has orders that she can take', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { context } = server;
  await expect(seedDemo(context, 'en')).rejects.toThrow("isn't the demo's");

  await server.operator.ok('PUT', '/operator/catalogue', { items: [], templates: [] });
  await seedDemo(context, 'en');
  const nurse = new Client(server.url, await context.sessions.open('sample-nurse-1'));
  for (const action of ['accept', 'pass', 'accept']) {
    await restockOrders(context, 'en');
    await restockOrders(context, 'en');
    const hall = await nurse.list('/orders/matched');
    expect(hall).toHaveLength(10);
    for (const { id } of hall) await nurse.ok('POST', `/orders/${id}/${action}`);
  }

  await restockOrders(context, 'en');
  const nextYear = Date.now() + 365 * DAY_MS;
  await restockOrders(context, 'en', nextYear);
  const stillToCome = (await nurse.list('/orders/matched')).filter(
    ({ requestedAt }) => Date.parse(requestedAt) > nextYear,
  );
  expect(stillToCome).toHaveLength(8);
});
