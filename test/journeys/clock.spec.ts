import { expect, test } from './support/fixtures';
import { daysAgo } from './support/gestures';

test("whatever the hour, a journey's phones and its server are in the afternoon of today", async ({
  page,
}) => {
  await page.goto('/');
  const times = await page.evaluate(async () => {
    const onServer = (await fetch('/api/health')).headers.get('Date');
    return [new Date(), new Date(onServer)].map((time) => time.toISOString());
  });
  for (const time of times) expect(time).toMatch(new RegExp(`^${daysAgo(0)}T1[2-7]`));
});
