import { UPLOAD_TIMEOUT_MS, type RequestOptions } from '@/src/services/apiClient';
import { refusalOf, RequestFailure } from '@/src/services/requestFailure';

import { imageName, imageOf, type Evidence, type LoosePoints, type OutboxItem } from './items';
import type { Surroundings } from './parts';

export type SendableItem = Exclude<OutboxItem, LoosePoints>;

async function evidenceItems({ images }: Surroundings, { held }: Evidence): Promise<unknown[]> {
  return Promise.all(
    held.map(async ({ item, refusal }) => {
      const image = imageOf(item);
      return { ...item, refusal, ...(image && { base64: await images.base64(image) }) };
    }),
  );
}

/** Resolves once the server has the item, and otherwise rejects with a `RequestFailure`. */
export async function sendItem(
  world: Surroundings,
  orderId: string,
  item: SendableItem,
  options: RequestOptions,
): Promise<unknown> {
  const { api, images } = world;
  const { id, at } = item;
  const order = `/orders/${orderId}`;
  switch (item.type) {
    case 'step':
      return api.post(`${order}/steps`, item.input, options);
    case 'cancel':
      return api.post(`${order}/cancel`, { id, at, reason: item.reason }, options);
    case 'incident':
      return api.post(`${order}/incidents`, { id, at, kind: item.kind, note: item.note }, options);
    case 'route':
      return api.post(`${order}/route`, { id, points: item.points }, options);
    case 'evidence': {
      const incident = { id, at, kind: 'refused_upload', note: item.note, items: await evidenceItems(world, item) };
      return api.post(`${order}/incidents`, incident, { ...options, timeout: UPLOAD_TIMEOUT_MS });
    }
    case 'photo_removal':
      return api.delete(`/attachments/${item.attachmentId}`, options).catch((error: unknown) => {
        if (refusalOf(error)?.code !== 'not_found') throw error;
      });
    case 'photo':
    case 'signature': {
      const file = await images.formPart(imageName(item.type, id));
      if (!file)
        throw new RequestFailure('refused', { code: 'bad_image', message: 'The file is missing on the phone.' });
      const form = new FormData();
      Object.entries({ id, kind: item.type, orderId, at }).forEach(([name, value]) => form.append(name, value));
      form.append('file', file);
      return api.post('/attachments', form, options);
    }
  }
}
