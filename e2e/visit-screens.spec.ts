import { DOOR, expect, expectAccessibleAtAllSizes, expectSoundLayoutAtAllSizes, inHours, test } from './support';
import { addPhotos, drawSignature, jpegFile } from './support/visitActions';

const LANGUAGES = [
  { locale: 'en-GB', check: expectAccessibleAtAllSizes, patientName: 'Sample Patient Abdurehman Wang' },
  { locale: 'zh-CN', check: expectSoundLayoutAtAllSizes, patientName: '示例患者阿卜杜热合曼·王' },
];

for (const [column, { locale, check, patientName }] of LANGUAGES.entries()) {
  test(`each screen and sheet of a visit is accessible at all sizes in ${locale}`, async ({ backend, openApp }) => {
    const nurse = await backend.readyNurse();
    const { id } = await backend.orderAfter('accept', nurse, { patientName, requestedAt: inHours(5) });
    const { page } = await openApp({ nurse, locale, path: `/visit/${id}`, position: { ...DOOR, lat: 31.23 } });
    const named = (role, words) => page.getByRole(role, { name: words[column], exact: true }).last();
    const tap = (...words) => named('button', words).click();
    /** Checks the screen once it offers this button. */
    const checkAt = async (...words) => {
      await expect(named('button', words)).toBeEnabled();
      await check(page);
    };
    const checkAndTap = (...words) => checkAt(...words).then(() => tap(...words));
    const checkAndClose = () => checkAndTap('Close', '关闭');

    await tap('Reschedule', '改期');
    await page.getByRole('checkbox').click();
    await checkAndClose();
    await tap('Cancel visit', '取消服务');
    await checkAndClose();
    await checkAndTap('Confirmed', '已确认');
    await checkAndTap('Depart', '出发');
    await checkAndTap('Depart now', '现在出发');
    await checkAndTap('Arrive', '到达');
    await page.getByRole('radio').first().click();
    await checkAndTap('Override and arrive', '说明原因并到达');
    await checkAndTap('Start service', '开始服务');

    const numbers = page.locator('input[inputmode=decimal]');
    await numbers.nth(0).fill('39.5');
    await numbers.nth(1).fill('120');
    await addPhotos(page, [await jpegFile(200, 150)], ['Choose photos', '从相册选择'][column]);
    await tap('Photo 1', '照片 1');
    await checkAndClose();
    await tap('Get signature', '请患者签名');
    await checkAt('Get signature', '请患者签名');
    await numbers.nth(2).fill('80');
    await page.getByRole('checkbox', { name: 'Identity checked' }).click();
    await page.getByRole('checkbox', { name: 'Medical waste removed' }).click();
    await tap('Get signature', '请患者签名');

    await tap('Complete', '完成服务');
    await checkAndTap('Help', '求助');
    await checkAndTap("Can't finish this visit", '无法完成本次服务');
    await checkAndClose();
    await named('radio', ['Someone else', '他人代签']).click();
    await named('textbox', ["Signer's name", '签名人姓名']).fill(patientName);
    await named('textbox', ['Relationship to the patient', '与患者的关系']).fill(patientName);
    await checkAndTap('Continue to sign', '去签名');
    await drawSignature(page);
    await tap('Complete', '完成服务');
    await checkAt('Back to my visits', '返回我的上门服务');
  });
}
