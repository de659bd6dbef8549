import type { RoutePoint } from '@home-nursing/domain';

import type { Outbox } from '@/src/services/outbox/outbox';
import type { VisitEntry } from '@/src/services/outbox/recorder';
import type { VisitView } from '@/src/services/outbox/visitView';

import { HOME } from '../support/samples';
import { below, type Chance } from './chance';
import { checklistEntry, completionEntry, photoEntry, stepEntry, UP_TO_START } from './entries';

export const GREY_STEP = 20;

/** What a nurse will do on one visit, and what the server's record must then hold. */
export interface VisitScript {
  acts: ((visit: VisitView, outbox: Outbox) => VisitEntry | Promise<VisitEntry>)[];
  /** Steps and images in order, as `audit` describes them. */
  timeline: string[];
  incidents: string[];
  route: RoutePoint[];
}

export async function writeScript(chance: Chance): Promise<VisitScript> {
  const script: VisitScript = { acts: [], timeline: [], incidents: [], route: [] };
  function act(entry: VisitEntry, line?: string): void {
    script.acts.push(() => entry);
    if (line) script.timeline.push(line);
  }
  function move(): void {
    const point = { at: new Date(Date.now() + script.route.length * 1000).toISOString(), ...HOME };
    script.route.push(point);
    act({ type: 'route', points: [point] });
  }

  const [contact, depart, arrive, start] = UP_TO_START;
  if (chance() < 0.3) act(stepEntry({ step: 'contact', payload: { outcome: 'reschedule', note: 'Busy' } }), 'contact');
  act(contact, 'contact');
  act(depart, 'depart');
  for (let count = 1 + below(3, chance); count > 0; count--) move();
  act(arrive, 'arrive');
  act(start, 'start');

  for (let photo = below(4, chance); photo > 0; photo--) {
    if (chance() < 0.5) act(checklistEntry(`Before photo ${photo}`), `checklist Before photo ${photo}`);
    const isRemoved = chance() < 0.25;
    act(await photoEntry(photo * GREY_STEP), isRemoved ? undefined : `photo ${photo}`);
    if (isRemoved) {
      script.acts.push(({ progress }) => ({ type: 'photo_removal', attachmentId: progress.photoIds.at(-1) ?? '' }));
    }
  }
  if (chance() < 0.2) {
    script.incidents.push('120');
    act({ type: 'incident', kind: 'emergency_call', note: '120' });
  }
  move();
  act(checklistEntry('Final'), 'checklist Final');
  script.acts.push(({ order }, outbox) => completionEntry(outbox, order));
  script.timeline.push('signature', 'complete');
  return script;
}
