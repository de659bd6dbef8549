import type { PatientView } from '@home-nursing/domain';

import { hangUp, setUpCalls } from './call';
import { closeChat, openChat, setUpChat } from './chat';
import { byId, setText } from './dom';
import { read, socket } from './link';
import { locale, paintInEachLanguage, say, sayTime, switchLanguage, type Word } from './wording';

const RETRY_MS = 3000;

let view: PatientView | null = null;
let notice: Word | null = 'loading';
let hasEnded = false;
let retry: number | undefined;

function paint(): void {
  document.documentElement.lang = locale();
  document.title = say('name');
  for (const labelled of document.querySelectorAll<HTMLElement>('[data-word]')) {
    setText(labelled, say(labelled.dataset.word as Word));
  }
  setText(byId('language'), say('otherLanguage'));
  setText(byId('title'), view?.itemName ?? say('name'));
  setText(byId('nurse'), view?.nurseName ? `${say('yourNurse')}${view.nurseName}` : '');
  setText(byId('time'), view ? `${say('appointment')}${sayTime(view.requestedAt)}` : '');
  setText(byId('notice'), notice ? say(notice) : '');
}

function tell(next: Word | null): void {
  if (!hasEnded) notice = next;
  paint();
}

function shutDown(): void {
  // A link that has worked is whole, so only the order's end can have stopped it.
  tell(view ? 'orderEnded' : 'linkEnded');
  hasEnded = true;
  hangUp();
  closeChat();
  socket.disconnect();
}

function tryAgainSoon(): void {
  if (hasEnded) return;
  tell('offline');
  clearTimeout(retry);
  retry = window.setTimeout(refresh, RETRY_MS);
}

async function readOrder(): Promise<void> {
  const reply = await read<PatientView>('/order');
  if (hasEnded) return;
  if ('error' in reply) return reply.error.code === 'unauthorized' ? shutDown() : tryAgainSoon();
  view = reply.data;
  if (!socket.active) socket.connect();
  if (view.nurseName !== null) await openChat(view.orderId);
  if (socket.connected) tell(view.nurseName === null ? 'waitingForNurse' : null);
}

function refresh(): void {
  readOrder().catch(tryAgainSoon);
}

setUpChat();
setUpCalls();
paintInEachLanguage(paint);
byId('language').addEventListener('click', switchLanguage);
// Another order's link differs in its fragment alone, which doesn't load the page again.
window.addEventListener('hashchange', () => location.reload());

socket.on('connect', refresh);
socket.on('order:changed', refresh);
socket.on('connect_error', tryAgainSoon);
socket.on('disconnect', (reason) => (reason === 'io server disconnect' ? refresh() : tryAgainSoon()));
refresh();
