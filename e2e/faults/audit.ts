import { isDeepStrictEqual } from 'node:util';

import type { Attachment, Earning, Page, ServiceRecord, VisitStep } from '@home-nursing/domain';
import sharp from 'sharp';

import type { Backend, TestNurse } from '../support/backend';
import { PHOTO_SIZE } from './entries';
import { GREY_STEP, type VisitScript } from './visitScript';

async function describeImage(backend: Backend, { token }: TestNurse, image: Attachment): Promise<string> {
  const reply = await fetch(backend.server.url + image.remoteUrl, { headers: { authorization: `Bearer ${token}` } });
  const decoding = sharp(await reply.arrayBuffer()).raw();
  const { data, info } = await decoding.toBuffer({ resolveWithObject: true });
  if (image.kind !== 'photo') return image.kind;
  const number = Math.round(data.readUInt8() / GREY_STEP);
  const isWhole = info.width === PHOTO_SIZE.width && info.height === PHOTO_SIZE.height;
  return isWhole && data.every((value) => Math.abs(value - number * GREY_STEP) <= 3)
    ? `photo ${number}`
    : 'damaged photo';
}

/** The server's steps and images in the order of its sequence, each image read back and checked pixel by pixel. */
export function describeTimeline(backend: Backend, nurse: TestNurse, record: ServiceRecord): Promise<string[]> {
  const describe = async (entry: VisitStep | Attachment): Promise<string> => {
    if (!('step' in entry)) return describeImage(backend, nurse, entry);
    return entry.step === 'checklist' ? `checklist ${entry.payload.answers.remarks ?? ''}`.trim() : entry.step;
  };
  const entries = [...record.steps, ...record.attachments].sort((one, other) => one.sequence - other.sequence);
  return Promise.all(entries.map(describe));
}

async function listEarnings({ call }: TestNurse): Promise<Earning[]> {
  const earnings: Earning[] = [];
  for (let query: string | null = ''; query !== null;) {
    const page: Page<Earning> = await call('GET', `/earnings${query}`);
    earnings.push(...page.items);
    query = page.nextCursor && `?cursor=${encodeURIComponent(page.nextCursor)}`;
  }
  return earnings;
}

/** Holds the server's records against what the nurse did, without asking her phone. Gives the differences. */
export async function audit(backend: Backend, nurse: TestNurse, scripts: Map<string, VisitScript>): Promise<string[]> {
  const earnings = await listEarnings(nurse);
  const problems: string[] = [];
  for (const [orderId, { timeline, incidents, route }] of scripts) {
    const record = await nurse.call<ServiceRecord>('GET', `/records/${orderId}`);
    const expected = {
      state: 'completed',
      timeline,
      incidents,
      route: route.map(({ at }) => Date.parse(at)),
      earnings: 1,
    };
    const found = {
      state: record.order.state,
      timeline: await describeTimeline(backend, nurse, record),
      incidents: record.incidents.map(({ note }) => note),
      route: record.route.map(({ at }) => Date.parse(at)),
      earnings: earnings.filter((earning) => earning.orderId === orderId).length,
    };
    for (const part of Object.keys(expected) as (keyof typeof expected)[]) {
      if (isDeepStrictEqual(found[part], expected[part])) continue;
      problems.push(`Order ${orderId}: its ${part} should be [${expected[part]}] but is [${found[part]}].`);
    }
  }
  return problems;
}
