import type { ServiceRecord } from '@home-nursing/domain';
import type { Page } from '@playwright/test';

import { expect, expectAccessibleAtAllSizes, test } from './support';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Lets the test read the statistics of the page's own peer connection. */
function exposePeer(page: Page) {
  return page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.peer = this;
      }
    };
  });
}

/** The energy of the sound that this page has decoded, which silence doesn't raise. */
function heardEnergy(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const reports = [...(await window.peer.getStats()).values()];
    return reports.find(({ type }) => type === 'inbound-rtp')?.totalAudioEnergy ?? 0;
  });
}

const microphoneOf = (page: Page) => page.evaluate(() => window.peer.getSenders().map(({ track }) => track.enabled));

test('a call carries audio both ways, and is logged on the order', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id, patientUrl } = await backend.orderAfter('accept', nurse, { itemId: 'consult-phone' });
  const { page: patient } = await openApp({ path: patientUrl });
  const { page } = await openApp({ nurse, path: `/consultation/${id}` });
  await Promise.all([page, patient].map(exposePeer));

  await button(page, 'Call patient').click();
  await expect(page.getByText('Ringing…')).toBeVisible();
  await button(patient, 'Answer').click();
  await expect(page.getByText('Connected')).toBeVisible();
  for (const side of [page, patient]) {
    await expect.poll(() => heardEnergy(side)).toBeGreaterThan(0.001);
    await button(side, 'Mute').click();
    await expect(button(side, 'Unmute')).toBeVisible();
    expect(await microphoneOf(side)).toEqual([false]);
    await button(side, 'Unmute').click();
    await expectAccessibleAtAllSizes(side);
  }

  await button(page, 'Hang up').click();
  await expect(patient.getByText('Call ended')).toBeVisible();
  await nurse.call('POST', `/consultations/${id}/close`, { summary: 'Advised by phone' });
  expect(await nurse.call<ServiceRecord>('GET', `/records/${id}`)).toMatchObject({
    calls: [{ channel: 'webrtc', connectedAt: expect.any(String), outcome: 'hung_up' }],
    flags: [],
  });
});

test('a call that is declined, unanswered or refused says so and offers chat', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id, patientUrl } = await backend.orderAfter('accept', nurse);
  const { page, network } = await openApp({ nurse, path: `/call/${id}` });
  await expect(page.getByText('Ringing…')).toBeVisible();

  // The patient opens the link while it is already ringing.
  const { page: patient } = await openApp({ path: patientUrl });
  await button(patient, 'Decline').click();
  await expect(page.getByText('The patient declined the call')).toBeVisible();
  await expectAccessibleAtAllSizes(page);

  network.failNext(/calls/, 500);
  await button(page, 'Call again').click();
  await expect(page.getByText("Couldn't start the call")).toBeVisible();

  await page.clock.install();
  await button(page, 'Call again').click();
  await expect(page.getByText('Ringing…')).toBeVisible();
  await page.clock.fastForward('00:45');
  await expect(page.getByText('No answer')).toBeVisible();
  await expect(patient.getByText('You missed a call from your nurse')).toBeVisible();

  await button(page, 'Chat instead').click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('without the microphone or a connection, the call says so', async ({ backend, openApp }) => {
  const nurse = await backend.readyNurse();
  const { id } = await backend.orderAfter('accept', nurse);
  const { page, network } = await openApp({ nurse, path: `/call/${id}`, permissions: [], locale: 'zh-CN' });
  await expect(page.getByText('无法使用麦克风')).toBeVisible();
  network.cut();
  await button(page, '重新呼叫').click();
  await expect(page.getByText('无法连接服务器')).toBeVisible();
  await expect(button(page, '改用聊天')).toBeVisible();
  await expectAccessibleAtAllSizes(page);
});
