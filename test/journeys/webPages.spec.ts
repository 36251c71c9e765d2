// The server's own web pages, which need neither the app nor JavaScript.
import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';

test('An account is deleted through the web page, by keyboard and without JavaScript', async ({
  browser,
  server,
}) => {
  const { email, call } = await server.signIn();
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(`${server.apiUrl}/delete-account`);
  await page.keyboard.press('Tab');
  await page.keyboard.type(`${email}\n`);

  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
  await page.keyboard.press('Tab');
  await page.keyboard.type(server.codeFor(email));
  await page.keyboard.press('Tab');
  await page.keyboard.type('DELETE\n');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect((await call('GET', '/account')).body.code).toBe('account_deleted');
  await page.close();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on the web pages, in ${colorScheme}`, async ({ context, server }) => {
    const page = await context.newPage();
    await page.emulateMedia({ colorScheme });
    const violations = async () => (await new AxeBuilder({ page }).analyze()).violations;
    for (const path of ['terms', 'privacy', 'delete-account']) {
      await page.goto(`${server.apiUrl}/${path}`);
      expect(await violations()).toEqual([]);
    }

    await page.getByLabel('Email address').fill(`${colorScheme}@example.com`);
    await page.getByRole('button').click();
    await page.getByLabel('Six-digit code').fill('12');
    await page.getByLabel('Type DELETE').fill('no');
    await page.getByRole('button').click();
    await expect(page.getByRole('alert')).toHaveCount(2);
    expect(await violations()).toEqual([]);
  });
}
