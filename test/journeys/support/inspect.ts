// Checks the screen that is on show with axe, in light and dark. With PICTURES=<folder> it also takes pictures of it.
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page. A browser has no text-size setting, so this does what a phone's would, limits included. */
function doubleText() {
  const sizes = [...document.querySelectorAll('[dir=auto]')]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, style: element.style.cssText, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => fontFamily.includes('Nunito'));
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = Number(element.dataset.testid?.match(/^grows-to-(.+)/)?.[1] ?? 2);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
  return () => sizes.forEach(({ element, style }) => (element.style.cssText = style));
}

/** Runs in the page. */
const heightOutOfView = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight),
  );

async function pictureWhole(phone: Page, path: string, size: { width: number; height: number }) {
  await phone.setViewportSize(size);
  await phone.setViewportSize({
    ...size,
    height: Math.min(2400, size.height + (await phone.evaluate(heightOutOfView))),
  });
  await phone.screenshot({ path });
}

async function switchTo(phone: Page, colorScheme: 'light' | 'dark') {
  await phone.emulateMedia({ colorScheme });
  const page = { light: 'rgb(245, 240, 235)', dark: 'rgb(28, 26, 24)' }[colorScheme];
  await expect(phone.locator('body')).toHaveCSS('background-color', page);
}

async function takePictures(phone: Page, stem: string) {
  const usual = phone.viewportSize();
  const small = { width: 320, height: 568 };
  await pictureWhole(phone, `${stem}.1-light.png`, usual);
  await switchTo(phone, 'dark');
  await phone.setViewportSize(small);
  await phone.screenshot({ path: `${stem}.2-small-dark.png` });
  await switchTo(phone, 'light');
  const undo = await phone.evaluateHandle(doubleText);
  await pictureWhole(phone, `${stem}.3-large-text.png`, usual);
  await pictureWhole(phone, `${stem}.4-small-large-text.png`, small);
  await undo.evaluate((restore) => restore());
  await phone.setViewportSize(usual);
}

export async function inspect(phone: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await switchTo(phone, colorScheme);
    // Only contrast differs between the themes. Legacy mode keeps axe from opening a second page.
    const axe = new AxeBuilder({ page: phone }).setLegacyMode();
    const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
    expect.soft(faults, `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
  if (process.env.PICTURES) await takePictures(phone, `${process.env.PICTURES}/${name}`);
}
