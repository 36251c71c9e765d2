import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/test/native/renderApp';

it("says plainly that purchases are not available with the release entry's services", async () => {
  await renderApp('/paywall');
  expect(screen.getByText(/Purchases are not available/)).toBeVisible();
  expect(screen.queryByText(/free trial|Restore/)).toBeNull();
});
