import type { Page } from '@playwright/test';

import { expect, expectAccessible, PATIENT, test } from './support';
import { BLANK_PATH, loadAndJoin } from './support/joining';

const LANGUAGES = ['en-GB', 'zh-CN'];
const WORDS = {
  loading: ['Loading', '加载中'],
  failed: ["Couldn't load this", '加载失败'],
  retry: ['Retry', '重试'],
  offline: ['Offline. Showing the last copy.', '当前离线，显示上次的内容。'],
};

/** `shows` is the empty state, or for a screen that can't be empty, its least content. `:id` is a cancelled consultation. */
const SCREENS = [
  { path: '/me', loads: '/me', shows: ['Verified', '已认证'] },
  { path: '/offerings', loads: '/catalogue', shows: ['or no orders will come', '否则不会收到订单'] },
  { path: '/availability', loads: '/me/availability', shows: ['With no hours open', '未开放任何时段'] },
  { path: '/consultations', loads: '/consultations', shows: ['No consultations waiting', '没有待开始的咨询'] },
  { path: '/consultation/:id', loads: '/consultations/:id', shows: [PATIENT.notes, PATIENT.notes] },
  { path: '/chat/:id', loads: '/orders/:id/messages', shows: ['No messages yet', '暂无消息'] },
  { path: '/record/:id', loads: '/records/:id', shows: ['Order notes', '订单备注'] },
  { path: '/earnings', loads: '/earnings', shows: ['No earnings yet', '暂无收入'] },
];

/** On a second phone: Profile would find the copy that Me has loaded, and Records would list the consultation. */
const APART = [
  { path: '/profile', loads: '/me', shows: ['Not set, so no visits', '尚未设置'] },
  { path: '/records', loads: '/records', shows: ['No records yet', '暂无记录'] },
];

/** Follows a link without loading the app again. */
function goTo(page: Page, path: string) {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Answers each of these API paths with a 500, except while it is held or once it is allowed. */
async function spoil(page: Page, paths: string[]) {
  const spoilt = new Set(paths.map((path) => `/api${path}`));
  let held: Promise<void>;
  await page.route(
    ({ pathname }) => spoilt.has(pathname),
    async (route) => {
      await held;
      const headers = { 'x-request-id': route.request().headers()['x-request-id'] };
      await route.fulfill({ status: 500, headers, json: { code: 'internal', message: 'Set by the test' } });
    },
  );
  return {
    allow: (path: string) => spoilt.delete(`/api${path}`),
    hold() {
      let release: () => void;
      held = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
}

for (const [language, locale] of LANGUAGES.entries()) {
  for (const screens of [SCREENS, APART]) {
    const paths = screens.map(({ path }) => path).join(' ');
    test(`in ${locale}, these load, fail, retry and go offline: ${paths}`, async ({ backend, openApp }) => {
      const nurse = await backend.readyNurse({ slots: [] });
      const order = screens === SCREENS && (await backend.orderAfter('accept', nurse, { itemId: 'consult-text' }));
      if (order) await backend.cancelOrder(order.id);
      await nurse.call('PUT', '/me/offerings', { itemIds: [] });
      await nurse.call('PUT', '/me', { homeLat: null, homeLng: null });
      const withId = (pattern: string) => pattern.replace(':id', order && order.id);

      const { page, network } = await openApp({ nurse, locale, path: BLANK_PATH });
      const text = (inBoth: string[]) => page.getByText(inBoth[language]).filter({ visible: true }).last();
      const server = await spoil(
        page,
        screens.map(({ loads }) => withId(loads)),
      );

      for (const [index, { path, loads, shows }] of screens.entries()) {
        await test.step(path, async () => {
          const release = server.hold();
          await (index === 0 ? loadAndJoin(page, path) : goTo(page, withId(path)));
          await expect(page.getByRole('progressbar', { name: WORDS.loading[language] })).toBeVisible();
          await expectAccessible(page);

          release();
          await expect(text(WORDS.failed)).toBeVisible();
          await expectAccessible(page);

          server.allow(withId(loads));
          await page.getByRole('button', { name: WORDS.retry[language] }).click();
          await expect(text(shows)).toBeVisible();
        });
      }

      network.cut();
      for (const { path, shows } of screens) {
        await test.step(`${path} offline`, async () => {
          await goTo(page, withId(path));
          await expect(text(shows)).toBeVisible();
          await expect(text(WORDS.offline)).toBeVisible();
          await expectAccessible(page);
        });
      }
    });
  }
}
