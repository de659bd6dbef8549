import { expect, expectAccessible, PATIENT, test } from './support';
import { BLANK_PATH, loadAndJoin } from './support/joining';

const LANGUAGES = ['en-GB', 'zh-CN'];
const WORDS = {
  loading: ['Loading', '加载中'],
  failed: ["Couldn't load this", '加载失败'],
  retry: ['Retry', '重试'],
  offline: ['Offline. Showing the last copy.', '当前离线，显示上次的内容。'],
};

/** `shows` is the empty state, or for a screen that can't be empty, its least content. `:id` is a consultation. */
const SCREENS = [
  { path: '/me', loads: '/me', shows: ['Verified', '已认证'] },
  { path: '/profile', loads: '/me', shows: ['Not set, so no visits', '尚未设置'] },
  { path: '/offerings', loads: '/catalogue', shows: ['or no orders will come', '否则不会收到订单'] },
  { path: '/availability', loads: '/me/availability', shows: ['With no hours open', '未开放任何时段'] },
  { path: '/consultations', loads: '/consultations', shows: ['No consultations waiting', '没有待开始的咨询'] },
  { path: '/consultation/:id', loads: '/consultations/:id', shows: [PATIENT.notes, PATIENT.notes] },
  { path: '/chat/:id', loads: '/orders/:id/messages', shows: ['No messages yet', '暂无消息'] },
  { path: '/records', loads: '/records', shows: ['No records yet', '暂无记录'] },
  { path: '/record/:id', loads: '/records/:id', shows: ['Order notes', '订单备注'] },
  { path: '/earnings', loads: '/earnings', shows: ['No earnings yet', '暂无收入'] },
];

for (const { path, loads, shows } of SCREENS) {
  for (const [language, locale] of LANGUAGES.entries()) {
    test(`${path} loads, fails, retries and goes offline in ${locale}`, async ({ backend, openApp }) => {
      const nurse = await backend.readyNurse({ slots: [] });
      const order = path.includes(':id') && (await backend.orderAfter('accept', nurse, { itemId: 'consult-text' }));
      const withId = (pattern: string) => pattern.replace(':id', order && order.id);
      await nurse.call('PUT', '/me/offerings', { itemIds: [] });
      await nurse.call('PUT', '/me', { homeLat: null, homeLng: null });

      const { page, network } = await openApp({ nurse, locale, path: BLANK_PATH });
      let fail: () => void;
      const failing = new Promise<void>((resolve) => (fail = resolve));
      await page.route(
        ({ pathname }) => pathname === `/api${withId(loads)}`,
        async (route) => {
          await failing;
          const headers = { 'x-request-id': route.request().headers()['x-request-id'] };
          await route.fulfill({ status: 500, headers, json: { code: 'internal', message: 'Set by the test' } });
        },
      );
      // The languages take turns, as each state is drawn by the same parts in both. The last state is checked in each.
      const checkIn = async (turn: number) => turn === language && expectAccessible(page);

      await loadAndJoin(page, withId(path));
      await expect(page.getByRole('progressbar', { name: WORDS.loading[language] })).toBeVisible();
      await checkIn(0);

      fail();
      await expect(page.getByText(WORDS.failed[language])).toBeVisible();
      await checkIn(1);

      await page.unrouteAll({ behavior: 'wait' });
      await page.getByRole('button', { name: WORDS.retry[language] }).click();
      await expect(page.getByText(shows[language])).toBeVisible();

      network.cut();
      await expect(page.getByText(WORDS.offline[language])).toBeVisible();
      await expect(page.getByText(shows[language])).toBeVisible();
      await expectAccessible(page);
    });
  }
}
