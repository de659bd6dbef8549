import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ORDER_STATES, type Order } from '@home-nursing/domain';

import type { VisitView } from '@/src/services/outbox/visitView';

import type { Backend, TestNurse } from '../support/backend';
import { inHours } from '../support/samples';
import { audit } from './audit';
import { below, seededChance } from './chance';
import { TestPhone } from './testPhone';
import { writeScript, type VisitScript } from './visitScript';
import { FAULTS, startWire, type Call } from './wire';

export interface FaultPlan {
  seed: number;
  phones: number;
  /** At least this many, and more while server kills are still to come. */
  visits: number;
  /** The share of requests that meet a fault. */
  faultRate: number;
  serverKills: number;
  /** Gives every write a new id on the wire, so that the server can't tell a replay. The run must then fail. */
  breakReplayCheck?: boolean;
}

export interface FaultReport {
  visits: number;
  requests: number;
  faults: number;
  appKills: number;
  serverKills: number;
  problems: string[];
}

/** The chance of a kill before or after any one statement or file write: about one in two visits. */
const APP_KILL_RATE = 0.003;
const STALL_MS = 90_000;

const footprint = (visit?: VisitView): string => `${visit?.timeline.length} ${visit?.route.length}`;

function renewId(call: Call): void {
  if (call.headers['content-type'] !== 'application/json') return;
  call.body = Buffer.from(JSON.stringify({ ...JSON.parse(call.body.toString()), id: randomUUID() }));
}

/** Only a server that is down makes `fetch` throw a TypeError. */
async function onceServerIsUp<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  for (;;) {
    try {
      return await call();
    } catch (error) {
      if (!(error instanceof TypeError)) throw error;
      await sleep(50);
    }
  }
}

/** One nurse's working life: she records visit after visit, and opens the app again whenever it dies. */
async function work(
  backend: Backend,
  nurse: TestNurse,
  seed: string,
  plan: FaultPlan,
  report: FaultReport,
): Promise<Map<string, VisitScript>> {
  const [acts, faults, kills] = [seededChance(`${seed} acts`), seededChance(`${seed} faults`), seededChance(seed)];
  const phone = new TestPhone(await startWire(backend.server.url));
  const signIn = (): void => phone.account.set({ nurseId: nurse.id, token: nurse.token });
  phone.timeoutMs = 700;
  phone.diesNow = () => kills() < APP_KILL_RATE;
  phone.account.subscribe((account) => account ?? setTimeout(signIn, 20));
  phone.wire.spoil = (call) => {
    if (plan.breakReplayCheck && call.line.startsWith('POST')) renewId(call);
    report.requests += 1;
    if (faults() >= plan.faultRate) return undefined;
    report.faults += 1;
    return FAULTS[below(FAULTS.length, faults)];
  };
  signIn();
  await phone.start();

  /** Gives undefined if the app died first. It is running again by then. */
  async function inApp<Result>(act: () => Promise<Result>): Promise<Result | undefined> {
    const result = await Promise.race([act(), phone.killed.then(() => undefined)]);
    if (!phone.sqlite.open) {
      report.appKills += 1;
      await phone.start();
      void phone.outbox.refreshAll().catch(() => undefined);
    }
    return result;
  }

  async function perform(orderId: string, { acts: entries }: VisitScript): Promise<void> {
    const look = (): VisitView => phone.visit(orderId) as VisitView;
    let furthest = 0;
    for (const entryFor of entries) {
      const before = footprint(look());
      // After a kill she does it again only if the screen doesn't show it.
      while (footprint(look()) === before) {
        const { outbox } = phone;
        const verdict = await inApp(async () => outbox.record(nurse.id, orderId, await entryFor(look(), outbox)));
        if (verdict?.ok === false) return void report.problems.push(`Order ${orderId}: ${verdict.refusal.message}`);
        if (verdict) break;
      }
      if (acts() < 0.2) void phone.outbox.refreshVisit(orderId).catch(() => undefined);
      await inApp(() => sleep(below(30, acts)));
      const reached = ORDER_STATES.indexOf(look().progress.state);
      if (reached < furthest) report.problems.push(`Order ${orderId} moved backwards on the phone.`);
      furthest = reached;
    }
  }

  /** Waits until no more than `limit` visits have items that can still be sent. */
  async function drainTo(limit: number): Promise<void> {
    const isSending = ({ queue }: (typeof stored)[number]): boolean =>
      queue.some(({ synced }) => !synced) && !queue.some(({ refusal }) => refusal);
    let stored = phone.outbox.visits.get();
    for (const deadline = Date.now() + STALL_MS; stored.filter(isSending).length > limit;) {
      if (Date.now() > deadline) return void report.problems.push("A phone's queue stopped moving.");
      await inApp(() => sleep(20));
      stored = phone.outbox.visits.get();
    }
  }

  const scripts = new Map<string, VisitScript>();
  while (report.visits < plan.visits || report.serverKills < plan.serverKills) {
    report.visits += 1;
    const wanted = { reference: randomUUID(), requestedAt: inHours(2 + 2 * scripts.size) };
    const { id } = await onceServerIsUp(() => backend.placeOrder(wanted));
    const order = await onceServerIsUp(() => nurse.call<Order>('POST', `/orders/${id}/accept`, {}));
    while (!phone.visit(id)) await inApp(() => phone.outbox.keepOrder(nurse.id, order));
    scripts.set(id, await writeScript(acts));
    await perform(id, scripts.get(id) as VisitScript);
    await drainTo(2);
  }
  await drainTo(0);
  for (const { item, refusal } of phone.outbox.visits.get().flatMap(({ queue }) => queue)) {
    if (refusal) report.problems.push(`The server refused a ${item.type}: ${refusal.message}`);
  }
  await phone.discard();
  return scripts;
}

/** Kills the server each time that it has been taking writes for a while. */
async function killServer(backend: Backend, plan: FaultPlan, report: FaultReport): Promise<void> {
  const chance = seededChance(`${plan.seed} server`);
  while (report.serverKills < plan.serverKills) {
    await sleep(800 + below(1200, chance));
    await backend.server.restart('SIGKILL');
    report.serverKills += 1;
  }
}

/** Runs the real queue against the real server. The seed fixes the visits and each phone's draw of faults, but not the timing. */
export async function runFaults(backend: Backend, plan: FaultPlan): Promise<FaultReport> {
  const report: FaultReport = { visits: 0, requests: 0, faults: 0, appKills: 0, serverKills: 0, problems: [] };
  await backend.reset();
  const nurses = await Promise.all(Array.from({ length: plan.phones }, () => backend.readyNurse()));
  const working = nurses.map(async (nurse, index) => ({
    nurse,
    scripts: await work(backend, nurse, `${plan.seed} ${index}`, plan, report),
  }));
  const [worked] = await Promise.all([Promise.all(working), killServer(backend, plan, report)]);
  for (const { nurse, scripts } of worked) report.problems.push(...(await audit(backend, nurse, scripts)));
  return report;
}
