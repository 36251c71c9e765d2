// Takes the place of the phone's dialer and messages app, on a page that has loaded.
import type { Page } from '@playwright/test';

/** Gives a function that reads every link opened so far. */
export async function watchDialer(phone: Page) {
  const opened = await phone.evaluateHandle(() => {
    const links = [];
    window.open = (link) => void links.push(link);
    return links;
  });
  return () => opened.jsonValue();
}

export const removeDialer = (phone: Page) =>
  phone.evaluate(() => {
    window.open = () => {
      throw new Error('No app can open this link');
    };
  });
