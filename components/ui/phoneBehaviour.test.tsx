// What the kit does only on a phone, where no journey can see it.
import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '@/test/native/renderApp';
import { mockSystemBack } from '@/test/native/systemBack';

import { Covered } from './Covered';
import { TextField } from './TextField';

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

it("steps back with the system's button, but only on the screen in view", async () => {
  const pressBack = mockSystemBack();
  await renderApp('/', { user: null });
  await press('Sign in with email');
  await press("I'm struggling");
  await pressBack();
  expect(screen).toHavePathname('/welcome');
  expect(screen.queryByRole('button', { name: 'Sign in with email' })).toBeNull();
  await pressBack();
  expect(screen.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
  expect(await pressBack()).toBe(false);
});

it('leaves the scrolling of a long answer to the page', () => {
  render(<TextField label="Note" value="" multiline />);
  expect(screen.getByLabelText('Note')).toHaveProp('scrollEnabled', false);
});

it.each([true, false])('gives a field the keyboard unless it is covered (%s)', (isCovered) => {
  render(
    <Covered value={isCovered}>
      <TextField label="Code" value="" autoFocus />
    </Covered>,
  );
  expect(screen.getByLabelText('Code')).toHaveProp('autoFocus', !isCovered);
});

it('announces the period that a step reaches, and not the one that it opens on', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const clock = { now: () => new Date('2024-05-15T12:00:00Z'), timeZone: () => 'UTC' };
  await renderApp('/week', { services: { clock } });
  await press('Previous week');
  expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Week of .*\b6\b.*2024$/)]]);
});
